import { randomUUID } from 'expo-crypto';
import { isRefusal } from '../utils/failure.js';

/** A write with no answer keeps its id, also across restarts, so that the server takes a repeat only once. */
export function createWriteIds(drafts) {
  const draftName = (name) => `unanswered ${name}`;
  const forget = (name) => drafts.write(draftName(name), undefined);
  return {
    /** Calls `send(id)`. A different `input` is a different write. */
    async sendOnce(name, input, send) {
      const fingerprint = JSON.stringify(input);
      const earlier = drafts.read(draftName(name));
      const id = earlier?.fingerprint === fingerprint ? earlier.id : randomUUID();
      drafts.write(draftName(name), { fingerprint, id });
      try {
        const record = await send(id);
        forget(name);
        return record;
      } catch (failure) {
        if (isRefusal(failure)) forget(name);
        throw failure;
      }
    },
  };
}
