import { Platform } from 'react-native';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as jobPages from '@/components/job/job-pages';
import { phonebook } from '@/services/contacts/phonebook';
import type { PushChannel, PushMessage } from '@/services/push-channel';
import { createAccountValueStore } from '@/services/storage/key-registry';
import storedSignatures from '@/test/fixtures/device-v1/pending-signatures.json';

import { createFax, createSentEntry } from './support/archive-fixtures';
import { createFakeAuth, createFakeServices } from './support/fake-services';
import { renderApp } from './support/render-app';

jest.mock('@/services/notifications/preferences', () => ({
  ...jest.requireActual('@/services/notifications/preferences'),
  fetchPreferences: async () => ({ notificationsEnabled: true }),
}));

/** `launchMessage` is the notification whose tap launched the app. */
function createPushChannel(launchMessage?: PushMessage): PushChannel {
  return {
    register: async () => 'push-token',
    onMessage: () => () => {},
    onOpen(listener) {
      if (launchMessage) listener(launchMessage);
      return () => {};
    },
  };
}

async function confirmSignOut() {
  fireEvent.press(await screen.findByText('Sign out'));
  fireEvent.press(await screen.findByLabelText('Sign out'));
  await screen.findByText('Continue with Google');
}

describe('notifications', () => {
  test('the push token goes to registerDeviceToken', async () => {
    const registerDeviceToken = jest.fn(() => ({}));
    renderApp('/', {
      api: { registerDeviceToken },
      services: createFakeServices({ pushChannel: createPushChannel() }),
    });
    await waitFor(() =>
      expect(registerDeviceToken).toHaveBeenCalledWith({
        pushToken: 'push-token',
        platform: Platform.OS,
      }),
    );
  });

  test.each([
    ['received', 'owner', '/fax/abc'],
    ['failed', 'owner', '/job/abc'],
    ['received', 'another-account', '/'],
  ] as const)(
    'a cold start from a %s notification for %s opens %s',
    async (event, accountId, expectedPath) => {
      const registerDeviceToken = jest.fn(() => ({}));
      const pushChannel = createPushChannel({ event, accountId, faxId: 'abc' });
      const app = renderApp('/', {
        api: { registerDeviceToken },
        services: createFakeServices({ auth: createFakeAuth('owner'), pushChannel }),
      });
      await waitFor(() => expect(registerDeviceToken).toHaveBeenCalled());
      await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
    },
  );

  test('a failure that was not seen yet is announced at launch', async () => {
    const entry = createSentEntry('job', {
      status: 'failed',
      deliveredCount: 0,
      lastError: 'busy',
      read: false,
    });
    renderApp('/', {
      api: { listFaxes: () => ({ entries: [entry], nextCursor: null, readTimeMicros: 1 }) },
    });
    expect(await screen.findByText('Your fax didn’t go through')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('wipes the account’s local data', async () => {
    renderApp('/settings');
    await confirmSignOut();
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('accounts/'))).toEqual(
      [],
    );
  });

  test('unregisters the device', async () => {
    const api = {
      registerDeviceToken: jest.fn(() => ({})),
      unregisterDeviceToken: jest.fn(() => ({})),
    };
    renderApp('/settings', {
      api,
      services: createFakeServices({ pushChannel: createPushChannel() }),
    });
    await waitFor(() => expect(api.registerDeviceToken).toHaveBeenCalled());
    await confirmSignOut();
    expect(api.unregisterDeviceToken).toHaveBeenCalledWith({ pushToken: 'push-token' });
  });

  test.each([
    ['note', 'archive/edits/fax', { note: 'Signed copy' }],
    ['signature', 'pending-signatures', storedSignatures.value],
  ] as const)('warns about a %s that has not been uploaded', async (_kind, key, value) => {
    await createAccountValueStore('owner').writeValue(key, value);
    renderApp('/settings', { services: createFakeServices({ auth: createFakeAuth('owner') }) });
    fireEvent.press(await screen.findByText('Sign out'));
    expect(await screen.findByText(/haven’t reached your account yet/)).toBeOnTheScreen();
  });

  test('clears the contacts that were picked in a browser', async () => {
    phonebook.clearPickedContacts = jest.fn();
    renderApp('/settings');
    await confirmSignOut();
    expect(phonebook.clearPickedContacts).toHaveBeenCalled();
  });

  test('warns about an unsent draft', async () => {
    renderApp('/compose');
    fireEvent.changeText(await screen.findByLabelText('Fax number'), '02188776655');
    fireEvent.press(screen.getByLabelText('Close'));
    fireEvent.press(await screen.findByLabelText('Settings'));
    fireEvent.press(await screen.findByText('Sign out'));
    expect(await screen.findByText(/You have an unsent draft/)).toBeOnTheScreen();
  });
});

test('choosing Persian translates the screen without a restart', async () => {
  renderApp('/settings');
  fireEvent.press(await screen.findByText('Language'));
  await act(async () => fireEvent.press(screen.getByText('فارسی')));
  expect(screen.getByText('حذف حساب')).toBeOnTheScreen();
});

describe('a screen that throws', () => {
  const renderError = new Error('Simulated render failure');

  async function renderBrokenScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(jobPages, 'JobPages').mockImplementation(() => {
      throw renderError;
    });
    const crashReporter = { reportError: jest.fn() };
    const getFax = () => ({ fax: createFax(createSentEntry('job')) });
    renderApp('/job/job', { api: { getFax }, services: createFakeServices({ crashReporter }) });
    await screen.findByText('Your faxes and your draft are safe.');
    return crashReporter;
  }

  test('is reported', async () => {
    expect((await renderBrokenScreen()).reportError).toHaveBeenCalledWith(renderError);
  });

  test('offers a way back to the Inbox', async () => {
    await renderBrokenScreen();
    fireEvent.press(screen.getByText('Go to Inbox'));
    expect(await screen.findByText('No faxes received yet')).toBeOnTheScreen();
  });
});
