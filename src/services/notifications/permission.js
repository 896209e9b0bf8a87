import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { CHANNELS } from './content.js';

const ASKED_KEY = 'notifications.asked';
const ANDROID_13 = 33;

// Android says "denied" before it has ever asked, so we remember whether it has.
const androidHasYetToAsk = async () =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_13 && !(await AsyncStorage.getItem(ASKED_KEY));

export async function permission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await androidHasYetToAsk()) ? 'undetermined' : 'denied';
  }
  return (await notifee.isChannelBlocked(CHANNELS.alerts)) ? 'denied' : 'granted';
}

export async function requestPermission() {
  await notifee.requestPermission();
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
  return permission();
}
