import type { ReactNode } from 'react';
import { Platform, Share, StyleSheet, View, useWindowDimensions } from 'react-native';

import { setStringAsync } from 'expo-clipboard';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useAccount } from '@/hooks/use-account';
import { showToast } from '@/hooks/use-toast-store';
import { formatFaxNumber } from '@/utils/format-number';
import { ignoreError } from '@/utils/ignore-error';

/** Below this width, in points divided by the font scale, the headline size would wrap. */
const MIN_HEADLINE_WIDTH = 350;

function FaxNumberDetails({ faxNumber }: { faxNumber: string }): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const canShare = Platform.OS !== 'web' || 'share' in navigator;

  async function copyNumber(): Promise<void> {
    const isCopied = await setStringAsync(faxNumber);
    showToast({ message: t(isCopied ? 'common.faxNumber.copied' : 'errors.internal') });
  }

  function shareNumber(): void {
    // Browsers reject when the user closes the share panel.
    Share.share({ message: faxNumber }).catch(ignoreError);
  }

  return (
    <>
      <Text
        variant={width / fontScale < MIN_HEADLINE_WIDTH ? 'title' : 'headline'}
        isCentered
        selectable
      >
        {formatFaxNumber(faxNumber, language)}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="plain"
          icon="content-copy"
          label={t('common.faxNumber.copy')}
          onPress={copyNumber}
        />
        {canShare && (
          <Button
            variant="plain"
            icon="share"
            label={t('common.faxNumber.share')}
            onPress={shareNumber}
          />
        )}
      </View>
    </>
  );
}

/** The index card that holds the account's incoming fax number. */
export function FaxNumberCard(): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { data: account, isFetching, refetch } = useAccount();
  return (
    <View>
      <View style={styles.tab}>
        {/* Letter spacing would break Persian's joined letters. */}
        <Text variant="caption" color="onMoss" style={language === 'en' && styles.capitals}>
          {t('common.faxNumber.title')}
        </Text>
      </View>
      <Card layout="padded" style={styles.card}>
        {account?.incomingFaxNumber ? (
          <FaxNumberDetails faxNumber={account.incomingFaxNumber} />
        ) : (
          <>
            <Text color="secondInk" isCentered>
              {t('common.faxNumber.unavailable')}
            </Text>
            <Button
              variant="plain"
              label={t('common.retry')}
              isBusy={isFetching}
              onPress={() => void refetch()}
            />
          </>
        )}
        <View style={styles.holes}>
          <View style={styles.hole} />
          <View style={styles.hole} />
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tab: {
      alignSelf: 'center',
      paddingVertical: SPACE.xxs,
      paddingHorizontal: SPACE.xl,
      borderTopStartRadius: SPACE.sm,
      borderTopEndRadius: SPACE.sm,
      backgroundColor: colors.waiting,
    },
    capitals: { letterSpacing: 1, textTransform: 'uppercase' },
    card: { alignItems: 'center', gap: 0, paddingBottom: SPACE.xs },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
    holes: { flexDirection: 'row', gap: 80 },
    hole: {
      width: SPACE.md,
      height: SPACE.md,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.paper,
    },
  }),
);
