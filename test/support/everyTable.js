import sql from 'sql-template-tag';

/** Every row of every table, the job queue's too, as JSON text by table. Bytes appear in hexadecimal. */
async function dumpEveryTable(db) {
  const tables = await db.values(sql`
    select format('%I.%I', schemaname, tablename) from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const dump = [];
  for (const table of tables) {
    const { rows } = await db.pool.query(`select coalesce(json_agg(t)::text, '') as text from ${table} t`);
    dump.push({ table: table.replace('public.', ''), text: rows[0].text });
  }
  return dump;
}

const holds = (text, sought) =>
  sought instanceof RegExp
    ? sought.test(text)
    : text.includes(sought) || text.includes(Buffer.from(sought).toString('hex'));

/** Gives a function that names the tables holding a text, a pattern or some bytes, in any column. */
export async function searchOfEveryTable(db) {
  const dump = await dumpEveryTable(db);
  return (sought) => dump.filter(({ text }) => holds(text, sought)).map(({ table }) => table);
}
