import { type ReactNode, useState } from 'react';

import { Redirect, useUnstableGlobalHref } from 'expo-router';

interface SignInRedirectProps {
  /** Whether signing in leads back to the current screen. */
  shouldReturn: boolean;
}

export function SignInRedirect({ shouldReturn }: SignInRedirectProps): ReactNode {
  // Captured once, because the redirect itself changes the current href.
  const [next] = useState(useUnstableGlobalHref());
  const params = shouldReturn && next !== '/' ? { next } : {};
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}
