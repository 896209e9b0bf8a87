import sql from 'sql-template-tag';

/** Everything held about a worker besides their profile, a list for each kind of record. */
export async function recordsAbout(db, id) {
  const ownJobs = sql`(select id from jobs where awarded_worker_id = ${id})`;
  const queries = {
    jobs: sql`
      select id, skill_id, approx_area, start_at, hours, rate, status, actual_start, actual_end, cancelled_by,
        cancel_reason, reliability_mark
      from jobs where awarded_worker_id = ${id} order by start_at`,
    bids: sql`select job_id, rate, note, status, created_at from bids where worker_id = ${id} order by seq`,
    hiddenJobs: sql`select job_id from dismissals where worker_id = ${id}`,
    payments: sql`
      select job_id, invoice_no, hours, rate, amount, status, earned_at from payments
      where worker_id = ${id} order by earned_at`,
    payouts: sql`select amount, status, masked, payout_ref, reason, created_at from payouts where worker_id = ${id} order by seq`,
    reviews: sql`select job_id, from_role, stars, text, created_at from reviews where worker_id = ${id} order by seq`,
    badges: sql`select skill_id, level, completed_jobs, hours, earned_at from skill_records where worker_id = ${id}`,
    chat: sql`select job_id, sender, text, at from chat_messages where job_id in ${ownJobs} order by seq`,
    locationPings: sql`select job_id, lat, lng, at from location_pings where job_id in ${ownJobs} order by at`,
    supportMessages: sql`
      select t.id as ticket_id, t.category, m.sender, m.text, m.at
      from tickets t join ticket_messages m on m.ticket_id = t.id where t.worker_id = ${id} order by m.seq`,
    notifications: sql`select type, params, read, created_at from notifications where worker_id = ${id} order by seq`,
    passkeys: sql`select created_at, last_used_at from passkeys where worker_id = ${id}`,
    sessions: sql`select last_used_at from sessions where worker_id = ${id}`,
  };
  const records = {};
  for (const [kind, query] of Object.entries(queries)) records[kind] = await db.rows(query);
  return records;
}
