import notifee from '@notifee/react-native';
import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

// Android's own switch comes first. Once that is off, what is left is the saver some makers add.
async function openBatterySettings() {
  const [isOptimized, maker] = await Promise.all([
    notifee.isBatteryOptimizationEnabled(),
    notifee.getPowerManagerInfo(),
  ]);
  await (!isOptimized && maker.activity
    ? notifee.openPowerManagerSettings()
    : notifee.openBatteryOptimizationSettings());
}

const ANDROID_PAGES = {
  app: () =>
    startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data: `package:${applicationId}` }),
  location: () => startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS),
  notifications: () => notifee.openNotificationSettings(),
  battery: openBatterySettings,
};

export const systemSettings = {
  // iOS lets an app open only its own page.
  open: (page) => (Platform.OS === 'android' ? ANDROID_PAGES[page]() : Linking.openSettings()),
};
