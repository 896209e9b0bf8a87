import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useRef } from 'react';
import { useRuntime } from '../context/runtime.js';
import { Failure, isRefusal } from '../utils/failure.js';

/**
 * Something that a tap does. `perform(input, writeId)` gets an id that stays the same while the same input
 * is tried again after no answer, so the server can apply it once. `refreshes` names the queries it outdates.
 */
export function useAction(perform, { refreshes = [], worksOffline = false, onDone, onFail } = {}) {
  const { connection, queryClient, device } = useRuntime();
  const isRunning = useRef(false);
  const unanswered = useRef(null);

  const { mutate, reset, isPending, error, data, variables } = useMutation({
    mutationFn(input) {
      if (!worksOffline && !connection.get().online) {
        connection.check();
        throw new Failure('offline');
      }
      const fingerprint = JSON.stringify(input);
      if (!unanswered.current || unanswered.current.fingerprint !== fingerprint)
        unanswered.current = { fingerprint, id: randomUUID() };
      return perform(input, unanswered.current.id);
    },
    onSuccess: (result, input) => void onDone?.(result, input),
    onError(failure, input) {
      if (!(failure instanceof Failure)) device.crashReports.report(failure);
      onFail?.(failure, input);
    },
    onSettled(result, failure) {
      isRunning.current = false;
      if (!failure || isRefusal(failure)) unanswered.current = null;
      for (const root of refreshes) queryClient.invalidateQueries({ queryKey: [root] });
    },
  });

  const run = useCallback(
    (input) => {
      // A second tap can land before the first has redrawn the button.
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input);
    },
    [mutate],
  );

  return { run, retry: () => run(variables), reset, busy: isPending, error, result: data, input: variables };
}
