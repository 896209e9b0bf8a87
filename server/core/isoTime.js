import sql from 'sql-template-tag';

/** For a time inside JSON that the database builds, which would otherwise carry the database's own zone. */
export const isoTime = (column) =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
