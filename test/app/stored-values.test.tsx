import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import storedValues from '@/test/fixtures/device-v1/values.json';
import { i18n } from '@/utils/i18n';

import type { FakeApiHandlers } from './support/fake-api';
import { createFakeAuth, createFakeServices } from './support/fake-services';
import { renderApp } from './support/render-app';

function createPendingPromise() {
  return new Promise<never>(() => {});
}

/** Neither Firebase Auth nor the API answers, so every value on screen comes from the fixture. */
async function launchFromFixture(url: string, api: FakeApiHandlers = {}) {
  await AsyncStorage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const auth = createFakeAuth('account-1');
  auth.onAuthStateChanged = () => () => undefined;
  renderApp(url, {
    services: createFakeServices({ auth }),
    api: {
      createAccount: createPendingPromise,
      getDefaults: createPendingPromise,
      listFaxes: createPendingPromise,
      listSignatures: createPendingPromise,
      ...api,
    },
  });
}

describe('format version 1', () => {
  test.each([
    ['active-account-id and account', '/settings', 'Stored User'],
    ['appearance', '/settings', 'Dark'],
    ['send-defaults', '/settings', 'Germany'],
    ['preferences', '/settings', i18n.t('settings.notifications.off')],
    ['signatures', '/settings', 'Signature 1'],
    ['recent-recipients', '/compose', /\+98\s21\s8877\s6655/],
  ])('of %s is shown on %s', async (_keys, url, expectedText) => {
    await launchFromFixture(url);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('of push-token is unregistered at sign-out', async () => {
    const unregisterDeviceToken = jest.fn(() => ({}));
    await launchFromFixture('/settings', { unregisterDeviceToken });
    fireEvent.press(await screen.findByText('Sign out'));
    fireEvent.press(await screen.findByLabelText('Sign out'));
    await screen.findByText('Continue with Google');
    expect(unregisterDeviceToken).toHaveBeenCalledWith({ pushToken: 'stored-push-token' });
  });
});
