import '@expo/metro-runtime';

import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { registerHoopoeApp } from '@/components/shell/hoopoe-app';
import { readAppSettings } from '@/services/app-settings';
import { authPersistence } from '@/services/auth/auth-persistence';

const settings = readAppSettings();
const firebaseApp = initializeApp({
  apiKey: settings.firebaseApiKey,
  projectId: settings.firebaseProjectId,
});

registerHoopoeApp(
  {
    auth: initializeAuth(firebaseApp, { persistence: authPersistence }),
    loadFirestore: async () => (await import('firebase/firestore')).getFirestore(firebaseApp),
    apiUrl: settings.apiUrl,
    googleSignIn: {
      clientId: settings.googleClientId,
      discovery: {
        authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
        tokenEndpoint: 'https://oauth2.googleapis.com/token',
      },
    },
  },
  require.context('./app'),
);
