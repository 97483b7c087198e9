import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createEntryFilter } from '@/domain/archive/filters';
import type { ArchiveFilters, Entry } from '@/domain/models/entry';
import { createReceivedEntry, createSentEntry } from '@/test/app/support/archive-fixtures';
import { FakeArchiveServer } from '@/test/app/support/fake-archive-server';

import type { ApiClient } from '../api/api-client';
import { createAccountValueStore } from '../storage/key-registry';
import { createEntryStorage } from './entry-storage';
import { createEntryStore } from './entry-store';
import { followChanges, loadNextPage } from './entry-sync';
import { findLoadedRange, isInRange } from './loaded-ranges';

const INITIAL_ENTRY_COUNT = 24;
/** Few distinct times, so that page boundaries fall inside ties. */
const MAX_TIME = 5;
const FILTERS: ArchiveFilters[] = [
  {},
  { direction: 'received' },
  { direction: 'sent' },
  { statuses: ['failed'] },
  { fromTime: 2, toTime: 4 },
  { search: '0001' },
  { direction: 'sent', search: '0001', toTime: 3 },
];

function createEntry(index: number, createdAt: number): Entry {
  const fields = { createdAt, numbers: [`+98218877000${index % 3}`] };
  return (index % 2 === 0 ? createSentEntry : createReceivedEntry)(`fax-${index}`, fields);
}

/** The app's paging, listener and storage, with every delivery under the test's control. */
class Device {
  private store = createEntryStore();
  private readonly values = createAccountValueStore(randomUUID());
  private storage = this.createStorage();
  private controller = new AbortController();
  private pendingResponses: (() => Promise<void>)[] = [];
  private remainingWriteCount = Infinity;

  constructor(private readonly server: FakeArchiveServer) {}

  private createStorage() {
    return createEntryStorage({
      ...this.values,
      writeValue: async (key, value) => {
        if (this.remainingWriteCount-- <= 0) throw new Error('The storage is full');
        await this.values.writeValue(key, value);
      },
    });
  }

  async restart() {
    this.controller.abort();
    this.controller = new AbortController();
    this.pendingResponses = [];
    this.store = createEntryStore();
    this.storage = this.createStorage();
    const { entries, ...syncState } = await this.storage.readEntries();
    this.store.mergeEntries(entries, syncState);
    if (syncState.syncedAtMicros === null) await this.loadPage({});
    void followChanges(this.server.database, this.store, this.controller.signal);
  }

  async saveEntries(writeLimit: number) {
    this.remainingWriteCount = writeLimit;
    await this.storage.writeEntries(this.store.getState()).catch(() => {});
  }

  /** The server answers now, and the response arrives at `deliverResponse`. */
  requestPage(filters: ArchiveFilters) {
    let releaseResponse = () => {};
    const call = (_name: string, request: never) => {
      const page = this.server.listPage(request);
      return new Promise((resolve) => (releaseResponse = () => resolve(page)));
    };
    const loading = loadNextPage({ call } as ApiClient, this.store, filters);
    this.pendingResponses.push(() => {
      releaseResponse();
      return loading;
    });
  }

  /** Delivers the newest response first, so that older ones arrive out of order. */
  async deliverResponse() {
    await this.pendingResponses.pop()?.();
  }

  async loadPage(filters: ArchiveFilters) {
    this.requestPage(filters);
    await this.deliverResponse();
  }

  getRange(filters: ArchiveFilters) {
    return findLoadedRange(this.store.getState().ranges, filters);
  }

  listEntries(filters: ArchiveFilters) {
    return this.store.getState().entries.filter(createEntryFilter(filters));
  }
}

function expectLoadedRowsToMatch(device: Device, server: FakeArchiveServer) {
  for (const filters of FILTERS) {
    const range = device.getRange(filters);
    const describeRows = (entries: Entry[]) =>
      entries
        .filter((entry) => isInRange(entry, range))
        .map((entry) => `${entry.id}@${entry.updatedAtMicros}`)
        .join();
    expect(describeRows(device.listEntries(filters))).toBe(
      describeRows(server.listEntries(filters)),
    );
  }
}

type Step = (device: Device, server: FakeArchiveServer, operand: number) => unknown;

const STEPS: Record<string, Step> = {
  addFax: (_device, server, operand) =>
    server.writeEntry(createEntry(server.entries.size, operand % (MAX_TIME + 2))),
  toggleDeleted(_device, server, operand) {
    const { id, deleted } = server.entries.get(`fax-${operand}`)!;
    server.updateEntry(id, { deleted: !deleted });
  },
  changeStatus(_device, server, operand) {
    const { id, status } = server.entries.get(`fax-${operand - (operand % 2)}`)!;
    server.updateEntry(id, { status: status === 'failed' ? 'delivered' : 'failed' });
  },
  requestPage: (device, _server, operand) => device.requestPage(FILTERS[operand % FILTERS.length]),
  loadPage: (device, _server, operand) => device.loadPage(FILTERS[operand % FILTERS.length]),
  deliverResponse: (device) => device.deliverResponse(),
  deliverChanges(device, server) {
    server.deliverChanges();
    expectLoadedRowsToMatch(device, server);
  },
  saveFully: (device) => device.saveEntries(Infinity),
  savePartially: (device, _server, operand) => device.saveEntries(operand % 4),
  restartApp: (device) => device.restart(),
};

test('no row is skipped, repeated or stale while entries change during paging and across restarts', async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.nat(INITIAL_ENTRY_COUNT - 1),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
      const server = new FakeArchiveServer(
        Array.from({ length: INITIAL_ENTRY_COUNT }, (_, index) =>
          createEntry(index, index % MAX_TIME),
        ),
      );
      server.pageSize = 3;
      const device = new Device(server);
      await device.restart();
      for (const [stepName, operand] of steps) await STEPS[stepName](device, server, operand);

      server.deliverChanges();
      // Narrow filters go first, because loading everything would complete them all.
      for (const filters of [...FILTERS].reverse()) {
        while (device.getRange(filters)?.lastKey !== null) await device.loadPage(filters);
        expectLoadedRowsToMatch(device, server);
      }
    }),
    { seed: 5, numRuns: 150 },
  );
});
