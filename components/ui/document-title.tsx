import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useIsFocused } from 'expo-router';

import { useLocale } from '@/contexts/locale-context';

interface DocumentTitleProps {
  title: string;
}

/** Sets the browser tab's title while the screen is focused. React moves it into the head. */
export function DocumentTitle({ title }: DocumentTitleProps): ReactNode {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  if (Platform.OS !== 'web' || !isFocused) return null;
  return <title>{`${title} – ${t('common.appName')}`}</title>;
}
