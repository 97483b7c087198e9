import type { ReactNode } from 'react';

import { DraftProvider } from '@/components/compose/draft-provider';
import { NotificationHost } from '@/components/notifications/notification-host';
import { AccountGate } from '@/components/shell/account-gate';
import { ScreenStack } from '@/components/shell/screen-stack';
import { SignInRedirect } from '@/components/shell/sign-in-redirect';
import { ArchiveProvider } from '@/contexts/archive-context';
import { SessionProvider } from '@/contexts/session-context';
import { useAuthStore } from '@/hooks/use-auth-store';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

/** A screen opened by a link or a reload has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactNode {
  const authState = useAuthStore((store) => store.authState);
  if (authState.status === 'loading') return null;
  if (authState.status === 'signed_out') {
    return <SignInRedirect shouldReturn={authState.reason !== 'requested'} />;
  }
  return (
    <SessionProvider key={authState.accountId} accountId={authState.accountId}>
      <AccountGate>
        <ArchiveProvider>
          <DraftProvider>
            <ScreenStack />
            <NotificationHost />
          </DraftProvider>
        </ArchiveProvider>
      </AccountGate>
    </SessionProvider>
  );
}
