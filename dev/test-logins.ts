import type { GoogleIdentity } from '@/test/support/api-user';

export interface TestLogin {
  name: string;
  email: string;
  description: string;
}

export const TEST_LOGINS = {
  livedIn: {
    name: 'Sample Office',
    email: 'office@example.com',
    description: 'A year of faxes, in every state',
  },
  empty: {
    name: 'New Account',
    email: 'new@example.com',
    description: 'Starts with an empty archive',
  },
} satisfies Record<string, TestLogin>;

/** Any email address signs in, and the same address always gets the same account. */
export function getIdentityForEmail(email: string): GoogleIdentity {
  const login = Object.values(TEST_LOGINS).find((candidate) => candidate.email === email);
  return { sub: email, email, name: login?.name ?? 'Test User' };
}
