import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useLocale } from '@/contexts/locale-context';

import { requestConfirmation } from './use-dialog-store';

type Navigate = () => void;

/**
 * Asks before a screen with unsaved changes is left by a button, the system's back gesture or a
 * reload. Returns a function that runs `navigate` without asking, for use after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): (navigate: Navigate) => void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [allowedExit, setAllowedExit] = useState<{ navigate: Navigate } | null>(null);
  const isGuarded = hasUnsavedChanges && !allowedExit;

  usePreventRemove(isGuarded, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('editor.discard.title'),
      message: t('editor.discard.message'),
      confirmLabel: t('editor.discard.confirm'),
      cancelLabel: t('editor.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isGuarded) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };

    // The browser's Back bypasses `usePreventRemove`, so it is replaced by the router's.
    function redirectBrowserBack(event: NavigateEvent): void {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      navigation.goBack();
    }
    window.navigation?.addEventListener('navigate', redirectBrowserBack, options);
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    return () => controller.abort();
  }, [isGuarded, navigation]);

  // Navigation waits for the render that turns the guard off.
  useEffect(() => {
    allowedExit?.navigate();
  }, [allowedExit]);

  return (navigate) => setAllowedExit({ navigate });
}
