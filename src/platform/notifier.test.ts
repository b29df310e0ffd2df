import {
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { createPhoneNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifier = createPhoneNotifier();
const NOTIFICATION = {
  id: 'reminder',
  title: 'Title',
  body: 'Body',
  deliverAtMs: 1_800_000_000_000,
};

function createPermission(granted: boolean) {
  const status = granted ? 'granted' : 'denied';
  return {
    granted,
    status,
    canAskAgain: granted,
    expires: 'never',
  } as NotificationPermissionsStatus;
}

beforeEach(() => jest.resetAllMocks());

test.each([true, false])('a permission answer of %s is returned', async (isGranted) => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue(createPermission(isGranted));

  expect(await notifier.requestPermission()).toBe(isGranted);
});

test('on Android a channel exists before the permission prompt', async () => {
  let channelCount = -1;
  jest.mocked(requestPermissionsAsync).mockImplementation(async () => {
    channelCount = jest.mocked(setNotificationChannelAsync).mock.calls.length;
    return createPermission(true);
  });

  await notifier.requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a notification is scheduled by date under its identifier', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(createPermission(true));

  await notifier.scheduleNotification(NOTIFICATION);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'date', date: NOTIFICATION.deliverAtMs, channelId: 'reminders' },
  });
});

test('without permission nothing is scheduled', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(createPermission(false));

  await notifier.scheduleNotification(NOTIFICATION);

  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a notification is cancelled by its identifier', async () => {
  await notifier.cancelNotification('reminder');

  expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
});
