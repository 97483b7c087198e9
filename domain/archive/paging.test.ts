import { compareEntries, decodeCursor, encodeCursor } from './paging';

const sortKey = { createdAt: 1_800_000_000_000, id: 'fax_1-A' };

test('orders newest first, then by id in descending byte order', () => {
  const expectedOrder = [
    { createdAt: 2, id: 'A' },
    { createdAt: 1, id: 'a' },
    { createdAt: 1, id: 'Z' },
    { createdAt: 1, id: '9' },
  ];
  expect([...expectedOrder].reverse().sort(compareEntries)).toEqual(expectedOrder);
});

test('a cursor decodes with equivalent filters', () => {
  const cursor = encodeCursor(sortKey, { statuses: ['failed', 'queued'], search: '۰۲۱' });
  expect(decodeCursor(cursor, { search: '021', statuses: ['queued', 'failed'] })).toEqual(sortKey);
});

test.each([{ direction: 'sent' as const }, { search: '1' }, { fromTime: 0 }, { toTime: 5 }])(
  'a cursor is rejected with the other filters %j',
  (filters) => {
    expect(() => decodeCursor(encodeCursor(sortKey, {}), filters)).toThrow('other filters');
  },
);

test.each(['garbage', '2:1:fax:key', '1:-1:fax:key', '1:1:../fax:key', '1:1:fax'])(
  'the malformed cursor %j is rejected',
  (cursor) => {
    expect(() => decodeCursor(cursor, {})).toThrow('malformed');
  },
);
