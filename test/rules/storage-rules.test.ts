import { readFileSync } from 'node:fs';

// The test suite does not run the Storage emulator, so this checks the text of the rules.
test('the only Storage rule denies every read and write', () => {
  const allowStatements = readFileSync('storage.rules', 'utf8').match(/\ballow\b[^;]*;/g);
  expect(allowStatements).toEqual(['allow read, write: if false;']);
});
