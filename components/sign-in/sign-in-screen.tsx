import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useLocale } from '@/contexts/locale-context';
import { useGoogleSignIn } from '@/hooks/use-google-sign-in';

import { WelcomeLayout } from './welcome-layout';

interface SignInScreenProps {
  hasSessionExpired: boolean;
}

export function SignInScreen({ hasSessionExpired }: SignInScreenProps): ReactNode {
  const { t } = useLocale();
  const { status, startSignIn } = useGoogleSignIn();
  return (
    <WelcomeLayout>
      {status === 'failed' && (
        <Banner
          variant="error"
          message={t('signIn.failed')}
          action={{ label: t('common.retry'), onPress: startSignIn }}
        />
      )}
      {status !== 'failed' && hasSessionExpired && <Banner message={t('signIn.sessionExpired')} />}
      <Button
        size="large"
        label={t('signIn.continueWithGoogle')}
        isBusy={status === 'preparing' || status === 'pending'}
        onPress={startSignIn}
      />
    </WelcomeLayout>
  );
}
