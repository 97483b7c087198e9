import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  type RulesTestContext,
  type RulesTestEnvironment,
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { Timestamp, deleteField, serverTimestamp, setLogLevel } from 'firebase/firestore';

import { MAX_NOTE_LENGTH } from '@/domain/limits';
import {
  ACCOUNT_COLLECTION_NAMES,
  SERVER_COLLECTION_NAMES,
} from '@/functions/src/platform/account-scope';

type Database = ReturnType<RulesTestContext['firestore']>;
type Role = 'owner' | 'otherUser' | 'signedOutUser';

const ACCOUNT_PATH = 'accounts/owner';
const ENTRY_PATH = `${ACCOUNT_PATH}/entries/fax`;
const DELETED_ENTRY_PATH = `${ACCOUNT_PATH}/entries/deletedFax`;
const PREFERENCES_PATH = `${ACCOUNT_PATH}/settings/preferences`;
const PREFERENCES = { schemaVersion: 1, notificationsEnabled: false };
const ACCOUNT_COLLECTION_PATHS = ACCOUNT_COLLECTION_NAMES.map((name) => `${ACCOUNT_PATH}/${name}`);
const COLLECTION_PATHS = [...ACCOUNT_COLLECTION_PATHS, ...SERVER_COLLECTION_NAMES];

let environment: RulesTestEnvironment;
let databases: Record<Role, Database>;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  databases = {
    owner: environment.authenticatedContext('owner').firestore(),
    otherUser: environment.authenticatedContext('otherUser').firestore(),
    signedOutUser: environment.unauthenticatedContext().firestore(),
  };
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    const entry = { status: 'failed', read: false, note: '', updatedAt: Timestamp.fromMillis(1) };
    const batch = database.batch();
    batch.set(database.doc(ACCOUNT_PATH), { canSend: false, incomingFaxNumber: '+982191000000' });
    batch.set(database.doc('accounts/otherUser'), { canSend: true });
    batch.set(database.doc(ENTRY_PATH), { ...entry, deleted: false });
    batch.set(database.doc(DELETED_ENTRY_PATH), { ...entry, deleted: true });
    for (const path of COLLECTION_PATHS) {
      batch.set(database.doc(`${path}/record`), { accountId: 'owner' });
    }
    await batch.commit();
  });
});
afterAll(() => environment.cleanup());

function updateEntry(role: Role, changes: object, path = ENTRY_PATH) {
  return databases[role].doc(path).update({ updatedAt: serverTimestamp(), ...changes });
}

describe.each<Role>(['owner', 'otherUser', 'signedOutUser'])('the %s', (role) => {
  test.each(COLLECTION_PATHS)('cannot create, update or delete in %s', async (path) => {
    await assertFails(databases[role].doc(`${path}/newRecord`).set({ accountId: role }));
    await assertFails(databases[role].doc(`${path}/record`).update({ status: 'delivered' }));
    await assertFails(databases[role].doc(`${path}/record`).delete());
  });

  test.each(SERVER_COLLECTION_NAMES)('cannot read %s', async (name) => {
    await assertFails(databases[role].doc(`${name}/record`).get());
    await assertFails(databases[role].collection(name).get());
  });

  test.each(['accounts', ...ACCOUNT_COLLECTION_NAMES])(
    'cannot query %s across accounts',
    async (name) => {
      await assertFails(databases[role].collectionGroup(name).get());
    },
  );

  test.each([
    { canSend: true },
    { dailyAllowance: { pages: 1e9 } },
    { role: 'admin' },
    { plan: 'paid' },
    { incomingFaxNumber: '+982191000001' },
  ])('cannot set %j on the account', async (changes) => {
    await assertFails(databases[role].doc(ACCOUNT_PATH).update(changes));
  });

  test('cannot delete the account record', async () => {
    await assertFails(databases[role].doc(ACCOUNT_PATH).delete());
  });
});

describe.each<Role>(['otherUser', 'signedOutUser'])('the %s', (role) => {
  test('cannot read the account', async () => {
    await assertFails(databases[role].doc(ACCOUNT_PATH).get());
  });

  test.each(ACCOUNT_COLLECTION_PATHS)('cannot read %s', async (path) => {
    await assertFails(databases[role].doc(`${path}/record`).get());
    await assertFails(databases[role].collection(path).get());
  });

  test('cannot mark an entry as read', async () => {
    await assertFails(updateEntry(role, { read: true }));
  });

  test('cannot write the preferences', async () => {
    await assertFails(databases[role].doc(PREFERENCES_PATH).set(PREFERENCES));
  });
});

describe('the owner', () => {
  test('reads the account', async () => {
    await assertSucceeds(databases.owner.doc(ACCOUNT_PATH).get());
  });

  test.each(ACCOUNT_COLLECTION_PATHS)('reads %s', async (path) => {
    await assertSucceeds(databases.owner.doc(`${path}/record`).get());
    await assertSucceeds(databases.owner.collection(path).get());
  });

  test.each([
    ['the read mark', { read: true }],
    ['a note', { note: 'Paid' }],
    ['a Persian note of the maximum length', { note: 'ی'.repeat(MAX_NOTE_LENGTH) }],
  ])('writes %s', async (_description, changes) => {
    await assertSucceeds(updateEntry('owner', changes));
  });

  test.each([
    ['a status', { status: 'delivered' }],
    ['a deletion', { deleted: true }],
    ['a purge time', { purgeAt: 0 }],
    ['a read mark that is not a boolean', { read: 'yes' }],
    ['a note that is not a string', { note: ['Paid'] }],
    ['a note that is too long', { note: 'a'.repeat(MAX_NOTE_LENGTH + 1) }],
    ['a removed field', { note: deleteField() }],
    ['a client-chosen updatedAt', { read: true, updatedAt: Timestamp.fromMillis(2) }],
  ])('cannot update an entry with %s', async (_description, changes) => {
    await assertFails(updateEntry('owner', changes));
  });

  test('cannot update an entry without updatedAt', async () => {
    await assertFails(databases.owner.doc(ENTRY_PATH).update({ note: 'Unsynced' }));
  });

  test('cannot update a deleted entry', async () => {
    await assertFails(updateEntry('owner', { note: 'Late' }, DELETED_ENTRY_PATH));
  });

  test('creates and updates the preferences', async () => {
    const preferencesRef = databases.owner.doc(PREFERENCES_PATH);
    await assertSucceeds(preferencesRef.set(PREFERENCES));
    await assertSucceeds(preferencesRef.update({ notificationsEnabled: true }));
  });

  test.each([
    { ...PREFERENCES, canSend: true },
    { ...PREFERENCES, notificationsEnabled: 'yes' },
    { ...PREFERENCES, schemaVersion: 2 },
    { schemaVersion: 1 },
  ])('cannot write the preferences %j', async (preferences) => {
    await assertFails(databases.owner.doc(PREFERENCES_PATH).set(preferences));
  });

  test('cannot write preferences under another id', async () => {
    await assertFails(databases.owner.doc(`${ACCOUNT_PATH}/settings/other`).set(PREFERENCES));
  });
});

test.each([
  ['accounts/deleted', { canSend: true }],
  ['accounts/deleted/settings/preferences', PREFERENCES],
])('a signed-in user without an account cannot create %s', async (path, record) => {
  await assertFails(environment.authenticatedContext('deleted').firestore().doc(path).set(record));
});
