import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { draftSchema } from '@/domain/draft/draft';
import { createForwardDraft } from '@/domain/draft/draft-from-fax';
import { MEGABYTE, MINUTE_MS } from '@/domain/limits';
import {
  FAX_TIME,
  createFax,
  createReceivedEntries,
  createReceivedEntry,
  createSentEntry,
} from '@/test/app/support/archive-fixtures';
import { installFakeApi } from '@/test/app/support/fake-api';
import { FakeArchiveServer } from '@/test/app/support/fake-archive-server';
import { createFakeAuth, createFakeServices } from '@/test/app/support/fake-services';
import storedV1 from '@/test/fixtures/device-v1/archive.json';

import { type Session, createSession } from '../session';
import { type Archive, createArchive } from './archive';
import { loadNextPage, refreshEntries } from './entry-sync';
import { readFaxRotation } from './fax-rotation';

let server: FakeArchiveServer;
let auth: ReturnType<typeof createFakeAuth>;
let session: Session;
let archive: Archive;
let stopArchive = () => {};

async function flushTasks() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts the app's archive, or restarts it on the same device. */
async function launchArchive() {
  stopArchive();
  installFakeApi(server.api);
  session = createSession(createFakeServices({ auth }), auth.currentUser!.uid);
  archive = createArchive(session, async () => server.database);
  stopArchive = archive.start();
  await flushTasks();
}

async function setOnline(isOnline: boolean) {
  server.failureCode = isOnline ? null : 'offline';
  onlineManager.setOnline(isOnline);
  await flushTasks();
}

async function loadPages(pageCount: number) {
  for (let index = 0; index < pageCount; index++)
    await loadNextPage(session.api, archive.store, {});
  await flushTasks();
}

const listEntries = () => archive.store.getState().entries;
const listIds = () => listEntries().map((entry) => entry.id);
const getStorageKey = (key: string) => `accounts/${auth.currentUser!.uid}/${key}`;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeArchiveServer(createReceivedEntries(100));
  auth = createFakeAuth();
});
afterEach(() => stopArchive());

describe('first sync', () => {
  test('finds an unread fax beyond the loaded pages', async () => {
    server.entries.set('old', createReceivedEntry('old', { createdAt: 1, read: false }));
    await launchArchive();
    expect(listIds()).toContain('old');
  });

  test('loads every scheduled job, however old and however many', async () => {
    for (let index = 0; index < 40; index++) {
      server.writeEntry(createSentEntry(`job-${index}`, { createdAt: index, status: 'scheduled' }));
    }
    await launchArchive();
    expect(listEntries().filter((entry) => entry.status === 'scheduled')).toHaveLength(40);
  });
});

describe('live changes', () => {
  test('subscribers are notified of arrivals and changes, but not of paging', async () => {
    await launchArchive();
    const changes: unknown[] = [];
    archive.subscribeToChanges((entry, previous) => changes.push([entry.id, previous?.note]));
    await loadPages(1);
    server.updateEntry('fax-0', { note: 'Invoice' });
    server.writeEntry(createReceivedEntry('new'));
    server.deliverChanges();
    expect(changes).toEqual([
      ['fax-0', ''],
      ['new', undefined],
    ]);
  });

  test('a late API response does not replace a newer status', async () => {
    await launchArchive();
    server.writeEntry(createSentEntry('job', { status: 'queued' }));
    const queuedEntry = server.entries.get('job')!;
    server.updateEntry('job', { status: 'sending' });
    server.deliverChanges();
    archive.putEntry(queuedEntry);
    expect(archive.store.getEntry('job')?.status).toBe('sending');
  });

  test('a failed listener is started again', async () => {
    const observeChanges = jest.spyOn(server.database, 'observeChanges');
    await launchArchive();
    observeChanges.mock.calls[0][1].onError(new Error('permission-denied'));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(observeChanges).toHaveBeenCalledTimes(2);
  });

  test('without the listener, a refresh leaves no gap after 70 arrivals', async () => {
    await launchArchive();
    for (let index = 1; index <= 70; index++) {
      server.writeEntry(createReceivedEntry(`new-${index}`, { createdAt: FAX_TIME + index }));
    }
    await refreshEntries(session.api, archive.store, {});
    expect(listEntries()).toEqual(server.listEntries().slice(0, 100));
  });

  test('a cached job is fetched again after its entry changes', async () => {
    server.writeEntry(createSentEntry('job', { status: 'sending' }));
    await launchArchive();
    server.updateEntry('job', { pagesSent: 1 });
    server.deliverChanges();
    expect((await archive.loadFax('job')).entry).toMatchObject({ pagesSent: 1 });
  });
});

