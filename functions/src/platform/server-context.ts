import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Carrier } from '../carrier/carrier';
import type { Renderer } from '../rendering/renderer';
import type { FileStore } from './file-store';
import type { ServerSettings } from './settings';
import type { WakeUpQueue } from './wake-up-queue';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export type LogFields = Record<string, string | number | boolean | null | undefined>;

/** Structured logging. Fields never hold page content or a whole phone number. */
export interface Logger {
  info(message: string, fields?: LogFields): void;
  warn(message: string, fields?: LogFields): void;
  error(message: string, fields?: LogFields): void;
}

/** The dependencies that an entry point hands to the server. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  fileStore: FileStore;
  wakeUpQueue: WakeUpQueue;
  carrier: Carrier;
  renderer: Renderer;
  clock: Clock;
  logger: Logger;
  settings: ServerSettings;
}
