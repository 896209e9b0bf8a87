import { z } from 'zod';
import { id, instant, jsonText } from './schemas.js';

export const PAGE_SIZE = 30;

/** A cursor is the sort key of the last row sent, so rows that come and go shift nothing. */
export const cursorOf = (...key) =>
  jsonText(z.tuple(key, 'is not a cursor from this list'), (cursor) =>
    Buffer.from(cursor, 'base64url'),
  ).optional();

export const sequenceCursor = cursorOf(z.int());
export const timeCursor = cursorOf(instant, id);

export const pageSchema = (name, item, extras = {}) =>
  z.object({ [name]: z.array(item), nextCursor: z.string().nullable(), ...extras });

/** `rows` were fetched with a limit of `size + 1`: the extra one shows that there is more. */
export function toPage(name, rows, sortKey, size = PAGE_SIZE) {
  const nextCursor =
    rows.length > size ? Buffer.from(JSON.stringify(sortKey(rows[size - 1]))).toString('base64url') : null;
  return { [name]: rows.slice(0, size), nextCursor };
}

export const bySequence = (row) => [row.seq];