describe('offline', () => {
  test('a 50-page draft and 2,000 cached rows come back after a restart', async () => {
    server = new FakeArchiveServer(createReceivedEntries(2000));
    server.pageSize = 2000;
    await launchArchive();
    const { document } = createFax(createReceivedEntry('long', { pageCount: 50 }));
    await session.values.writeValue('drafts/current', createForwardDraft('draft', document!.pages));
    await setOnline(false);
    await launchArchive();
    expect(listIds()).toEqual(server.listEntries().map((entry) => entry.id));
    expect((await session.values.readValue('drafts/current', draftSchema))?.pages).toHaveLength(50);
  });

  test('the stored rows stay under 2 MB, in values under 100 kB', async () => {
    server = new FakeArchiveServer(createReceivedEntries(10_000));
    server.pageSize = 10_000;
    await launchArchive();
    const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const lengths = storedValues.map(([, json]) => json!.length);
    expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(2 * MEGABYTE);
    expect(Math.max(...lengths)).toBeLessThan(100_000);
  });

  test('after a restart, paging resumes at the last row that was stored', async () => {
    server = new FakeArchiveServer(createReceivedEntries(2100));
    server.pageSize = 2100;
    await launchArchive();
    await launchArchive();
    expect(listIds()).toHaveLength(2000);
    await loadPages(1);
    expect(listIds()).toEqual(server.listEntries().map((entry) => entry.id));
  });

  test('a scheduled job that was edited on another device opens as edited', async () => {
    server = new FakeArchiveServer([createSentEntry('job', { status: 'scheduled', pageCount: 3 })]);
    await launchArchive();
    server.updateEntry('job', { pageCount: 4 });
    server.deliverChanges();
    await flushTasks();
    await setOnline(false);
    expect((await archive.loadFax('job')).document?.pages).toHaveLength(4);
  });

  test('the newest 30 faxes open without having been opened', async () => {
    await launchArchive();
    await loadPages(1);
    await setOnline(false);
    await launchArchive();
    const { document } = await archive.loadFax('fax-29');
    await expect(session.fileCache.getFileUri(document!.pages[1].imageUrl)).resolves.toMatch(
      /^file:/,
    );
    await expect(archive.loadFax('fax-30')).rejects.toMatchObject({ code: 'offline' });
  });

  test('with an expired token, a restart stays signed in and opens the pages', async () => {
    await launchArchive();
    auth.getIdToken.mockRejectedValue({ code: 'auth/network-request-failed' });
    await launchArchive();
    await expect(loadPages(1)).rejects.toMatchObject({ code: 'offline' });
    const { document } = await archive.loadFax('fax-0');
    await expect(session.fileCache.getFileUri(document!.pages[0].imageUrl)).resolves.toMatch(
      /^file:/,
    );
    expect(auth.currentUser).not.toBeNull();
  });

  test('an edit survives a restart and is written on reconnecting', async () => {
    await launchArchive();
    await setOnline(false);
    archive.editEntry('fax-0', { read: false });
    archive.editEntry('fax-0', { note: 'Invoice' });
    await launchArchive();
    expect(listEntries()[0]).toMatchObject({ read: false, note: 'Invoice' });
    await setOnline(true);
    expect(server.entries.get('fax-0')).toMatchObject({ read: false, note: 'Invoice' });
  });

  test('an edit of a fax that was deleted meanwhile does not block later edits', async () => {
    await launchArchive();
    await setOnline(false);
    archive.editEntry('fax-0', { read: false });
    archive.editEntry('fax-1', { read: false });
    server.updateEntry('fax-0', { deleted: true });
    await setOnline(true);
    expect(server.entries.get('fax-1')?.read).toBe(false);
    expect(archive.store.getState().pendingEdits.size).toBe(0);
  });

  test('reconnecting brings deletions from other devices and reloads no page', async () => {
    await launchArchive();
    await setOnline(false);
    server.updateEntry('fax-3', { deleted: true });
    await launchArchive();
    server.api.listFaxes.mockClear();
    await setOnline(true);
    server.deliverChanges();
    expect(listIds()).not.toContain('fax-3');
    expect(server.api.listFaxes).not.toHaveBeenCalled();
  });

  test('another account on the device has no rows and no faxes', async () => {
    await launchArchive();
    await setOnline(false);
    auth = createFakeAuth();
    await launchArchive();
    expect(listIds()).toEqual([]);
    await expect(archive.loadFax('fax-0')).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('storage faults', () => {
  test.each(['archive/manifest', 'archive/rows/'])(
    'a damaged value at %s is repaired',
    async (prefix) => {
      await launchArchive();
      const [key] = await session.values.listKeys(prefix);
      await AsyncStorage.setItem(getStorageKey(key), '{"version":1,"val');
      await launchArchive();
      expect(listEntries()).toEqual(server.listEntries().slice(0, 30));
    },
  );

  test('a damaged fax file is fetched again', async () => {
    await launchArchive();
    await session.cacheFiles.writeFile('fax_fax-0.json', Uint8Array.of(0, 255));
    expect((await archive.loadFax('fax-0')).document?.pageCount).toBe(2);
  });

  test('lists, faxes and edits work when nothing can be stored', async () => {
    await launchArchive();
    // After a wipe every write rejects, as on a full disk.
    await session.wipeLocalData();
    archive.editEntry('fax-0', { note: 'Invoice' });
    await loadPages(1);
    expect(listIds()).toHaveLength(60);
    expect((await archive.loadFax('fax-50')).document?.pageCount).toBe(2);
    expect(server.entries.get('fax-0')?.note).toBe('Invoice');
  });
});

describe('version 1 of the stored formats', () => {
  beforeEach(async () => {
    for (const [key, value] of Object.entries(storedV1.values)) {
      await AsyncStorage.setItem(getStorageKey(key), JSON.stringify(value));
    }
    await setOnline(false);
    await launchArchive();
  });

  test('rows and pending edits', () => {
    expect(listEntries()).toMatchObject([
      { id: 'b', status: 'failed' },
      { id: 'a', status: 'received', read: true, note: 'Signed copy' },
    ]);
  });

  test('manifest', () => {
    expect(archive.store.getState().ranges).toEqual(
      storedV1.values['archive/manifest'].value.ranges,
    );
  });

  test('rotation', async () => {
    expect(await readFaxRotation(session.values, 'a')).toBe(180);
  });

  test('fax file', async () => {
    const json = JSON.stringify(storedV1.files['fax_a.json']);
    await session.cacheFiles.writeFile('fax_a.json', Uint8Array.from(Buffer.from(json)));
    expect((await archive.loadFax('a')).document?.pages[0].imageUrl).toBe('/pages/p/image.png');
  });
});
