import type { FaxEvent } from '@/domain/fax-events';

export interface PushMessage {
  event: FaxEvent;
  accountId: string;
  faxId: string;
}

export type PushListener = (message: PushMessage) => void;

/** Delivers notifications to this device. An entry point may hand one in. */
export interface PushChannel {
  /** Asks for permission and resolves to this device's push token. Rejects when it is denied. */
  register(): Promise<string>;
  /** Subscribes to messages that arrive while the app is open. Returns the unsubscribe function. */
  onMessage(listener: PushListener): () => void;
  /** Subscribes to notification taps, including the tap that launched the app. */
  onOpen(listener: PushListener): () => void;
}
