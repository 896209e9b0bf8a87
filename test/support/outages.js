import pg from 'pg';
import sql from 'sql-template-tag';
import { withDatabaseName } from '../../dev/server/databases.js';
import { openDatabase } from '../../server/core/database.js';

function fromOutside(databaseUrl, act) {
  const db = openDatabase(withDatabaseName(databaseUrl, 'postgres'));
  return act(db, new URL(databaseUrl).pathname.slice(1)).finally(db.close);
}

/** Ends this database's connections, or those that meet `condition`. Gives how many. */
export const cutConnections = (databaseUrl, condition = sql`true`) =>
  fromOutside(databaseUrl, (db, name) =>
    db.run(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${name} and backend_type = 'client backend' and ${condition}`),
  );

const allowConnections = (databaseUrl, isAllowed) =>
  fromOutside(databaseUrl, (db, name) =>
    db.pool.query(`alter database ${pg.escapeIdentifier(name)} allow_connections ${isAllowed}`),
  );

export async function whileDatabaseIsDown(databaseUrl, work) {
  await allowConnections(databaseUrl, false);
  await cutConnections(databaseUrl);
  await work().finally(() => allowConnections(databaseUrl, true));
}
