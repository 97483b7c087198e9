import { Platform } from 'react-native';

import {
  type AuthRequest,
  type AuthRequestConfig,
  Prompt,
  ResponseType,
  exchangeCodeAsync,
  makeRedirectUri,
} from 'expo-auth-session';
import Constants from 'expo-constants';

import type { GoogleSignInConfig } from '../app-services';

export const OAUTH_REDIRECT_PATH = 'oauthredirect';

/**
 * Google's iOS and Android clients allow only the code flow with PKCE. Its web clients need a
 * client secret for that flow, so the website asks for the ID token directly.
 */
export function createAuthRequestConfig(clientId: string, nonce: string): AuthRequestConfig {
  const sharedConfig = {
    clientId,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
    redirectUri: makeRedirectUri({
      native: `${Constants.expoConfig?.extra?.appIdentifier}:/${OAUTH_REDIRECT_PATH}`,
      path: OAUTH_REDIRECT_PATH,
    }),
  };
  return Platform.OS === 'web'
    ? {
        ...sharedConfig,
        responseType: ResponseType.IdToken,
        usePKCE: false,
        extraParams: { nonce },
      }
    : { ...sharedConfig, responseType: ResponseType.Code, usePKCE: true };
}

/** Returns the Google ID token of a successful redirect, exchanging the code where there is one. */
export async function resolveGoogleIdToken(
  { clientId, discovery }: GoogleSignInConfig,
  request: AuthRequest,
  redirectParams: Record<string, string>,
): Promise<string> {
  if (request.responseType === ResponseType.IdToken) return redirectParams.id_token;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      code: redirectParams.code,
      redirectUri: request.redirectUri,
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  if (!idToken) throw new Error('The token response has no id_token');
  return idToken;
}
