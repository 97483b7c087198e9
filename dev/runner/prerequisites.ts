import which from 'which';

const PREREQUISITES = {
  java: 'Java 17 or later, for the Firestore emulator',
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
};

export function assertPrerequisites(): void {
  for (const [command, description] of Object.entries(PREREQUISITES)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new Error(`The command "${command}" is not on PATH. Install ${description}.`);
    }
  }
}
