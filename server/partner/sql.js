import sql from 'sql-template-tag';
import { columnsAndValues } from '../core/database.js';

export const saveCustomer = (db, customer) =>
  db.row(sql`
    insert into customers ${columnsAndValues(customer)}
    on conflict (id) do update set name = excluded.name, phone = excluded.phone, verified = excluded.verified
    returning id, name, verified, rating, rating_count`);

/** Holds the customer still, so that a job posted during a review is filed with the new rating. */
export const shareCustomer = (db, id) =>
  db.row(sql`select verified from customers where id = ${id} for share`);
