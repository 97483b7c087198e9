import type { ReactNode } from 'react';

import { type Href, Redirect, useLocalSearchParams } from 'expo-router';

import { SignInScreen } from '@/components/sign-in/sign-in-screen';
import { useAuthStore } from '@/hooks/use-auth-store';

/** Only a path inside the app: `//host` and `/\host` would leave the website. */
const INTERNAL_PATH_PATTERN = /^\/[\w?]/;
/** The tabs are the anchor themselves. With `withAnchor`, a link to one would open the first. */
const TAB_PATH_PATTERN = /^\/(sent|archive|settings)?(\?|$)/;

export default function SignInRoute(): ReactNode {
  const authState = useAuthStore((store) => store.authState);
  const { next = '/' } = useLocalSearchParams<{ next?: string }>();

  if (authState.status === 'signed_out') {
    return <SignInScreen hasSessionExpired={authState.reason === 'expired'} />;
  }
  const href = INTERNAL_PATH_PATTERN.test(next) ? next : '/';
  return <Redirect href={href as Href} withAnchor={!TAB_PATH_PATTERN.test(href)} />;
}
