import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateRangeForm } from '@/components/deferred/screens';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Sheet } from '@/components/ui/sheet';
import { CONTENT_COLUMN_STYLE, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { normalizeFilters } from '@/domain/archive/filters';
import type { ArchiveFilters, EntryStatus } from '@/domain/models/entry';
import { useServerTime } from '@/hooks/use-server-time';

import { formatDateRange } from './date-range';

const FILTER_NAMES = ['direction', 'dates', 'status'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const DIRECTION_CHOICES = [
  { direction: undefined, icon: 'swap-vert' },
  { direction: 'received', icon: 'call-received' },
  { direction: 'sent', icon: 'call-made' },
] as const;

interface FilterBarProps {
  filters: ArchiveFilters;
  onChange(filters: ArchiveFilters): void;
}

/** Drops the statuses that the direction rules out. An empty selection means any status. */
function withStatuses(filters: ArchiveFilters, chosenStatuses: EntryStatus[]): ArchiveFilters {
  const { statuses } = normalizeFilters({ ...filters, statuses: chosenStatuses });
  return { ...filters, statuses: statuses.length > 0 ? statuses : undefined };
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useServerTime();
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const { direction, statuses = [] } = filters;

  const statusName = statuses.length > 0 ? t(`common.status.${statuses[0]}`) : null;
  const valueByFilter: Record<FilterName, string | null> = {
    direction: direction ? t(`archive.direction.${direction}`) : null,
    dates: formatDateRange(filters, now, locale),
    status:
      statuses.length > 1
        ? t('archive.withOthers', { name: statusName, number: statuses.length - 1 })
        : statusName,
  };

  function closeSheet(): void {
    setOpenFilter(null);
  }

  function applyFilters(changes: ArchiveFilters): void {
    onChange(withStatuses({ ...filters, ...changes }, statuses));
    closeSheet();
  }

  function toggleStatus(status: EntryStatus): void {
    const otherStatuses = statuses.filter((other) => other !== status);
    onChange(
      withStatuses(filters, statuses.includes(status) ? otherStatuses : [...statuses, status]),
    );
  }

  return (
    <View style={[styles.bar, styles.chips]}>
      {FILTER_NAMES.map((name) => (
        <Chip
          key={name}
          label={valueByFilter[name] ?? t(`archive.${name}.any`)}
          variant={valueByFilter[name] ? 'filled' : 'outlined'}
          trailingIcon="expand-more"
          onPress={() => setOpenFilter(name)}
        />
      ))}
      {FILTER_NAMES.some((name) => valueByFilter[name]) && (
        <Chip
          variant="tonal"
          icon="close"
          label={t('common.clear')}
          accessibilityLabel={t('archive.clearFilters')}
          onPress={() => onChange({})}
        />
      )}

      <Sheet
        isVisible={openFilter === 'direction'}
        title={t('archive.direction.title')}
        onClose={closeSheet}
      >
        <Card role="radiogroup" aria-label={t('archive.direction.title')}>
          {DIRECTION_CHOICES.map((choice) => (
            <ChoiceRow
              key={choice.icon}
              icon={choice.icon}
              title={t(`archive.direction.${choice.direction ?? 'any'}`)}
              isChecked={choice.direction === direction}
              onPress={() => applyFilters({ direction: choice.direction })}
            />
          ))}
        </Card>
      </Sheet>
      <Sheet
        isVisible={openFilter === 'dates'}
        title={t('archive.dates.title')}
        onClose={closeSheet}
      >
        <DateRangeForm
          initialRange={filters}
          onSubmit={({ fromTime, toTime }) => applyFilters({ fromTime, toTime })}
        />
      </Sheet>
      <Sheet
        isVisible={openFilter === 'status'}
        title={t('archive.status.title')}
        onClose={closeSheet}
        footer={<Button size="large" label={t('common.done')} onPress={closeSheet} />}
      >
        <View style={styles.chips}>
          {normalizeFilters({ direction }).statuses.map((status) => (
            <Chip
              key={status}
              role="checkbox"
              label={t(`common.status.${status}`)}
              isChecked={statuses.includes(status)}
              onPress={() => toggleStatus(status)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN_STYLE, paddingTop: SPACE.xs, paddingBottom: SPACE.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
});
