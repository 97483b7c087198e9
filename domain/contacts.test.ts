import { createContactIndex, findContactName, searchContacts } from './contacts';

const index = createContactIndex([
  { id: '1', name: 'Café Naderi', numberText: '021 6670 1872', isFaxLabelled: false },
  { id: '2', name: 'كلينيك مهر', numberText: '۰۲۱-۴۴۵۵۶۶۰۰', isFaxLabelled: false },
  { id: '3', name: 'Pars Insurance', numberText: '+98 21 8877 6655', isFaxLabelled: true },
  { id: '4', name: 'دفترخانهٔ آزادی', numberText: '031 3666 0000', isFaxLabelled: false },
]);

function searchIds(query: string) {
  return searchContacts(index, query).map((contact) => contact.id);
}

test('fax-labelled numbers come first', () => {
  expect(searchIds('')).toEqual(['3', '1', '2', '4']);
});

test.each([
  ['Persian letters match their Arabic forms', 'کلینیک', '2'],
  ['alef matches alef with madda', 'ازادی', '4'],
  ['a space matches a joined word', 'دفتر خانه', '4'],
  ['case and accents are ignored', 'CAFE', '1'],
  ['a local number matches its international form', '۰۲۱ ۸۸۷۷', '3'],
])('%s', (_description, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test('a name is found for a number stored in national form with Persian digits', () => {
  expect(findContactName(index, '+982144556600', 'IR')).toBe('كلينيك مهر');
});

test('a number that only shares its last digits with a contact has no name', () => {
  expect(findContactName(index, '+983188776655', 'IR')).toBeNull();
});
