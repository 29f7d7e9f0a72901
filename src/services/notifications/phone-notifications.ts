import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from './notifications';

const CHANNEL_ID = 'reminders';

export function createPhoneNotifications(): Notifications {
  let handledTapKey: string | null = null;

  // Without a handler, a notification that fires in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: () => ExpoNotifications.getPermissionsAsync(),
    requestPermission: () => ExpoNotifications.requestPermissionsAsync(),

    setChannelName: async (name) => {
      if (Platform.OS !== 'android') return;
      const importance = ExpoNotifications.AndroidImportance.DEFAULT;
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    },

    listScheduledIds: async () => {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    schedule: async ({ id, title, body, fireTime }) => {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: fireTime,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

    cancelAll: async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps: (listener) => {
      function handleTap({ notification }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        // The tap that launched the app can arrive both as the last response and as an event.
        const tapKey = `${notification.request.identifier} ${notification.date}`;
        if (tapKey === handledTapKey) return;
        handledTapKey = tapKey;
        listener(notification.request.identifier);
      }

      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleTap);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
