import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/services/notifications/notifications';

const IOS_PENDING_REQUEST_LIMIT = 64;

/** The system's side. Tests read it and may change it, as the user or the system would. */
type NotificationSystem = {
  permission: NotificationPermission;
  /** How the user answers the next permission prompt. */
  promptAnswer: 'allow' | 'deny';
  promptCount: number;
  channelName: string | null;
  scheduled: Map<string, LocalNotification>;
  delivered: LocalNotification[];
};

export type FakeNotifications = Notifications & {
  system: NotificationSystem;
  /** Delivers every notification that is due at `now`. */
  deliverDue: (now: Date) => void;
  /** Taps a notification. With no subscriber the tap is kept for the first one, as on cold start. */
  tapNotification: (id: string) => void;
};

export function createFakeNotifications(): FakeNotifications {
  const system: NotificationSystem = {
    permission: { granted: false, canAskAgain: true },
    promptAnswer: 'allow',
    promptCount: 0,
    channelName: null,
    scheduled: new Map(),
    delivered: [],
  };
  let tapListener: ((id: string) => void) | null = null;
  let launchTapId: string | null = null;

  return {
    system,
    getPermission: async () => system.permission,
    requestPermission: async () => {
      if (system.permission.granted || !system.permission.canAskAgain) return system.permission;
      system.promptCount += 1;
      const granted = system.promptAnswer === 'allow';
      system.permission = { granted, canAskAgain: granted };
      return system.permission;
    },
    setChannelName: async (name) => {
      system.channelName = name;
    },
    listScheduledIds: async () => [...system.scheduled.keys()],
    schedule: async (notification) => {
      const { scheduled } = system;
      const isDropped =
        scheduled.size >= IOS_PENDING_REQUEST_LIMIT && !scheduled.has(notification.id);
      if (!isDropped) scheduled.set(notification.id, notification);
    },
    cancel: async (id) => {
      system.scheduled.delete(id);
    },
    cancelAll: async () => {
      system.scheduled.clear();
      system.delivered = [];
    },
    subscribeToTaps: (listener) => {
      tapListener = listener;
      if (launchTapId !== null) listener(launchTapId);
      launchTapId = null;
      return () => {
        tapListener = null;
      };
    },
    deliverDue: (now) => {
      for (const notification of system.scheduled.values()) {
        if (notification.fireTime > now) continue;
        system.scheduled.delete(notification.id);
        system.delivered.push(notification);
      }
    },
    tapNotification: (id) => {
      if (tapListener) tapListener(id);
      else launchTapId = id;
    },
  };
}
