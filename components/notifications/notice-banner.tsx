import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { router, useGlobalSearchParams } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeInView } from '@/components/deferred/animations';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { FaxNotice } from '@/hooks/use-fax-notice';
import { useNumberLabel } from '@/hooks/use-number-label';
import { getFaxEventPath } from '@/services/navigation';
import { getFaxEventText } from '@/utils/fax-event-text';

const EVENT_APPEARANCE = {
  received: { icon: 'inbox', durationMs: 5000 },
  delivered: { icon: 'check', durationMs: 4000 },
  failed: { icon: 'error-outline', durationMs: 8000 },
} as const;

interface NoticeBannerProps {
  notice: FaxNotice;
}

export function NoticeBanner({
  notice: { event, entry, faxCount, dismiss },
}: NoticeBannerProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { label } = useNumberLabel(entry.numbers[0]);
  const isFaxOnScreen = Object.values(useGlobalSearchParams()).includes(entry.id);
  const { icon, durationMs } = EVENT_APPEARANCE[event];
  const { title, body } =
    faxCount > 1
      ? {
          title: t('notifications.unseenFailures', { count: faxCount }),
          body: t('notifications.unseenFailuresDetail'),
        }
      : getFaxEventText(t, event, entry, label);
  useAnnouncement(`${title}. ${body}`);

  const dismissLater = useEffectEvent(dismiss);
  useEffect(() => {
    const timer = setTimeout(() => dismissLater(), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  function openFax(): void {
    dismiss();
    if (faxCount > 1) router.navigate('/sent');
    else router.push(getFaxEventPath({ event, faxId: entry.id }));
  }

  if (isFaxOnScreen && faxCount === 1) return null;
  return (
    <View role="status" style={[styles.container, { top: insets.top + SPACE.xs }]}>
      <FadeInView isFromTop style={styles.banner}>
        <Row
          icon={icon}
          title={title}
          detail={body}
          isDestructive={event === 'failed'}
          trailing={null}
          onPress={openFax}
          style={styles.row}
        />
        <IconButton
          icon="close"
          label={t('notifications.dismiss')}
          color="secondInk"
          onPress={dismiss}
        />
      </FadeInView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      start: SPACE.sm,
      end: SPACE.sm,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      width: '100%',
      maxWidth: 440,
      paddingEnd: SPACE.xxs,
      borderRadius: RADIUS.overlay,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.paper,
      boxShadow: `0 8px 28px ${colors.shadow}`,
    },
    row: { flex: 1, paddingEnd: 0, borderRadius: RADIUS.overlay },
  }),
);
