import type { PropsWithChildren, ReactNode } from 'react';

import { WelcomeLayout } from '@/components/sign-in/welcome-layout';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { useAccount } from '@/hooks/use-account';
import { useAuthStore } from '@/hooks/use-auth-store';
import { getErrorMessage } from '@/utils/error-message';

/** Renders its children once the account exists, which takes the network only on a first sign-in. */
export function AccountGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useLocale();
  const { auth } = useServices();
  const signOut = useAuthStore((store) => store.signOut);
  const { data: account, error, isPaused, refetch } = useAccount();

  if (account) return children;
  if (!error && !isPaused) return <LoadingState />;
  return (
    <WelcomeLayout>
      <Banner
        variant="error"
        message={isPaused ? t('errors.offline') : getErrorMessage(t, error)}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
      <Button
        variant="outlined"
        size="large"
        label={t('common.cancel')}
        onPress={() => void signOut(auth)}
      />
    </WelcomeLayout>
  );
}
