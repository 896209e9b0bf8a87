import { freshStart, settle } from './freshStart.js';

jest.mock('expo-location');

const ALERT = { id: 'job-1', title: 'New job', body: 'Cooking', data: { jobId: '1' } };
const ONLINE = { reason: 'online', title: 'Online', body: 'Looking for jobs' };
const ON_JOB = { reason: 'job', title: 'On a job', body: 'Sharing your location' };
const SERVICE_TYPES = { location: 8, specialUse: 2 ** 30 };
const PRESS = 1;
const DISMISSED = 0;

const NATIVE_ANSWERS = {
  addListener: null,
  removeListeners: null,
  cancelAllNotifications: null,
  cancelAllNotificationsWithIds: null,
  createChannels: null,
  createTriggerNotification: null,
  displayNotification: null,
  getDisplayedNotifications: [],
  getInitialNotification: null,
  getNotificationSettings: { authorizationStatus: 1 },
  getTriggerNotificationIds: ['leave-by'],
  isBatteryOptimizationEnabled: true,
  isChannelBlocked: false,
  isChannelCreated: true,
  requestPermission: {},
  stopForegroundService: null,
};

// Only Notifee's native module is replaced, so its own validation checks all that we pass.
async function start({ os, version, answers, stored = [], locationGranted = true } = {}) {
  const { NativeModules, moveAppTo } = freshStart({ os, version });
  const native = { ANDROID_API_LEVEL: 34 };
  for (const [method, answer] of Object.entries({ ...NATIVE_ANSWERS, ...answers })) {
    native[method] = jest.fn(async () => answer);
  }
  NativeModules.NotifeeApiModule = native;
  jest
    .requireMock('expo-location')
    .getForegroundPermissionsAsync.mockResolvedValue({ granted: locationGranted });
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  await storage.multiSet(stored);

  const notifee = jest.requireActual('@notifee/react-native').default;
  const paths = {
    front: jest.spyOn(notifee, 'onForegroundEvent'),
    back: jest.spyOn(notifee, 'onBackgroundEvent'),
  };
  const { notifications } = jest.requireActual('../../../src/services/notifications/notifications.js');

  return {
    notifications,
    native,
    moveAppTo,
    shown: () => native.displayNotification.mock.lastCall?.[0],
    report: (path, type, notification) => paths[path].mock.lastCall[0]({ type, detail: { notification } }),
    readStorage: async () => storage.multiGet(await storage.getAllKeys()),
    async listen() {
      const taps = [];
      notifications.onTap((data) => taps.push(data));
      await settle();
      return taps;
    },
  };
}

describe('alerts', () => {
  test('the alerts channel sounds, and the service channel is silent', async () => {
    const { notifications, native } = await start();
    await notifications.nameChannels({ alerts: 'काम की सूचनाएँ', service: 'ऑनलाइन' });
    const [alerts, service] = native.createChannels.mock.lastCall[0];
    expect(alerts).toMatchObject({ id: 'alerts', name: 'काम की सूचनाएँ', sound: 'default', importance: 4 });
    expect(service.sound).toBeUndefined();
  });

  test.each([
    ['android', '&lt;b&gt;A &amp; B<br>C'],
    ['ios', '<b>A & B\nC'],
  ])("a user's words stay text on %s", async (os, expected) => {
    const { notifications, shown } = await start({ os });
    await notifications.show({ ...ALERT, title: '<b>A & B\nC', body: '<b>A & B\nC' });
    expect(shown()).toMatchObject({ id: 'job-1', title: expected, body: expected, data: ALERT.data });
  });

  test('a tap on an alert opens the app', async () => {
    const { notifications, shown } = await start();
    await notifications.show(ALERT);
    expect(shown().android).toMatchObject({
      channelId: 'alerts',
      pressAction: { launchActivity: 'default' },
    });
  });

  test('an alert with no target is still shown', async () => {
    const { notifications, shown } = await start();
    await notifications.show({ ...ALERT, data: { type: 'test_alert', targetId: null } });
    expect(shown().data.type).toBe('test_alert');
  });

  test('a reminder is an inexact alarm, and one already due is not refused', async () => {
    const { notifications, native } = await start();
    const at = Date.now() + 3_600_000;
    await notifications.schedule({ ...ALERT, at });
    await notifications.schedule({ ...ALERT, at: 1 });
    const [later, due] = native.createTriggerNotification.mock.calls.map(([, trigger]) => trigger);
    expect(later).toMatchObject({ timestamp: at, alarmManager: { type: 1 } });
    expect(due.timestamp).toBeLessThan(at);
    expect(await notifications.scheduledIds()).toEqual(['leave-by']);
  });

  test('one or all can be cancelled', async () => {
    const { notifications, native } = await start();
    await notifications.cancel('job-1');
    await notifications.cancelAll();
    expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['job-1']);
    expect(native.cancelAllNotifications).toHaveBeenCalled();
  });
});

