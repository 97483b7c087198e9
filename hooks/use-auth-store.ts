import type { Auth } from 'firebase/auth';
import * as z from 'zod/v3';
import { create } from 'zustand';

import { deviceValues } from '@/services/storage/key-registry';
import { ignoreError } from '@/utils/ignore-error';

import { useDialogStore } from './use-dialog-store';

type AuthState =
  | { status: 'loading' }
  | { status: 'signed_in'; accountId: string; email?: string }
  | { status: 'signed_out'; reason: 'launch' | 'expired' | 'requested' };

interface AuthStore {
  authState: AuthState;
  /** Follows Firebase's sign-in state. Returns the unsubscribe function. */
  observeAuth(auth: Auth): () => void;
  /** Signs out at the user's request, so Sign-in shows no expiry notice. */
  signOut(auth: Auth): Promise<void>;
}

export const useAuthStore = create<AuthStore>((set, get) => ({
  authState: { status: 'loading' },
  observeAuth(auth) {
    // Firebase reports its stored user only after a network request, which can take 30 s on a bad
    // connection. The stored id opens the cached archive without that wait.
    void deviceValues.readValue('active-account-id', z.string()).then((accountId) => {
      if (accountId && get().authState.status === 'loading') {
        set({ authState: { status: 'signed_in', accountId } });
      }
    });
    return auth.onAuthStateChanged((user) => {
      if (user) {
        set({
          authState: { status: 'signed_in', accountId: user.uid, email: user.email ?? undefined },
        });
        deviceValues.writeValue('active-account-id', user.uid).catch(ignoreError);
        return;
      }
      const { status } = get().authState;
      if (status !== 'signed_out') {
        set({
          authState: { status: 'signed_out', reason: status === 'loading' ? 'launch' : 'expired' },
        });
      }
      // An open dialog would otherwise cover Sign-in, and act on the session that has ended.
      useDialogStore.getState().closeDialog(false);
      deviceValues.deleteValues(['active-account-id']).catch(ignoreError);
    });
  },
  async signOut(auth) {
    set({ authState: { status: 'signed_out', reason: 'requested' } });
    await auth.signOut();
  },
}));
