const KEPT_MESSAGES = 1000;
const RELAY_NUMBER = '+918047100200';

/** A clock that can be moved, and runs on from there. */
export async function createMovableClock(memory) {
  let offsetMs = (await memory.get('clockOffsetMs')) ?? 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    async moveTo(time) {
      offsetMs = new Date(time) - Date.now();
      await memory.set('clockOffsetMs', offsetMs);
    },
  };
}

export function createSmsInbox() {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.unshift(message);
      messages.splice(KEPT_MESSAGES);
    },
  };
}

export const callRelayStandIn = { maskedNumber: async () => RELAY_NUMBER };
