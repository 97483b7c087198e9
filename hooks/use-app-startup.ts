import { useEffect } from 'react';
import { Platform } from 'react-native';

import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { FontDisplay, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { useServices } from '@/contexts/services-context';

import { useAppearanceStore } from './use-appearance-store';
import { useAuthStore } from './use-auth-store';

const TEXT_FONTS = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Vazirmatn_400Regular,
  Vazirmatn_600SemiBold,
};

const FONT_ASSETS = {
  ...MaterialIcons.font,
  // Without SWAP, a browser hides text for up to three seconds while its font downloads.
  ...Object.fromEntries(
    Object.entries(TEXT_FONTS).map(([family, uri]) => [family, { uri, display: FontDisplay.SWAP }]),
  ),
};

/** Loads what the first screen needs, hides the splash screen, and returns true when ready. */
export function useAppStartup(): boolean {
  const { auth } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isLoaded: isAppearanceLoaded, loadChoices } = useAppearanceStore();
  const { authState, observeAuth } = useAuthStore();

  useEffect(() => void loadChoices(), [loadChoices]);
  useEffect(() => observeAuth(auth), [observeAuth, auth]);

  // A browser redraws text when a font arrives. A phone does not, so it waits.
  const canDrawText = Platform.OS === 'web' || areFontsLoaded || fontError !== null;
  const isReady = canDrawText && isAppearanceLoaded && authState.status !== 'loading';
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
