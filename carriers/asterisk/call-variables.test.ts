import fc from 'fast-check';

import type { OutgoingCall } from '@/functions/src/carrier/carrier';

import { createCallVariables, formatHeaderName } from './call-variables';

const CALL: OutgoingCall = {
  attemptId: 'attempt_1',
  toNumber: '+982155550100',
  fromNumber: '+982144000001',
  senderName: 'Sara Ahmadi',
  telefaxMode: false,
  pageCount: 2,
  documentUrl: 'https://europe-west3-hoopoe.cloudfunctions.net/carrier/documents/a-b_c',
  documentByteCount: 1000,
};
const PROPERTY_OPTIONS = { seed: 8, numRuns: 500 };
const DIALPLAN_SYNTAX = /[$(){}[\],;&|^@"'\\?\s\0]/;

const hostileText = fc.string({
  unit: fc.oneof(
    fc.constantFrom('${SHELL(id)}', '$[1/0]', '&PJSIP/1@trunk', ',U(x)', ')', '\r\n', '../', ';'),
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.string(),
  ),
});

test('no sender name puts dialplan syntax in a variable', () => {
  const property = fc.property(hostileText, (senderName) => {
    const values = Object.values(createCallVariables({ ...CALL, senderName }));
    expect(values.join('')).not.toMatch(DIALPLAN_SYNTAX);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(['attemptId', 'toNumber', 'fromNumber', 'documentUrl'] as const)(
  'dialplan syntax anywhere in %s is refused',
  (field) => {
    const syntax = hostileText.filter((text) => DIALPLAN_SYNTAX.test(text));
    const value = CALL[field]!;
    const property = fc.property(syntax, fc.nat(value.length), (text, index) => {
      const call = { ...CALL, [field]: value.slice(0, index) + text + value.slice(index) };
      expect(() => createCallVariables(call)).toThrow(field);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  },
);

test('an account without a number sends an empty FROM_NUMBER', () => {
  expect(createCallVariables({ ...CALL, fromNumber: null }).FROM_NUMBER).toBe('');
});

test('every header name is 1 to 50 printable ASCII characters', () => {
  const property = fc.property(hostileText, (senderName) => {
    expect(formatHeaderName(senderName)).toMatch(/^[ -~]{1,50}$/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['José O’Brien & Sons (Ltd)', "Jose O'Brien & Sons (Ltd)"],
  ['سارا احمدی Sara Ahmadi', 'Sara Ahmadi'],
  ['Łukasz Nowak', 'Nowak'],
  ['سارا احمدی', 'Hoopoe'],
  ['', 'Hoopoe'],
])('the header prints %j as %j', (senderName, expected) => {
  expect(formatHeaderName(senderName)).toBe(expected);
});
