import { OAUTH_REDIRECT_PATH } from '@/services/auth/google-flow';

/** Android also delivers the sign-in redirect as a deep link, which must not change the screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(`/${OAUTH_REDIRECT_PATH}`) ? null : path;
}
