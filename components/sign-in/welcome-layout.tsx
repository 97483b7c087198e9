import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SafeAreaView } from 'react-native-safe-area-context';

import { DocumentTitle } from '@/components/ui/document-title';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';

import { HoopoeMark } from './hoopoe-mark';

/** The app's name and mark, with `children` as the controls below. */
export function WelcomeLayout({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <SafeAreaView style={styles.screen}>
      <DocumentTitle title={t('signIn.title')} />
      <View style={[styles.blob, styles.mossBlob]} />
      <View style={[styles.blob, styles.clayBlob]} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.ring}>
            <HoopoeMark size={144} />
          </View>
          <Text
            role="heading"
            aria-level={1}
            variant="display"
            isCentered
            maxFontSizeMultiplier={1.2}
          >
            {t('common.appName')}
          </Text>
          <Text variant="title" color="moss" isCentered>
            {t('signIn.tagline')}
          </Text>
          <Text color="secondInk" isCentered style={styles.description}>
            {t('signIn.description')}
          </Text>
        </View>
        <View style={styles.controls}>{children}</View>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.paper },
    blob: { position: 'absolute', borderRadius: RADIUS.pill },
    mossBlob: {
      top: -120,
      end: -110,
      width: '34%',
      minWidth: 310,
      aspectRatio: 1,
      backgroundColor: colors.mossTint,
    },
    clayBlob: {
      top: '52%',
      start: -140,
      width: '26%',
      minWidth: 240,
      aspectRatio: 1,
      backgroundColor: colors.clayTint,
    },
    content: {
      flexGrow: 1,
      width: '100%',
      maxWidth: 420,
      alignSelf: 'center',
      justifyContent: 'center',
      gap: SPACE.xl,
      paddingVertical: SPACE.xxxl,
      paddingHorizontal: SPACE.xl,
    },
    introduction: { flexGrow: 1, maxHeight: 640, alignItems: 'center', justifyContent: 'center' },
    ring: {
      marginBottom: SPACE.lg,
      padding: SPACE.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.divider,
    },
    description: { marginTop: SPACE.md },
    controls: { gap: SPACE.md },
  }),
);
