import { randomUUID } from 'expo-crypto';
import * as z from 'zod/v3';
import { shallow } from 'zustand/vanilla/shallow';

import { compareEntries } from '@/domain/archive/paging';
import { type Entry, archiveFiltersSchema, entrySchema } from '@/domain/models/entry';
import { countSchema, epochMsSchema, idSchema } from '@/domain/models/primitives';

import type { AccountKey, AccountValueStore } from '../storage/key-registry';
import type { EntryState, SyncState } from './entry-store';
import { isLiveJob } from './list-filters';
import { truncateRanges } from './loaded-ranges';

const MAX_STORED_ROW_COUNT = 2000;
const CHUNK_COUNT = 32;
const MANIFEST_KEY = 'archive/manifest';
const CHUNK_KEYS = Array.from(
  { length: CHUNK_COUNT },
  (_, index): AccountKey => `archive/rows/${index}`,
);

const chunkSchema = z.object({
  revision: z.string(),
  syncedAtMicros: countSchema,
  entries: z.array(entrySchema),
});
type Chunk = z.infer<typeof chunkSchema>;

/** Written after the chunks. It is valid only while each chunk has the revision that it lists. */
const manifestSchema = z.object({
  chunkRevisions: z.array(z.string().nullable()).length(CHUNK_COUNT),
  syncedAtMicros: countSchema,
  hasAllUnreadEntries: z.boolean(),
  ranges: z.array(
    z.object({
      filters: archiveFiltersSchema,
      lastKey: z.object({ createdAt: epochMsSchema, id: idSchema }).nullable(),
    }),
  ),
});

export interface StoredEntries extends SyncState {
  entries: Entry[];
}

/** The device's copy of the entry store. Calls must not overlap, and `readEntries` comes first. */
export interface EntryStorage {
  readEntries(): Promise<StoredEntries>;
  /** Writes only the chunks that changed. Rejects when the storage is full. */
  writeEntries(state: EntryState): Promise<void>;
}

/** An entry always maps to the same chunk, so an interrupted write cannot store it twice. */
function getChunkIndex(faxId: string): number {
  let hash = 0;
  for (const character of faxId) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return hash % CHUNK_COUNT;
}

/** Keeps the newest rows, and the older ones that the badges and the Sent list always need. */
function selectStoredRows(state: EntryState): Pick<StoredEntries, 'entries' | 'ranges'> {
  const entries = [...state.serverEntries.values()]
    .filter((entry) => !entry.deleted)
    .sort(compareEntries);
  // Searches and date ranges are rarely repeated, and their number has no bound.
  const ranges = state.ranges.filter(
    ({ filters }) => !filters.search && !filters.fromTime && !filters.toTime,
  );
  if (entries.length <= MAX_STORED_ROW_COUNT) return { entries, ranges };
  return {
    entries: entries.filter(
      (entry, index) => index < MAX_STORED_ROW_COUNT || !entry.read || isLiveJob(entry),
    ),
    ranges: truncateRanges(ranges, entries[MAX_STORED_ROW_COUNT - 1]),
  };
}

export function createEntryStorage(values: AccountValueStore): EntryStorage {
  let chunks: (Chunk | null)[] = [];
  const listRevisions = (): (string | null)[] => chunks.map((chunk) => chunk?.revision ?? null);

  return {
    async readEntries() {
      const manifest = await values.readValue(MANIFEST_KEY, manifestSchema);
      chunks = await Promise.all(CHUNK_KEYS.map((key) => values.readValue(key, chunkSchema)));
      const entries = chunks.flatMap((chunk) => chunk?.entries ?? []);
      if (manifest && shallow(manifest.chunkRevisions, listRevisions())) {
        const { ranges, syncedAtMicros, hasAllUnreadEntries } = manifest;
        return { entries, ranges, syncedAtMicros, hasAllUnreadEntries };
      }
      // Rows may be missing. The rest still serve offline, and the lists page again from the top.
      const syncTimes = chunks.flatMap((chunk) => chunk?.syncedAtMicros ?? []);
      const syncedAtMicros = syncTimes.length > 0 ? Math.min(...syncTimes) : null;
      return { entries, ranges: [], syncedAtMicros, hasAllUnreadEntries: false };
    },

    async writeEntries(state) {
      const { syncedAtMicros, hasAllUnreadEntries } = state;
      if (syncedAtMicros === null) return;
      const { entries, ranges } = selectStoredRows(state);
      const entriesByChunk = CHUNK_KEYS.map((): Entry[] => []);
      for (const entry of entries) entriesByChunk[getChunkIndex(entry.id)].push(entry);

      const revision = randomUUID();
      for (const [index, chunkEntries] of entriesByChunk.entries()) {
        if (shallow(chunkEntries, chunks[index]?.entries ?? [])) continue;
        const chunk = { revision, syncedAtMicros, entries: chunkEntries };
        await values.writeValue(CHUNK_KEYS[index], chunk);
        chunks[index] = chunk;
      }
      const manifest = {
        chunkRevisions: listRevisions(),
        syncedAtMicros,
        hasAllUnreadEntries,
        ranges,
      };
      await values.writeValue(MANIFEST_KEY, manifest satisfies z.infer<typeof manifestSchema>);
    },
  };
}
