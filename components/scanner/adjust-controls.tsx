import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { type PhotoAdjustment, photoAdjustmentSchema } from '@/domain/models/page-source';

const DARKNESS_STEPS = [-1, -0.5, 0, 0.5, 1];
const DARKNESS_NAMES = ['lightest', 'lighter', 'normal', 'darker', 'darkest'] as const;

interface AdjustControlsProps {
  adjustment: PhotoAdjustment;
  onFilterChange(change: Partial<Pick<PhotoAdjustment, 'filter' | 'darkness'>>): void;
  onToggleWholePhoto(): void;
}

export function AdjustControls({
  adjustment,
  onFilterChange,
  onToggleWholePhoto,
}: AdjustControlsProps): ReactNode {
  const { t } = useLocale();
  const darknessName =
    DARKNESS_NAMES[DARKNESS_STEPS.findIndex((step) => step >= adjustment.darkness)];
  return (
    <View>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t('scanner.filter')} style={styles.filters}>
          {photoAdjustmentSchema.shape.filter.options.map((filter) => (
            <Chip
              key={filter}
              role="radio"
              label={t(`scanner.filters.${filter}`)}
              isChecked={filter === adjustment.filter}
              onPress={() => onFilterChange({ filter })}
            />
          ))}
        </View>
        <Chip
          role="checkbox"
          icon="crop-free"
          label={t('scanner.wholePhoto')}
          isChecked={adjustment.corners === null}
          onPress={onToggleWholePhoto}
        />
      </View>
      <View style={[styles.row, styles.darkness]}>
        <Text variant="label">{t('scanner.darkness')}</Text>
        <Stepper
          label={t('scanner.darkness')}
          value={adjustment.darkness}
          valueLabel={t(`scanner.darknessLevels.${darknessName}`)}
          steps={DARKNESS_STEPS}
          onValueChange={(darkness) => onFilterChange({ darkness })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
  filters: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACE.xs },
  darkness: { marginTop: SPACE.xxs },
});
