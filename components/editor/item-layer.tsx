import type { ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, Text, View, useWindowDimensions } from 'react-native';

import { SignatureImage } from '@/components/signatures/signature-image';
import { FAX_INK_COLOR } from '@/constants/colors';
import { FONT_FAMILY_BY_LANGUAGE, MIN_PERSIAN_LINE_HEIGHT_RATIO } from '@/constants/typography';
import type { EditItem } from '@/domain/draft/draft';
import { type Size, rotateSize } from '@/domain/editor/geometry';
import {
  MAX_ITEM_EXTENT,
  PAGE_WIDTH_PT,
  getItemSize,
  getQuarterTurns,
  getTextDirection,
} from '@/domain/editor/items';
import { FAX_PAGE_ASPECT_RATIO, FAX_PAGE_WIDTH } from '@/domain/fax-page';

const LATIN_LINE_HEIGHT_RATIO = 1.3;
/** A thinner line would break up when the page is reduced to black and white. */
const MIN_STROKE_FAX_PIXELS = 2;
const ARABIC_SCRIPT_PATTERN = /\p{Script=Arabic}/u;
/** Letters and marks, but no digits, punctuation or zero-width non-joiners. */
const ARABIC_WORD_PATTERN = /([\u0621-\u065f\u066e-\u06d3]+)/;

/**
 * The size in layout units of a page with one device pixel for each column of the fax. Its pixels
 * are square: the server scales the rows to 196 dpi.
 */
export function useLayerSize(): Size {
  const width = FAX_PAGE_WIDTH / useWindowDimensions().scale;
  return { width, height: width / FAX_PAGE_ASPECT_RATIO };
}

interface ItemTextProps {
  text: string;
  /** In layout units. */
  fontSize: number;
  onLayout(event: LayoutChangeEvent): void;
}

function ItemText({ text, fontSize, onLayout }: ItemTextProps): ReactNode {
  const isPersian = ARABIC_SCRIPT_PATTERN.test(text);
  const direction = getTextDirection(text);
  return (
    <Text
      allowFontScaling={false}
      onLayout={onLayout}
      style={{
        maxWidth: '100%',
        color: FAX_INK_COLOR,
        fontFamily: FONT_FAMILY_BY_LANGUAGE[isPersian ? 'fa' : 'en'].regular,
        fontSize,
        lineHeight:
          fontSize * (isPersian ? MIN_PERSIAN_LINE_HEIGHT_RATIO : LATIN_LINE_HEIGHT_RATIO),
        writingDirection: direction,
        textAlign: direction === 'rtl' ? 'right' : 'left',
      }}
    >
      {/* The web's capture keeps Persian letters joined only in a text node of their own. */}
      {text.split(ARABIC_WORD_PATTERN)}
    </Text>
  );
}

interface ItemLayerProps {
  items: EditItem[];
  onMeasureText?(measurement: Pick<EditItem, 'id' | 'w' | 'h'>): void;
}

interface TurnedItemProps extends Pick<ItemLayerProps, 'onMeasureText'> {
  item: EditItem;
}

/** Lays the item out upright on its own turned copy of the page, and turns that copy back. */
function TurnedItem({ item, onMeasureText }: TurnedItemProps): ReactNode {
  const layerSize = useLayerSize();
  const quarterTurns = getQuarterTurns(item, 0);
  const { width, height } = rotateSize(layerSize, quarterTurns);
  const turnedPage = {
    left: (layerSize.width - width) / 2,
    top: (layerSize.height - height) / 2,
    width,
    height,
    transform: [{ rotate: `${quarterTurns * 90}deg` }],
  };
  return (
    <View style={[styles.turnedPage, turnedPage]}>
      <View
        style={[
          styles.item,
          { left: item.x * width, top: item.y * height, width: MAX_ITEM_EXTENT * width },
        ]}
      >
        {item.drawing ? (
          <SignatureImage
            drawing={item.drawing}
            width={item.w * width}
            height={item.h * height}
            minStrokeWidth={(MIN_STROKE_FAX_PIXELS / FAX_PAGE_WIDTH) * layerSize.width}
          />
        ) : (
          <ItemText
            text={item.text ?? ''}
            fontSize={(getItemSize(item) / PAGE_WIDTH_PT) * layerSize.width}
            onLayout={({ nativeEvent: { layout } }) =>
              onMeasureText?.({ id: item.id, w: layout.width / width, h: layout.height / height })
            }
          />
        )}
      </View>
    </View>
  );
}

/**
 * Draws the items at fax size inside a left-to-right parent. The editor scales this layer to the
 * screen and Save captures it, so both have the same line breaks and positions.
 */
export function ItemLayer({ items, onMeasureText }: ItemLayerProps): ReactNode {
  const layerSize = useLayerSize();
  return (
    <View aria-hidden style={layerSize}>
      {items.map((item) => (
        <TurnedItem key={item.id} item={item} onMeasureText={onMeasureText} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  turnedPage: { position: 'absolute' },
  // Every item has the same width to wrap in, so moving a text never changes its line breaks.
  item: { position: 'absolute', alignItems: 'flex-start' },
});
