import type { PushChannel, PushMessage } from '@/services/push-channel';

/** The system's notifications, raised by the app itself. */
export interface LocalNotifier extends Pick<PushChannel, 'onOpen'> {
  requestPermission(): Promise<boolean>;
  showNotification(text: { title: string; body: string }, message: PushMessage): Promise<void>;
}