describe('the permission', () => {
  const answers = { getNotificationSettings: { authorizationStatus: 0 } };

  test('is undetermined on Android 13 until it has been asked for', async () => {
    const { notifications } = await start({ version: 33, answers });
    expect(await notifications.permission()).toBe('undetermined');
    expect(await notifications.requestPermission()).toBe('denied');
  });

  test('is denied on an older Android, which never asks', async () => {
    const { notifications } = await start({ version: 31, answers });
    expect(await notifications.permission()).toBe('denied');
  });

  test('is denied when only the alerts channel is blocked', async () => {
    const { notifications, native } = await start();
    expect(await notifications.permission()).toBe('granted');
    native.isChannelBlocked.mockResolvedValue(true);
    expect(await notifications.permission()).toBe('denied');
  });
});

describe('a tap', () => {
  test.each(['front', 'back'])('arrives by the %s path, and a swipe away does not', async (path) => {
    const { notifications, shown, report, listen } = await start();
    const taps = await listen();
    await notifications.show(ALERT);
    await report(path, DISMISSED, shown());
    expect(taps).toEqual([]);
    await report(path, PRESS, shown());
    expect(taps).toEqual([ALERT.data]);
  });

  test('that starts the app goes to the first listener once, and not again from Recents', async () => {
    const before = await start();
    await before.notifications.show(ALERT);
    const answers = { getInitialNotification: { notification: before.shown() } };

    const launched = await start({ answers });
    await launched.report('back', PRESS, before.shown());
    expect(await launched.listen()).toEqual([ALERT.data]);
    expect(await launched.listen()).toEqual([]);

    const reopened = await start({ answers, stored: await launched.readStorage() });
    expect(await reopened.listen()).toEqual([]);
  });

  test('that only the launch reports still arrives', async () => {
    const before = await start();
    await before.notifications.show(ALERT);
    const launched = await start({ answers: { getInitialNotification: { notification: before.shown() } } });
    expect(await launched.listen()).toEqual([ALERT.data]);
  });
});

describe('the foreground service', () => {
  test('is one notification whose type follows the reason, until stopped', async () => {
    const { notifications, native } = await start();
    for (const service of [ONLINE, ON_JOB, null]) await notifications.setService(service);
    const [online, onJob] = native.displayNotification.mock.calls.flat();
    expect(onJob.id).toBe(online.id);
    expect(online.android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [SERVICE_TYPES.specialUse],
    });
    expect(onJob.android.foregroundServiceTypes).toEqual([SERVICE_TYPES.location]);
    expect(native.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('never claims location without the permission', async () => {
    const { notifications, shown } = await start({ locationGranted: false });
    await notifications.setService(ON_JOB);
    expect(shown().android.foregroundServiceTypes).toEqual([SERVICE_TYPES.specialUse]);
  });

  test('waits for the app to be in front', async () => {
    const { notifications, shown, moveAppTo } = await start();
    await moveAppTo('background');
    await notifications.setService(ONLINE);
    expect(shown()).toBeUndefined();
    await moveAppTo('active');
    expect(shown().android.asForegroundService).toBe(true);
  });

  test('waits for its channel', async () => {
    const { notifications, native, shown } = await start({ answers: { isChannelCreated: false } });
    await notifications.setService(ONLINE);
    expect(shown()).toBeUndefined();
    native.isChannelCreated.mockResolvedValue(true);
    await notifications.nameChannels({ alerts: 'Alerts', service: 'Online' });
    expect(shown().title).toBe('Online');
  });

  test('changes only its words in the background', async () => {
    const { notifications, native, shown, moveAppTo } = await start();
    await notifications.setService(ON_JOB);
    native.getDisplayedNotifications.mockResolvedValue([{ id: shown().id }]);
    await moveAppTo('background');
    await notifications.setService(ONLINE);
    expect(shown()).toMatchObject({ title: 'Online', android: { asForegroundService: false } });
  });

  test('does not exist on iOS', async () => {
    const { notifications, shown } = await start({ os: 'ios' });
    await notifications.setService(ON_JOB);
    expect(shown()).toBeUndefined();
  });

  test('is known to be at risk under battery optimisation', async () => {
    const { notifications } = await start();
    expect(await notifications.batterySaverOn()).toBe(true);
  });
});
