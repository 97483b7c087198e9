import type { CallResponse, ParsedRequest } from '@/domain/api/calls';
import { ApiError, type ApiErrorCode } from '@/domain/api/errors';
import { createEntryFilter } from '@/domain/archive/filters';
import { compareEntries, decodeCursor, encodeCursor } from '@/domain/archive/paging';
import { ARCHIVE_PAGE_SIZE } from '@/domain/limits';
import type { ArchiveFilters, Entry } from '@/domain/models/entry';
import type { ChangeObserver, EntryDatabase } from '@/services/archive/entry-database';

import { createFax } from './archive-fixtures';
import type { FakeApiHandlers } from './fake-api';

/** Longer than the listener's overlap, which would otherwise hide a missed change. */
const WRITE_INTERVAL_MICROS = 120_000_000;

/** One account's archive in memory, behind both the API and the Firestore interface. */
export class FakeArchiveServer {
  readonly entries = new Map<string, Entry>();
  pageSize = ARCHIVE_PAGE_SIZE;
  /** While set, every API request fails with this code. */
  failureCode: ApiErrorCode | null = null;
  private timeMicros = WRITE_INTERVAL_MICROS;
  private readonly sinceMicrosByObserver = new Map<ChangeObserver, number>();

  constructor(entries: Entry[] = []) {
    for (const entry of entries) this.entries.set(entry.id, entry);
  }

  /** Listeners are notified of the write at the next `deliverChanges`. */
  writeEntry(entry: Entry) {
    this.timeMicros += WRITE_INTERVAL_MICROS;
    this.entries.set(entry.id, { ...entry, updatedAtMicros: this.timeMicros });
  }

  updateEntry(faxId: string, changes: Partial<Entry>) {
    this.writeEntry({ ...this.entries.get(faxId), ...changes } as Entry);
    return {};
  }

  deliverChanges() {
    for (const [observer, sinceMicros] of this.sinceMicrosByObserver) {
      this.sinceMicrosByObserver.set(observer, this.timeMicros);
      const changes = [...this.entries.values()].filter(
        (entry) => entry.updatedAtMicros > sinceMicros,
      );
      observer.onChanges(changes, true);
    }
  }

  listEntries(filters: ArchiveFilters = {}) {
    return [...this.entries.values()].filter(createEntryFilter(filters)).sort(compareEntries);
  }

  listPage({ cursor, filters }: ParsedRequest<'listFaxes'>): CallResponse<'listFaxes'> {
    const lastKey = cursor && decodeCursor(cursor, filters);
    const remainingEntries = this.listEntries(filters).filter(
      (entry) => !lastKey || compareEntries(entry, lastKey) > 0,
    );
    const entries = remainingEntries.slice(0, this.pageSize);
    const hasNextPage = remainingEntries.length > this.pageSize;
    const nextCursor = hasNextPage ? encodeCursor(entries.at(-1)!, filters) : null;
    return { entries, nextCursor, readTimeMicros: this.timeMicros };
  }

  private createHandler<Request, Response>(handleRequest: (request: Request) => Response) {
    return jest.fn((request: Request) => {
      if (this.failureCode) throw new ApiError(this.failureCode, 'Simulated failure');
      return handleRequest(request);
    });
  }

  readonly api = {
    listFaxes: this.createHandler((request: ParsedRequest<'listFaxes'>) => this.listPage(request)),
    getFax: this.createHandler(({ faxId }: { faxId: string }) => {
      const entry = this.entries.get(faxId);
      if (!entry || entry.deleted) throw new ApiError('not_found', `No fax has the id ${faxId}`);
      return { fax: createFax(entry) };
    }),
    deleteItem: this.createHandler(({ id }: { id: string }) =>
      this.updateEntry(id, { deleted: true }),
    ),
    restoreFax: this.createHandler(({ faxId }: { faxId: string }) =>
      this.updateEntry(faxId, { deleted: false }),
    ),
    /** A file's content is its own path. */
    downloadFile: this.createHandler((path: string) => Uint8Array.from(Buffer.from(path))),
  } satisfies FakeApiHandlers;

  readonly database: EntryDatabase = {
    observeChanges: (sinceMicros, observer) => {
      this.sinceMicrosByObserver.set(observer, sinceMicros);
      return () => void this.sinceMicrosByObserver.delete(observer);
    },
    listUnreadEntries: async () => this.listEntries().filter((entry) => !entry.read),
    writeEdit: async (faxId, edit) => {
      if (this.entries.get(faxId)?.deleted) return false;
      this.updateEntry(faxId, edit);
      return true;
    },
  };
}
