import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../context/runtime.js';

/** A draft of several fields. `change` merges into the latest one, even from a callback made earlier. */
export function useFormDraft(name, blank) {
  const { drafts } = useRuntime();
  const [form, setForm] = useDraft(name, blank);
  return {
    form,
    change: (patch) => setForm({ ...blank, ...drafts.read(name), ...patch }),
    discard: () => setForm(undefined),
  };
}

/** Like `useState`, but kept on the phone until it is set to undefined or the worker signs out. */
export function useDraft(name, blank) {
  const { drafts } = useRuntime();
  const draft = useSyncExternalStore(drafts.subscribe, () => drafts.read(name));
  return [draft ?? blank, useCallback((value) => drafts.write(name, value), [drafts, name])];
}
