import type { ReactNode } from 'react';

import { type Href, Redirect, useLocalSearchParams } from 'expo-router';

import { SignInScreen } from '@/components/sign-in/sign-in-screen';
import { useAuthStore } from '@/hooks/use-auth-store';

/** Only a path inside the app: `//host` and `/\host` would leave the website. */
const INTERNAL_PATH_PATTERN = /^\/[\w?]/;

export default function SignInRoute(): ReactNode {
  const authState = useAuthStore((store) => store.authState);
  const { next = '/' } = useLocalSearchParams<{ next?: string }>();

  if (authState.status === 'signed_out') {
    return <SignInScreen hasSessionExpired={authState.reason === 'expired'} />;
  }
  return <Redirect href={(INTERNAL_PATH_PATTERN.test(next) ? next : '/') as Href} withAnchor />;
}
