import type { ExpoConfig } from 'expo/config';

const appIdentifier = process.env.APP_IDENTIFIER || 'app.hoopoe.fax';
const LIGHT_PAPER = '#FDFCF8';
const DARK_PAPER = '#1B1C17';

const config: ExpoConfig = {
  name: 'Hoopoe',
  slug: 'hoopoe',
  description: 'Scan, sign, send, receive and keep faxes.',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  // Google redirects a phone's sign-in to the scheme that equals the app's identifier.
  scheme: ['hoopoe', appIdentifier],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appIdentifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appIdentifier,
    // Drafts and cached faxes are private, and the sign-in cannot be restored on another device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: LIGHT_PAPER },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: LIGHT_PAPER },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_PAPER,
        dark: { backgroundColor: DARK_PAPER },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Hoopoe uses the camera to scan the pages you want to fax.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Hoopoe reads your contacts so that you can pick recipients. They stay on this device.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'fa'] }],
    'expo-font',
    'expo-image',
    'expo-web-browser',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { appIdentifier },
};

export default config;
