import { useCallback, useEffect, useState } from 'react';
import { TIMEOUT_MS } from '../api/http.js';
import { useRuntime } from '../context/runtime.js';
import { Failure } from '../utils/failure.js';
import { useAction } from './useAction.js';
import { usePages } from './useServerData.js';

export const useNotifications = (unreadOnly) => usePages((queries) => queries.notifications(unreadOnly));

// The PushChannel fetches these whenever the socket connects, so a screen need not ask again.
const useLatestNotifications = () =>
  usePages((queries) => queries.notifications(false), { refetchOnMount: false });

export const useUnreadCount = () => useLatestNotifications().data?.unread ?? 0;

export function useMarkAllRead() {
  const { api } = useRuntime();
  return useAction(() => api.notifications.markRead({}), { refreshes: ['notifications'] });
}

/** Gives a function that marks notifications read as they are opened. If that is lost, they stay unread. */
export function useMarkRead() {
  const { api, queryClient } = useRuntime();
  return useCallback(
    (which) =>
      api.notifications.markRead(which).then(
        () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
        () => {},
      ),
    [api, queryClient],
  );
}

/** For a screen that shows this news itself: no banner repeats it, and the bell doesn't count it. */
export function useNewsOnScreen(type, targetId) {
  const { alerts } = useRuntime();
  const markRead = useMarkRead();
  const unreadIds = useLatestNotifications()
    .rows.filter(
      (notification) =>
        !notification.read && notification.type === type && notification.targetId === targetId,
    )
    .map(({ id }) => id)
    .join();
  useEffect(() => alerts.watch(type, targetId), [alerts, type, targetId]);
  useEffect(() => {
    if (unreadIds) markRead({ ids: unreadIds.split(',') });
  }, [markRead, unreadIds]);
}

export function useIsSocketConnected() {
  const { socket } = useRuntime();
  const [isConnected, setIsConnected] = useState(socket.connected);
  useEffect(() => {
    const update = () => setIsConnected(socket.connected);
    socket.on('connect', update).on('disconnect', update);
    return () => socket.off('connect', update).off('disconnect', update);
  }, [socket]);
  return isConnected;
}

/** Succeeds only when the alert has come all the way back through the PushChannel. */
export function useTestAlert() {
  const { api, pushChannel } = useRuntime();
  return useAction(() => {
    let stopListening;
    let timer;
    return new Promise((resolve, reject) => {
      stopListening = pushChannel.onMessage(({ type }) => type === 'test_alert' && resolve(true));
      timer = setTimeout(() => reject(new Failure('timeout')), TIMEOUT_MS);
      api.notifications.sendTest().catch(reject);
    }).finally(() => {
      stopListening();
      clearTimeout(timer);
    });
  });
}
