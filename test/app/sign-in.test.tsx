import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { signInWithCredential } from 'firebase/auth';

import { ApiError } from '@/domain/api/errors';

import { createFakeAuth, createFakeServices } from './support/fake-services';
import { renderApp } from './support/render-app';

jest.mock('expo-web-browser');
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  signInWithCredential: jest.fn(),
}));

async function pressContinueWithGoogle() {
  renderApp('/', { services: createFakeServices({ auth: createFakeAuth(null) }) });
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google', busy: false }));
}

test('a phone exchanges the authorization code with PKCE and signs in with the ID token', async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({
    type: 'success',
    url: `app.hoopoe.fax:/oauthredirect?code=abc&state=${new URL(url).searchParams.get('state')}`,
  }));
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'google-id-token' } as never);

  await pressContinueWithGoogle();

  await waitFor(() => expect(signInWithCredential).toHaveBeenCalled());
  expect(jest.mocked(exchangeCodeAsync).mock.calls[0][0]).toMatchObject({
    code: 'abc',
    extraParams: { code_verifier: expect.stringMatching(/^\w{43,128}$/) },
  });
  expect(jest.mocked(signInWithCredential).mock.calls[0][1]).toMatchObject({
    idToken: 'google-id-token',
  });
});

test('a failed sign-in shows the retry banner', async () => {
  jest.mocked(openAuthSessionAsync).mockRejectedValue(new Error('No browser'));
  await pressContinueWithGoogle();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a 401 that a token refresh does not fix returns to Sign-in', async () => {
  const createAccount = () => Promise.reject(new ApiError('unauthenticated', 'Expired'));
  renderApp('/', { api: { createAccount } });
  expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen();
});

test('a signed-in user sees the four tabs', async () => {
  renderApp('/');
  expect(await screen.findAllByRole('tab')).toHaveLength(4);
});
