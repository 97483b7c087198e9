import { getAttemptResult, parseOutboundJournal } from './journal';

const ANSWERED_RECORDS =
  'version=1&state=dialing&telefax=1&pageCount=2&startedAt=100\n' +
  'state=answered&dialStatus=ANSWER&answeredAt=100\n';

function parseWithLastLine(line: string) {
  return parseOutboundJournal(Buffer.from(ANSWERED_RECORDS + line))!;
}

test('ignores a half-written record', () => {
  expect(parseWithLastLine('state=ended&faxStat').state).toBe('answered');
});

test('refuses a journal of another format version', () => {
  const file = Buffer.from(ANSWERED_RECORDS.replace('version=1', 'version=2'));
  expect(() => parseOutboundJournal(file)).toThrow('version');
});

test('a success with fewer pages than the document is a line_error', () => {
  const journal = parseWithLastLine('state=ended&faxStatus=SUCCESS&faxPages=1&endedAt=130\n');
  expect(getAttemptResult(journal)).toBe('line_error');
});

test('a fax session that the gateway could not start is a line_error', () => {
  const journal = parseWithLastLine('state=ended&faxStatus=FAILED&faxResolution=&endedAt=113\n');
  expect(getAttemptResult(journal)).toBe('line_error');
});
