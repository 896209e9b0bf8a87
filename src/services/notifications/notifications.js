import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import { CHANNELS, contentOf } from './content.js';
import { foregroundService } from './foregroundService.js';
import { permission, requestPermission } from './permission.js';
import { onTap, stamped } from './taps.js';

// Notifee refuses a time that has passed.
const SOONEST_MS = 1000;

const alertOf = (notification) => ({
  ...contentOf(notification, {
    channelId: CHANNELS.alerts,
    showTimestamp: true,
    // Android 7 has no channels and reads these two here.
    importance: AndroidImportance.HIGH,
    sound: 'default',
  }),
  data: stamped(notification),
});

export const notifications = {
  permission,
  requestPermission,

  async nameChannels({ alerts, service }) {
    await notifee.createChannels([
      { id: CHANNELS.alerts, name: alerts, importance: AndroidImportance.HIGH, sound: 'default' },
      {
        id: CHANNELS.service,
        name: service,
        importance: AndroidImportance.LOW,
        vibration: false,
        badge: false,
      },
    ]);
    await foregroundService.renew();
  },

  show: async (notification) => notifee.displayNotification(alertOf(notification)),

  schedule: async ({ at, ...notification }) =>
    notifee.createTriggerNotification(alertOf(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(new Date(at).getTime(), Date.now() + SOONEST_MS),
      // Wakes a dozing phone. An exact alarm needs a permission that Android 14 withholds.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }),

  scheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  onTap,
  setService: foregroundService.set,
  batterySaverOn: () => notifee.isBatteryOptimizationEnabled(),
};
