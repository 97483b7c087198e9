import * as SecureStore from 'expo-secure-store';
import {
  type Persistence,
  type ReactNativeAsyncStorage,
  getReactNativePersistence,
} from 'firebase/auth';

// The React Native build exports this function, but the package's default typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** SecureStore keys must match `[\w.-]+`, and Firebase's contain colons and brackets. */
function sanitizeKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

/** Keeps the session, with its refresh token, in the Keychain or the Android Keystore. */
export const authPersistence: Persistence = getReactNativePersistence({
  getItem: (key) => SecureStore.getItemAsync(sanitizeKey(key)),
  setItem: (key, value) => SecureStore.setItemAsync(sanitizeKey(key), value),
  removeItem: (key) => SecureStore.deleteItemAsync(sanitizeKey(key)),
});
