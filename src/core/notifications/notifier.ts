export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  deliverAtMs: number;
}

/** Local notifications. Their text never names a place. */
export interface Notifier {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /**
   * The OS delivers it even if the app is not running. It replaces a scheduled notification with
   * the same `id`. Without permission, nothing is scheduled.
   */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** An unknown `id` is not an error. */
  cancelNotification(id: string): Promise<void>;
}
