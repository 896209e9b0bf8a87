import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useRuntime } from '../context/runtime.js';
import { Failure } from '../utils/failure.js';

/**
 * Something that a tap does. `refreshes` names the queries that it outdates. `onDone` runs even if the
 * worker has left the screen, so it must not navigate: `useAfter` is for that.
 */
export function useAction(perform, { refreshes = [], worksOffline = false, onDone } = {}) {
  const { connection, outdate, device } = useRuntime();
  const isRunning = useRef(false);

  const { mutate, reset, isPending, isSuccess, error, data, variables } = useMutation({
    mutationFn(input) {
      if (worksOffline || connection.get().online) return perform(input);
      connection.check();
      throw new Failure('offline');
    },
    onSuccess: (result) => void onDone?.(result),
    onError: (failure) => failure instanceof Failure || device.crashReports.report(failure),
    onSettled() {
      isRunning.current = false;
      outdate(refreshes);
    },
  });

  const run = useCallback(
    (input) => {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input);
    },
    [mutate],
  );

  return {
    run,
    retry: () => run(variables),
    reset,
    busy: isPending,
    isDone: isSuccess,
    error,
    result: data,
    input: variables,
  };
}

/** Moves on once `isTime`, but only while this screen is in front, so that a late reply closes no other. */
export function useAfter(isTime, moveOn) {
  const isDue = useIsFocused() && Boolean(isTime);
  const move = useEffectEvent(moveOn);
  useEffect(() => {
    if (isDue) move();
  }, [isDue]);
}
