import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pulse } from '@/components/deferred/animations';
import type { Tone } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import type { EntryStatus } from '@/domain/models/entry';

import { Icon, type IconName } from './icon';
import { Text } from './text';

/** A status without an icon is a call in progress, and shows the pulsing dot. */
const STATUS_APPEARANCE: Record<EntryStatus, { tone: Tone; icon?: IconName }> = {
  scheduled: { tone: 'waiting', icon: 'schedule' },
  queued: { tone: 'neutral', icon: 'hourglass-empty' },
  sending: { tone: 'good' },
  awaiting_start: { tone: 'waiting' },
  retry_waiting: { tone: 'waiting', icon: 'replay' },
  delivered: { tone: 'good', icon: 'check' },
  failed: { tone: 'bad', icon: 'error-outline' },
  cancelled: { tone: 'neutral', icon: 'block' },
  received: { tone: 'good', icon: 'call-received' },
  incomplete: { tone: 'waiting', icon: 'warning-amber' },
  unreadable: { tone: 'bad', icon: 'broken-image' },
};

interface StatusChipProps {
  status: EntryStatus;
  /** Follows the status, as in "Failed · no fax tone". */
  detail?: string;
}

export function StatusChip({ status, detail }: StatusChipProps): ReactNode {
  const colors = useColors();
  const { t } = useLocale();
  const { tone, icon } = STATUS_APPEARANCE[status];
  const label = t(`common.status.${status}`);
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon ? (
        <Icon name={icon} size={14} color={tone} />
      ) : (
        <Pulse style={[styles.dot, { backgroundColor: colors[tone] }]} />
      )}
      <Text variant="caption" color={tone} style={styles.label}>
        {detail ? `${label}${t('common.separator')}${detail}` : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xxs,
    paddingVertical: 3,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.sm,
  },
  dot: { width: 8, height: 8, marginHorizontal: 3, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
