import { randomUUID } from 'node:crypto';

import type { Auth, User } from 'firebase/auth';

import type { AppServices } from '@/services/app-services';

/** Firebase Auth in memory. A null `accountId` starts signed out. */
export function createFakeAuth(accountId: string | null = randomUUID()) {
  const listeners = new Set<(user: User | null) => void>();
  const getIdToken = jest.fn(async (forceRefresh?: boolean): Promise<string> =>
    forceRefresh ? 'refreshed-token' : 'token',
  );
  const auth = {
    currentUser:
      accountId === null
        ? null
        : ({ uid: accountId, email: 'user@example.com', getIdToken } as unknown as User),
    getIdToken,
    async authStateReady() {},
    onAuthStateChanged(listener: (user: User | null) => void) {
      listeners.add(listener);
      listener(auth.currentUser);
      return () => void listeners.delete(listener);
    },
    async signOut() {
      auth.currentUser = null;
      listeners.forEach((listener) => listener(null));
    },
  };
  return auth as typeof auth & Auth;
}

/** Each call signs in a new account id, so tests share no stored files. */
export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    auth: createFakeAuth(),
    // Never resolves: live updates are covered by the browser tests.
    loadFirestore: () => new Promise(() => {}),
    apiUrl: 'http://api.test',
    googleSignIn: {
      clientId: 'test-client',
      discovery: {
        authorizationEndpoint: 'https://oauth.test/authorize',
        tokenEndpoint: 'https://oauth.test/token',
      },
    },
    ...overrides,
  };
}
