import { type ValueStore, createValueStore } from './value-store';

// Every AsyncStorage key of the app is named in this file.

type DeviceKey = 'appearance' | 'active-account-id';

export type AccountKey =
  | 'account'
  | 'send-defaults'
  | 'preferences'
  | 'push-token'
  | 'signatures'
  | 'pending-signatures'
  | 'recent-recipients'
  | 'drafts/current'
  | `archive/${string}`;

export type AccountValueStore = ValueStore<AccountKey>;

export const deviceValues = createValueStore<DeviceKey>('device/');

export function createAccountValueStore(accountId: string): AccountValueStore {
  return createValueStore(`accounts/${accountId}/`);
}
