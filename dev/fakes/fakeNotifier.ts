import type { Notifier, ScheduledNotification } from '../../src/core/notifications/notifier';

export interface FakeNotifier extends Notifier {
  /** Sets the answer to the permission request, which is a grant by default. */
  setAllowed(isAllowed: boolean): void;
  getPermissionRequestCount(): number;
  listScheduledNotifications(): ScheduledNotification[];
}

export function createFakeNotifier(): FakeNotifier {
  const notificationsById = new Map<string, ScheduledNotification>();
  let isAllowed = true;
  let permissionRequestCount = 0;

  return {
    async requestPermission() {
      permissionRequestCount += 1;
      return isAllowed;
    },
    async scheduleNotification(notification) {
      if (isAllowed) notificationsById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      notificationsById.delete(id);
    },
    setAllowed(nextIsAllowed) {
      isAllowed = nextIsAllowed;
    },
    getPermissionRequestCount: () => permissionRequestCount,
    listScheduledNotifications: () => [...notificationsById.values()],
  };
}
