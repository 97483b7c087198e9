import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/contexts/locale-context';
import { useAccount } from '@/hooks/use-account';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useAuthStore } from '@/hooks/use-auth-store';

export function AccountSection(): ReactNode {
  const { t } = useLocale();
  const { data: account } = useAccount();
  const email = useAuthStore(({ authState }) =>
    authState.status === 'signed_in' ? authState.email : undefined,
  );
  const { confirmSignOut, confirmDeletion, isSigningOut, isDeleting } = useAccountActions();
  const actionProps = { disabled: isSigningOut || isDeleting, trailing: null };
  return (
    <Section title={t('settings.account')}>
      <Card>
        <Row icon="person" title={account?.displayName || t('settings.account')} detail={email} />
        <Row
          {...actionProps}
          icon="logout"
          title={t('settings.signOut.title')}
          onPress={confirmSignOut}
        />
        <Row
          {...actionProps}
          isDestructive
          icon="delete-forever"
          title={t(
            isDeleting ? 'settings.deleteAccount.inProgress' : 'settings.deleteAccount.title',
          )}
          onPress={confirmDeletion}
        />
      </Card>
    </Section>
  );
}
