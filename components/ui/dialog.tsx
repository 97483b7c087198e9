import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useDialogStore } from '@/hooks/use-dialog-store';

import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

/** Shows the question asked through `requestConfirmation`. */
export function Dialog(): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { dialog, closeDialog } = useDialogStore();
  if (!dialog) return null;

  return (
    <Overlay isVisible label={dialog.title} placement="center" onClose={() => closeDialog(false)}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="title">
          {dialog.title}
        </Text>
        <Text color="secondInk">{dialog.message}</Text>
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            label={dialog.cancelLabel ?? t('common.cancel')}
            onPress={() => closeDialog(false)}
            style={styles.button}
          />
          <Button
            variant={dialog.isDestructive ? 'destructive' : 'filled'}
            label={dialog.confirmLabel}
            onPress={() => closeDialog(true)}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    panel: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 400,
      borderRadius: RADIUS.overlay,
      backgroundColor: colors.paper,
    },
    content: { gap: SPACE.sm, padding: SPACE.xl },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.sm },
    button: { flexGrow: 1 },
  }),
);
