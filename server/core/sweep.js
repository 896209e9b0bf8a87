/** The most rows that one run of a sweep takes up. The rest wait for the next run. */
export const SWEEP_BATCH = 5000;

const AT_ONCE = 4;

/** Handles each due row by itself, so that one that fails holds up no other. A stop ends it early. */
export async function sweepEach(ctx, due, handle) {
  const waiting = due.values();
  async function drain() {
    for (const item of waiting) {
      if (ctx.abortSignal?.aborted) return;
      await handle(item).catch((error) => ctx.log.error({ err: error }, 'a sweep could not handle a row'));
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, drain));
}
