import { Platform } from 'react-native';

export interface AppSettings {
  firebaseApiKey: string;
  firebaseProjectId: string;
  apiUrl: string;
  googleClientId: string;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Missing setting ${name}. See .env.example.`);
  return value;
}

// Expo inlines a variable only where it is written out as `process.env.NAME`.
function readGoogleClientId(): string {
  switch (Platform.OS) {
    case 'ios':
      return requireSetting(
        'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      );
    case 'android':
      return requireSetting(
        'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      );
    default:
      return requireSetting(
        'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      );
  }
}

/** Throws an error that names the first missing variable. */
export function readAppSettings(): AppSettings {
  return {
    firebaseApiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    firebaseProjectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    apiUrl: requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    googleClientId: readGoogleClientId(),
  };
}
