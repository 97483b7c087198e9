import type { ExpoConfig } from 'expo/config';

const appIdentifier = process.env.APP_IDENTIFIER || 'app.hoopoe.fax';
const LIGHT_PAPER = '#FDFCF8';
const DARK_PAPER = '#1B1C17';

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: 'Hoopoe uses the camera to scan the pages you want to fax.',
  NSContactsUsageDescription:
    'Hoopoe reads your contacts so that you can pick recipients. They stay on this device.',
  // The share sheet offers "Save Image" for a TIFF, and iOS terminates an app that lacks this key.
  NSPhotoLibraryAddUsageDescription: 'Hoopoe adds a fax to your photos when you choose Save Image.',
};
const PERSIAN_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: 'هدهد از دوربین برای اسکن صفحه‌های فکس استفاده می‌کند.',
  NSContactsUsageDescription:
    'هدهد مخاطبان شما را می‌خواند تا بتوانید گیرنده را انتخاب کنید. مخاطبان روی همین دستگاه می‌مانند.',
  NSPhotoLibraryAddUsageDescription:
    'وقتی ذخیرهٔ تصویر را انتخاب کنید، هدهد فکس را به عکس‌هایتان اضافه می‌کند.',
};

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
  locales: { en: { ios: ENGLISH_PERMISSION_TEXTS }, fa: { ios: PERSIAN_PERMISSION_TEXTS } },
  ios: {
    bundleIdentifier: appIdentifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Config plugins write into this object, so it is a copy.
    infoPlist: { ...ENGLISH_PERMISSION_TEXTS },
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
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    'expo-contacts',
    ['expo-secure-store', { faceIDPermission: false }],
    // DirectionView mirrors the layout. React Native's own mirroring follows the device's language
    // instead, and would also swap the safe-area insets and reverse left-to-right lists' offsets.
    ['expo-localization', { supportedLocales: ['en', 'fa'], supportsRTL: false }],
    'expo-font',
    'expo-image',
    'expo-web-browser',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { appIdentifier },
};

export default config;
