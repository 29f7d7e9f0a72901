import { Platform } from 'react-native';

import { createPhoneNotifications } from './phone-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');

beforeEach(() => jest.resetAllMocks());

test('shows a notification that fires in the foreground', async () => {
  createPhoneNotifications();
  const behavior = await library.setNotificationHandler.mock.calls[0][0].handleNotification();
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('reads the permission without a prompt', async () => {
  library.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  expect(await createPhoneNotifications().getPermission()).toMatchObject({
    granted: false,
    canAskAgain: true,
  });
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the answer to the prompt', async () => {
  library.requestPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  expect(await createPhoneNotifications().requestPermission()).toMatchObject({ granted: true });
});

test('creates the channel on Android only', async () => {
  await createPhoneNotifications().setChannelName('Erinnerungen');
  const expectedCalls =
    Platform.OS === 'android' ? [['reminders', { name: 'Erinnerungen', importance: 5 }]] : [];
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test('schedules with a date trigger on the channel, under the given id', async () => {
  const fireTime = new Date(2027, 2, 16, 9);
  await createPhoneNotifications().schedule({
    id: 'kit-check',
    title: 'Title',
    body: 'Body',
    fireTime,
  });
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'kit-check',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: fireTime, channelId: 'reminders' },
  });
});

test('lists the scheduled ids', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'kit-check' }]);
  expect(await createPhoneNotifications().listScheduledIds()).toEqual(['kit-check']);
});

test('cancels by id', async () => {
  await createPhoneNotifications().cancel('kit-check');
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('kit-check');
});

test('cancelAll also dismisses delivered notifications', async () => {
  await createPhoneNotifications().cancelAll();
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

describe('taps', () => {
  const createResponse = (date: number) => ({
    notification: { date, request: { identifier: 'kit-check' } },
  });
  const emitTap = (date: number) =>
    library.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse(date));

  test('reports and clears the tap that launched the app', () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(createResponse(1));
    createPhoneNotifications().subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledWith('kit-check');
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports a launch tap once when it also arrives as an event', () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(createResponse(1));
    createPhoneNotifications().subscribeToTaps(listener);
    emitTap(1);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a later notification with the same id', () => {
    const listener = jest.fn();
    createPhoneNotifications().subscribeToTaps(listener);
    emitTap(1);
    emitTap(2);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('unsubscribing removes the listener', () => {
    const remove = jest.fn();
    library.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    createPhoneNotifications().subscribeToTaps(jest.fn())();
    expect(remove).toHaveBeenCalled();
  });
});
