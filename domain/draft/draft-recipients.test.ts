import { type Draft, createDraft } from './draft';
import {
  acceptSuggestion,
  addRecipients,
  filterRecentNumbers,
  resolveRecipients,
  setRecipientText,
} from './draft-recipients';

const TEHRAN = '+982188776655';
const ISFAHAN = '+983136660000';

function createDraftWith(fields: Partial<Draft> = {}): Draft {
  return { ...createDraft('draft'), ...fields };
}

function typeText(text: string): Draft {
  return [...text].reduce(
    (draft, character) => setRecipientText(draft, draft.recipientText + character, 'IR'),
    createDraftWith(),
  );
}

test('a typed number counts without becoming a chip', () => {
  const draft = typeText('۰۲۱ ۸۸۷۷ ۶۶۵۵');
  expect(draft.recipients).toEqual([]);
  expect(resolveRecipients(draft, 'IR')).toEqual({ numbers: [TEHRAN], problems: [] });
});

test('a typed comma makes a chip', () => {
  expect(typeText('02188776655,')).toMatchObject({ recipients: [TEHRAN], recipientText: '' });
});

test('a pasted list makes one chip for each number, and keeps the invalid item as text', () => {
  const draft = setRecipientText(
    createDraftWith(),
    `021 8877 6655; 12; ${ISFAHAN}; ${TEHRAN}`,
    'IR',
  );
  expect(draft).toMatchObject({ recipients: [TEHRAN, ISFAHAN], recipientText: '12' });
});

test('the chosen country overrides the default', () => {
  const draft = createDraftWith({ country: 'GB', recipientText: '020 7946 0018' });
  expect(resolveRecipients(draft, 'IR').numbers).toEqual(['+442079460018']);
});

test('a 21st recipient is kept as text and reported', () => {
  const numbers = Array.from({ length: 21 }, (_, index) => `+9821887766${10 + index}`);
  const draft = addRecipients(createDraftWith(), numbers, 'IR');
  expect(draft.recipients).toEqual(numbers.slice(0, 20));
  expect(resolveRecipients(draft, 'IR').problems).toMatchObject([
    { text: numbers[20], reason: 'too_many' },
  ]);
});

test('accepting a suggestion replaces only its own item', () => {
  const draft = createDraftWith({ recipientText: `${ISFAHAN}, 021-88776655-7, 12` });
  expect(acceptSuggestion(draft, '021-88776655-7', TEHRAN, 'IR')).toMatchObject({
    recipients: [ISFAHAN, TEHRAN],
    recipientText: '12',
  });
});

test('recent numbers are matched by digits typed in national form', () => {
  expect(
    filterRecentNumbers(createDraftWith({ recipientText: '۰۳۱ ۳۶' }), [TEHRAN, ISFAHAN]),
  ).toEqual([ISFAHAN]);
});
