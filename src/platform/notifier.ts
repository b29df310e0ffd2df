import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from '../core/notifications/notifier';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

export function createPhoneNotifier(): Notifier {
  return {
    async requestPermission() {
      // Android 13 shows the prompt only for an app that has a channel.
      await createChannel();
      const { granted } = await requestPermissionsAsync({
        ios: { allowAlert: true, allowBadge: false, allowSound: false },
      });
      return granted;
    },
    async scheduleNotification({ id, title, body, deliverAtMs }) {
      if (!(await getPermissionsAsync()).granted) return;
      await createChannel();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: deliverAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: (id) => cancelScheduledNotificationAsync(id),
  };
}
