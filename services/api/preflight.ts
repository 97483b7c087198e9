import { Platform } from 'react-native';

import type { CallName } from '@/domain/api/calls';
import { ignoreError } from '@/utils/ignore-error';

/** Makes a browser cache the CORS preflight of a call, which then takes one round trip, not two. */
export function cachePreflight(apiUrl: string, name: CallName): void {
  if (Platform.OS !== 'web') return;
  // The cache is keyed on the header names that the call will send, whatever their values.
  const headers = { Authorization: 'Bearer', 'Content-Type': 'application/json' };
  fetch(`${apiUrl}/${name}`, { method: 'OPTIONS', headers }).catch(ignoreError);
}
