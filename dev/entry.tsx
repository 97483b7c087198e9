import '@expo/metro-runtime';

import { Platform } from 'react-native';

import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';

import { registerHoopoeApp } from '@/components/shell/hoopoe-app';
import { authPersistence } from '@/services/auth/auth-persistence';

import { PROJECT_ID, getFunctionUrl, getServicePort, getServiceUrl } from './addresses';
import { fileCrashReporter } from './client/file-crash-reporter';
import { createPollingPushChannel } from './client/polling-push-channel';

const appAddress = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${appAddress}`);
const basePort = Number(port);
const apiUrl = getFunctionUrl(basePort, 'api', hostname);
const standInsUrl = getServiceUrl(basePort, 'standIns', hostname);

const firebaseApp = initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID });
const auth = initializeAuth(firebaseApp, { persistence: authPersistence });
connectAuthEmulator(auth, getServiceUrl(basePort, 'auth', hostname), { disableWarnings: true });

registerHoopoeApp(
  {
    auth,
    async loadFirestore() {
      const { initializeFirestore } = await import('firebase/firestore');
      const host = `${hostname}:${getServicePort(basePort, 'firestore')}`;
      return initializeFirestore(firebaseApp, { host, ssl: false });
    },
    apiUrl,
    pushChannel: createPollingPushChannel(apiUrl, auth),
    crashReporter: fileCrashReporter,
    googleSignIn: {
      clientId: 'hoopoe-dev',
      discovery: {
        authorizationEndpoint: `${standInsUrl}/oauth/authorize`,
        tokenEndpoint: `${standInsUrl}/oauth/token`,
      },
    },
  },
  require.context('../app'),
);
