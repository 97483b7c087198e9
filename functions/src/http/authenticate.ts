import type { Auth, DecodedIdToken, FirebaseAuthError } from 'firebase-admin/auth';

import { ApiError } from '@/domain/api/errors';

import type { Caller } from './handler-types';

/** Any other Admin SDK error is the server's fault and must not sign the user out. */
const REJECTED_TOKEN_CODES = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
]);

/** The Admin SDK also reports a failed download of Google's public keys as `auth/argument-error`. */
const KEY_FETCH_MESSAGE_PATTERN = /^Error (fetching public keys|while making request)/;

async function verifyToken(auth: Auth, idToken: string): Promise<DecodedIdToken> {
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    const { code, message } = error as FirebaseAuthError;
    if (!REJECTED_TOKEN_CODES.has(code) || KEY_FETCH_MESSAGE_PATTERN.test(message)) throw error;
    throw new ApiError('unauthenticated', `The ID token was rejected: ${code}`);
  }
}

export async function authenticateCaller(
  auth: Auth,
  authorizationHeader: string | undefined,
): Promise<Caller> {
  const idToken = /^Bearer (\S+)$/i.exec(authorizationHeader ?? '')?.[1];
  if (!idToken) {
    throw new ApiError('unauthenticated', 'The Authorization header must hold a Bearer token');
  }
  const token = await verifyToken(auth, idToken);
  const googleSub: unknown = token.firebase.identities?.['google.com']?.[0];
  if (typeof googleSub !== 'string') {
    throw new ApiError('unauthenticated', 'The ID token has no google.com identity');
  }
  return { accountId: token.uid, googleSub, displayName: String(token.name ?? '') };
}
