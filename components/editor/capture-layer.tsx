import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/components/ui/direction-view';
import type { EditItem } from '@/domain/draft/draft';

import { ItemLayer, useLayerSize } from './item-layer';

interface CaptureLayerProps {
  items: EditItem[];
  ref: Ref<View>;
}

/** An invisible, unscaled copy of the items. A capture ignores its parent's opacity and clipping. */
export function CaptureLayer({ items, ref }: CaptureLayerProps): ReactNode {
  const layerSize = useLayerSize();
  return (
    <DirectionView direction="ltr" style={styles.hidden}>
      <View ref={ref} testID="capture-layer" collapsable={false} style={[styles.layer, layerSize]}>
        <ItemLayer items={items} />
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  hidden: { ...StyleSheet.absoluteFill, overflow: 'hidden', opacity: 0, pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
