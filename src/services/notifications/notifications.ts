export type NotificationPermission = { granted: boolean; canAskAgain: boolean };

export type LocalNotification = { id: string; title: string; body: string; fireTime: Date };

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt. Call `setChannelName` first: Android prompts only with a channel. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Creates or renames the Android channel. Does nothing on iOS. */
  setChannelName: (name: string) => Promise<void>;
  /** On Android this includes alarms that a force-stop has removed. */
  listScheduledIds: () => Promise<string[]>;
  /** Replaces any scheduled notification with the same id. */
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Cancels every scheduled notification and dismisses the delivered ones. */
  cancelAll: () => Promise<void>;
  /**
   * Calls `listener` once per tapped notification, including a tap that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps: (listener: (id: string) => void) => () => void;
};
