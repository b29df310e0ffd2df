/** Local notifications. Their text never names a place. */
export interface Notifier {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
}
