import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';

interface CardProps extends ViewProps {
  /** `rows` draws a divider between children; `padded` holds free content. */
  layout?: 'rows' | 'padded';
}

export function Card({ layout = 'rows', style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, layout === 'padded' && styles.padded, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {layout === 'rows' && index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    padded: { gap: SPACE.sm, padding: SPACE.md },
    divider: { height: 1, backgroundColor: colors.divider },
  }),
);
