import type { DiscoveryDocument } from 'expo-auth-session';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

import type { CrashReporter } from './crash-reporter';
import type { PushChannel } from './push-channel';

export interface GoogleSignInConfig {
  clientId: string;
  discovery: DiscoveryDocument;
}

/** The dependencies that an entry point hands to the app. */
export interface AppServices {
  auth: Auth;
  /** Asynchronous so that the Firestore SDK stays out of the first screen's JavaScript. */
  loadFirestore(): Promise<Firestore>;
  /** URL of the `api` function. */
  apiUrl: string;
  googleSignIn: GoogleSignInConfig;
  pushChannel?: PushChannel;
  crashReporter?: CrashReporter;
}
