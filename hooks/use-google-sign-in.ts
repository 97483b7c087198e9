import { useState } from 'react';

import { type AuthRequest, useAuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';

import { useServices } from '@/contexts/services-context';
import { createAuthRequestConfig, resolveGoogleIdToken } from '@/services/auth/google-flow';

interface GoogleSignIn {
  status: 'preparing' | 'idle' | 'pending' | 'failed';
  startSignIn(): void;
}

export function useGoogleSignIn(): GoogleSignIn {
  const { auth, googleSignIn } = useServices();
  const [nonce] = useState(() => randomUUID());
  const [status, setStatus] = useState<GoogleSignIn['status']>('idle');
  // The request is prepared ahead, because browsers block a popup that opens after an await.
  const [request, , promptAsync] = useAuthRequest(
    createAuthRequestConfig(googleSignIn.clientId, nonce),
    googleSignIn.discovery,
  );

  async function signIn(loadedRequest: AuthRequest): Promise<void> {
    const result = await promptAsync();
    if (result.type === 'error') throw result.error;
    if (result.type !== 'success') return;
    const idToken = await resolveGoogleIdToken(googleSignIn, loadedRequest, result.params);
    await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
  }

  return {
    status: request ? status : 'preparing',
    startSignIn() {
      if (!request) return;
      setStatus('pending');
      signIn(request).then(
        () => setStatus('idle'),
        () => setStatus('failed'),
      );
    },
  };
}
