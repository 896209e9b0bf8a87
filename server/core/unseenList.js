import sql, { raw } from 'sql-template-tag';

/** A list whose length the planner can't see. If it could, it would plan the statement afresh on every call. */
export const unseenList = (values, type) => sql`(select ${values}::${raw(type)}[])::${raw(type)}[]`;
