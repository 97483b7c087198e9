import { getFaxEventPath } from '@/services/navigation';
import type { PushListener } from '@/services/push-channel';

import type { LocalNotifier } from './local-notifier.types';

const openListeners = new Set<PushListener>();

export const localNotifier: LocalNotifier = {
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  async showNotification({ title, body }, message) {
    // The tag merges the notifications that several open tabs raise for one event.
    const notification = new Notification(title, {
      body,
      tag: `${message.faxId}/${message.event}`,
    });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      // Nothing listens while signed out, so the link leads through Sign-in.
      if (openListeners.size === 0) location.assign(getFaxEventPath(message));
      openListeners.forEach((listener) => listener(message));
    });
  },
  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};
