import sql from 'sql-template-tag';

/** What the stand-ins keep across restarts lives in a schema of its own, beside the product's tables. */
export async function openMemory(db) {
  await db.pool.query(`
    select pg_advisory_xact_lock(1);
    create schema if not exists dev;
    create table if not exists dev.memory (key text primary key, value jsonb not null);
    create table if not exists dev.transfers (
      seq bigint generated always as identity, payout_id uuid primary key, amount bigint not null, result jsonb not null
    )`);
  return {
    get: async (key) => (await db.row(sql`select value from dev.memory where key = ${key}`))?.value,
    set: (key, value) =>
      db.run(sql`
        insert into dev.memory values (${key}, ${JSON.stringify(value)})
        on conflict (key) do update set value = excluded.value`),
  };
}
