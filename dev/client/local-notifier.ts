import * as Notifications from 'expo-notifications';

import type { PushMessage } from '@/services/push-channel';

import type { LocalNotifier } from './local-notifier.types';

const ANDROID_CHANNEL_ID = 'faxes';

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const localNotifier: LocalNotifier = {
  async requestPermission() {
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Faxes',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async showNotification(text, message) {
    await Notifications.scheduleNotificationAsync({
      content: { ...text, data: { message } },
      trigger: { channelId: ANDROID_CHANNEL_ID },
    });
  },
  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const message = response?.notification.request.content.data?.message;
      if (!message) return;
      Notifications.clearLastNotificationResponse();
      listener(message as PushMessage);
    }
    // Covers a tap that launched the app, or that came while it was signed out.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
