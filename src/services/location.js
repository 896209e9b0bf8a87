import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { colors } from '../styles/theme.js';
import { createListeners } from '../utils/listeners.js';
import { createStandingOrder } from './standingOrder.js';

const TRACKING_TASK = 'job-tracking';
const FIX_TIMEOUT_MS = 15_000;

// The system's dialog pauses the app, and the app asks for a fix whenever it resumes.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

const TRACKING_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5000,
  // Fixes must keep coming while the worker stands still.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

// A position's own time may be the satellites' or the phone's, so only its age is taken from it.
const toFix = ({ coords, mocked }, ageMs = 0) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
  mocked: Boolean(mocked),
  at: Math.round(Date.now() - ageMs),
});

const fixListeners = createListeners();

// At module scope, because the system may start the app for this task with no screen.
TaskManager.defineTask(TRACKING_TASK, async ({ data }) => {
  const positions = data?.locations ?? [];
  for (const position of positions) {
    fixListeners.emit(toFix(position, positions.at(-1).timestamp - position.timestamp));
  }
});

async function permissionFrom({ status, android, ios }) {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'approximate' : status;
}

const backgroundPermission = async () => (await Location.getBackgroundPermissionsAsync()).status;

async function startUpdates({ title, body }) {
  // Without the background permission, Android tracks only under expo-location's own service.
  const needsOwnService = Platform.OS === 'android' && (await backgroundPermission()) !== 'granted';
  if (needsOwnService && AppState.currentState !== 'active') return;
  const foregroundService = {
    notificationTitle: title,
    notificationBody: body,
    notificationColor: colors.navy,
  };
  await Location.startLocationUpdatesAsync(TRACKING_TASK, {
    ...TRACKING_OPTIONS,
    ...(needsOwnService && { foregroundService }),
  });
}

async function stopUpdates() {
  if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK)) {
    await Location.stopLocationUpdatesAsync(TRACKING_TASK);
  }
}

const tracking = createStandingOrder((notice) => (notice ? startUpdates(notice) : stopUpdates()));

export const location = {
  permission: async () => permissionFrom(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => permissionFrom(await Location.requestForegroundPermissionsAsync()),
  backgroundPermission,
  requestBackgroundPermission: async () => (await Location.requestBackgroundPermissionsAsync()).status,

  currentFix: () =>
    new Promise((resolve, reject) => {
      // Indoors, the library's own call may never answer.
      const timer = setTimeout(() => reject(new Error('No GPS fix in time')), FIX_TIMEOUT_MS);
      Location.getCurrentPositionAsync(FIX_OPTIONS)
        .then((position) => resolve(toFix(position)), reject)
        .finally(() => clearTimeout(timer));
    }),

  startTracking: tracking.set,
  stopTracking: () => tracking.set(null),
  onFix: fixListeners.add,
};
