const DEADLOCK = '40P01';
const ATTEMPTS = 4;

/**
 * Runs `work` with a context whose `db` is one transaction; a nested call joins it. A deadlocked
 * transaction runs again, so `work` reaches outside the database only through `afterCommit`.
 * Lock a job before its worker.
 */
export async function inTransaction(ctx, work, attempt = 1) {
  if (ctx.onCommit) return work(ctx);
  const onCommit = [];
  try {
    const result = await ctx.db.transaction((db) => work({ ...ctx, db, onCommit }));
    for (const effect of onCommit) effect();
    return result;
  } catch (error) {
    if (error.code === DEADLOCK && attempt < ATTEMPTS) return inTransaction(ctx, work, attempt + 1);
    throw error;
  }
}

export function afterCommit(ctx, effect) {
  if (ctx.onCommit) ctx.onCommit.push(effect);
  else effect();
}

/** For a guess that must be counted although it is refused: `work` returns its refusal, and commits. */
export async function commitThenRefuse(ctx, work) {
  const outcome = await inTransaction(ctx, work);
  if (outcome instanceof Error) throw outcome;
  return outcome;
}
