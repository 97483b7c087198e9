import * as z from 'zod';

import { idSchema } from '@/domain/models/primitives';
import { ignoreError } from '@/utils/ignore-error';

import type { AccountValueStore } from '../storage/key-registry';
import type { EntryDatabase } from './entry-database';
import type { EntryEdit, EntryStore } from './entry-store';

const STORAGE_KEY = 'archive/pending-edits';

const storedEditsSchema = z.array(
  z.tuple([idSchema, z.object({ read: z.boolean().optional(), note: z.string().optional() })]),
);

export async function readPendingEdits(values: AccountValueStore): Promise<Map<string, EntryEdit>> {
  return new Map(await values.readValue(STORAGE_KEY, storedEditsSchema));
}

/** With full storage the edits stay in memory, and are still sent. */
function storePendingEdits(values: AccountValueStore, store: EntryStore): Promise<void> {
  return values.writeValue(STORAGE_KEY, [...store.getState().pendingEdits]).catch(ignoreError);
}

export function addPendingEdit(
  values: AccountValueStore,
  store: EntryStore,
  faxId: string,
  edit: EntryEdit,
): void {
  const pendingEdits = new Map(store.getState().pendingEdits);
  pendingEdits.set(faxId, { ...pendingEdits.get(faxId), ...edit });
  store.mergeEntries([], { pendingEdits });
  void storePendingEdits(values, store);
}

export async function sendPendingEdits(
  values: AccountValueStore,
  store: EntryStore,
  database: EntryDatabase,
): Promise<void> {
  for (const [faxId, edit] of store.getState().pendingEdits) {
    const entry = store.getEntry(faxId);
    const isWritten = await database.writeEdit(faxId, edit);

    const pendingEdits = new Map(store.getState().pendingEdits);
    if (pendingEdits.get(faxId) === edit) pendingEdits.delete(faxId);
    // Until the listener reports the write, the row would otherwise show its old values again.
    const isUnreported = isWritten && entry !== undefined && entry === store.getEntry(faxId);
    store.mergeEntries(isUnreported ? [{ ...entry, ...edit }] : [], { pendingEdits });
    await storePendingEdits(values, store);
  }
}
