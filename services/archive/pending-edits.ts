import * as z from 'zod/v3';

import { ignoreError } from '@/utils/ignore-error';

import type { AccountValueStore } from '../storage/key-registry';
import type { EntryDatabase } from './entry-database';
import type { EntryEdit, EntryStore } from './entry-store';

/** Each fax has its own key, so that two browser tabs do not overwrite each other's edits. */
const KEY_PREFIX = 'archive/edits/';

const editSchema = z.object({ read: z.boolean().optional(), note: z.string().optional() });

export async function readPendingEdits(values: AccountValueStore): Promise<Map<string, EntryEdit>> {
  const pendingEdits = new Map<string, EntryEdit>();
  for (const key of await values.listKeys(KEY_PREFIX).catch(() => [])) {
    const edit = await values.readValue(key, editSchema);
    if (edit) pendingEdits.set(key.slice(KEY_PREFIX.length), edit);
  }
  return pendingEdits;
}

export function addPendingEdit(
  values: AccountValueStore,
  store: EntryStore,
  faxId: string,
  edit: EntryEdit,
): void {
  const pendingEdits = new Map(store.getState().pendingEdits);
  const combinedEdit = { ...pendingEdits.get(faxId), ...edit };
  pendingEdits.set(faxId, combinedEdit);
  // With full storage the edit stays in memory, and is still sent.
  values.writeValue(`${KEY_PREFIX}${faxId}`, combinedEdit).catch(ignoreError);
  store.mergeEntries([], { pendingEdits });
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
    // An edit made during the write has requested a run of its own.
    if (pendingEdits.get(faxId) !== edit) continue;
    pendingEdits.delete(faxId);
    // Until the listener reports the write, the row would otherwise show its old values again.
    const isUnreported = isWritten && entry !== undefined && entry === store.getEntry(faxId);
    store.mergeEntries(isUnreported ? [{ ...entry, ...edit }] : [], { pendingEdits });
    await values.deleteValues([`${KEY_PREFIX}${faxId}`]);
  }
}
