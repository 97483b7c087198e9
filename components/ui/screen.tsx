import { type PropsWithChildren, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE, SPACE } from '@/constants/layout';
import { ColorSchemeContext, createThemedStyles } from '@/contexts/color-scheme-context';
import { SafeEdgesContext } from '@/contexts/safe-edges-context';

import { DocumentTitle } from './document-title';
import { Header, type HeaderProps } from './header';

interface ScreenProps extends PropsWithChildren, HeaderProps {
  /** `scroll` pads and centres its content. `fill` leaves the area to a list or canvas. */
  layout?: 'scroll' | 'fill';
  /** Stays under the header. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A pane that takes the width beside the content and footer. For wide layouts only. */
  aside?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
}

/** The frame of a screen: safe area, header, page title and keyboard avoidance. */
export function Screen({
  layout = 'scroll',
  banner,
  footer,
  aside,
  scrollViewRef,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isDark = use(ColorSchemeContext) === 'dark';
  return (
    <SafeAreaView edges={use(SafeEdgesContext)} style={styles.screen}>
      <DocumentTitle title={headerProps.title} />
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header {...headerProps} />
        {banner}
        <View style={styles.panes}>
          <View style={aside ? styles.narrowPane : styles.fill}>
            {layout === 'scroll' ? (
              <ScrollView
                ref={scrollViewRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.column, styles.content]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {!!footer && (
              <View style={styles.footerBar}>
                <View style={[styles.column, styles.footer]}>{footer}</View>
              </View>
            )}
          </View>
          {!!aside && <View style={styles.fill}>{aside}</View>}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.paper },
    fill: { flex: 1 },
    panes: { flex: 1, flexDirection: 'row' },
    narrowPane: { width: 460, borderEndWidth: 1, borderEndColor: colors.divider },
    column: CONTENT_COLUMN_STYLE,
    content: { flexGrow: 1, gap: SPACE.xl, paddingTop: SPACE.lg, paddingBottom: SPACE.xxl },
    footerBar: { borderTopWidth: 1, borderTopColor: colors.divider },
    footer: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  }),
);
