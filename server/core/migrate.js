import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATION_LOCK = 52_267_227;

/** Brings our schema and the queue's up to date. Processes that start together take turns. */
export async function migrate({ pool }) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    const applied = await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    return applied.map((migration) => migration.name);
  } finally {
    // Closing the connection gives up the lock.
    client.release(true);
  }
}
