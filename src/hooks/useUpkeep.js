import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { metersBetween } from '../../rules/geo.js';
import { NOTIFICATION_KINDS } from '../../rules/notificationKinds.js';
import { useIsOnline, useRuntime } from '../context/runtime.js';
import { placeOf, useLocationChange, useMe, usePreferenceChange } from './useMe.js';
import { useOfflineStock } from './useOfflineStock.js';
import { useLocationPermission } from './usePermissions.js';

// Changes of location are limited, so standing still spends none.
const WORTH_MOVING_METERS = 150;

function useGpsRefresh() {
  const { device, queryClient, queries } = useRuntime();
  const { online, locationSource } = useMe();
  const { run: move } = useLocationChange();
  useEffect(() => {
    if (!online || locationSource !== 'gps') return undefined;
    async function refresh() {
      const fix = await device.location.currentFix().catch(() => null);
      const me = queryClient.getQueryData(queries.me().queryKey);
      if (!fix || me?.locationSource !== 'gps') return;
      const hasMoved = metersBetween(fix, placeOf(me)) > WORTH_MOVING_METERS;
      if (hasMoved) move({ lat: fix.lat, lng: fix.lng, source: 'gps' });
    }
    refresh();
    const resume = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => resume.remove();
  }, [online, locationSource, device, queryClient, queries, move]);
}

/** The phone's language applies at once. The server, which writes SMS and routes, follows when it can. */
function useLanguageOnServer() {
  const { language } = useTranslation().i18n;
  const isBehind = useMe().language !== language;
  const isOnline = useIsOnline();
  const { run: save } = usePreferenceChange();
  useEffect(() => {
    if (isBehind && isOnline) save({ language });
  }, [isBehind, isOnline, language, save]);
}

/** The quiet work that goes on while a worker is signed in. */
export function useUpkeep() {
  const { pushChannel, tracker } = useRuntime();
  const { mutedKinds } = useMe();
  const locationStatus = useLocationPermission().status;
  useGpsRefresh();
  useLanguageOnServer();
  useOfflineStock();
  useEffect(() => {
    for (const kind of NOTIFICATION_KINDS) pushChannel.setEnabled(kind, !mutedKinds.includes(kind));
  }, [pushChannel, mutedKinds]);
  useEffect(() => {
    tracker.syncTracking();
  }, [tracker, locationStatus]);
}
