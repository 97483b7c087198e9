import { readAppSettings } from './app-settings';

test('a missing setting is named', () => {
  expect(readAppSettings).toThrow('Missing setting EXPO_PUBLIC_FIREBASE_API_KEY');
});
