import { type PropsWithChildren, type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Appearance, Platform, StyleSheet } from 'react-native';

import { useLocales } from 'expo-localization';
import { DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { DirectionView } from '@/components/ui/direction-view';
import { type ColorScheme, PALETTES } from '@/constants/colors';
import { ColorSchemeContext } from '@/contexts/color-scheme-context';
import { LOCALES, LanguageContext } from '@/contexts/locale-context';
import { type Language, languageSchema } from '@/domain/models/primitives';
import { useAppearanceStore } from '@/hooks/use-appearance-store';
import { i18n } from '@/utils/i18n';

function useDeviceLanguage(): Language {
  const supportedLanguages = useLocales().flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  );
  return supportedLanguages[0] ?? 'en';
}

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** react-native-web's `useColorScheme` misses a change that coincides with a render. */
function useDeviceColorScheme(): ColorScheme {
  return useSyncExternalStore(subscribeToAppearance, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  );
}

/** Provides the language, layout direction and color scheme: the user's choice, or the device's. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const choices = useAppearanceStore((store) => store.choices);
  const deviceLanguage = useDeviceLanguage();
  const deviceColorScheme = useDeviceColorScheme();
  const language = choices.language === 'system' ? deviceLanguage : choices.language;
  const colorScheme = choices.colorScheme === 'system' ? deviceColorScheme : choices.colorScheme;
  const { direction } = LOCALES[language];
  const { paper } = PALETTES[colorScheme];

  // Code outside React, such as a PushChannel, translates with `i18n.t`.
  useEffect(() => void i18n.changeLanguage(language), [language]);

  // System-drawn parts, such as keyboards, pickers and scroll bars, follow the choice too.
  useEffect(() => {
    void setBackgroundColorAsync(paper);
    if (Platform.OS === 'web') {
      document.documentElement.lang = language;
      document.documentElement.style.colorScheme = colorScheme;
    } else {
      Appearance.setColorScheme(
        choices.colorScheme === 'system' ? 'unspecified' : choices.colorScheme,
      );
    }
  }, [choices.colorScheme, colorScheme, language, paper]);

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: paper, card: paper },
  };
  return (
    <LanguageContext value={language}>
      <ColorSchemeContext value={colorScheme}>
        <ThemeProvider value={navigationTheme}>
          <LocaleProvider direction={direction}>
            <DirectionView direction={direction} style={[styles.root, { backgroundColor: paper }]}>
              {children}
            </DirectionView>
          </LocaleProvider>
        </ThemeProvider>
      </ColorSchemeContext>
    </LanguageContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
