import { Logger, parseCronItems, run } from 'graphile-worker';
import sql from 'sql-template-tag';

/** Queues a task in the caller's transaction. A payload holds ids only, so a purge leaves nothing here. */
export const enqueue = (db, task, payload) =>
  db.run(
    sql`select from graphile_worker.add_job(${task}, ${JSON.stringify(payload)}::json, max_attempts => 8)`,
  );

/** `schedule` maps a cron pattern to the sweeps that run on it, each on one process at a time. */
export function startQueue(ctx, { tasks, schedule }) {
  const everyTask = Object.assign({}, tasks, ...Object.values(schedule));
  const cronItems = Object.entries(schedule).flatMap(([match, sweeps]) =>
    Object.keys(sweeps).map((task) => ({
      task,
      match,
      options: { maxAttempts: 1, jobKey: task, priority: 1 },
    })),
  );
  return run({
    pgPool: ctx.db.pool,
    concurrency: 6,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => level === 'error' && ctx.log.error(message)),
    parsedCronItems: parseCronItems(cronItems),
    taskList: Object.fromEntries(
      Object.entries(everyTask).map(([name, task]) => [
        name,
        async (payload) => void (await task(ctx, payload)),
      ]),
    ),
  });
}
