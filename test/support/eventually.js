import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `check` until it stops throwing, for what the server does just after it answers. */
export async function eventually(check, triesLeft = 400) {
  try {
    return await check();
  } catch (error) {
    if (triesLeft === 0) throw error;
    await sleep(25);
    return eventually(check, triesLeft - 1);
  }
}
