import pg from 'pg';
import { openDatabase } from '../../server/core/database.js';

const NO_SUCH_DATABASE = '3D000';

export function withDatabaseName(url, name) {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function administer(url, statement) {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  const db = openDatabase(withDatabaseName(url, 'postgres'));
  await db.pool.query(statement(name)).finally(db.close);
}

export const createDatabase = (url) =>
  administer(url, (name) => `create database ${name} encoding 'UTF8' template template0`);

export const dropDatabase = (url) =>
  administer(url, (name) => `drop database if exists ${name} with (force)`);

export async function createDatabaseIfMissing(url) {
  const db = openDatabase(url);
  try {
    await db.pool.query('select');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url);
  } finally {
    await db.close();
  }
}
