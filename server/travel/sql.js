import sql from 'sql-template-tag';

/** Stores a ping once, if the job is this worker's and was active then. Gives nothing for another's job. */
export const insertPing = (db, workerId, { jobId, lat, lng, at }, { latest, skewMs }) =>
  db.row(sql`
    with job as (
      select id, ${at}::timestamptz between active_from - ${skewMs} * interval '1 ms'
        and coalesce(actual_end, ended_at, ${latest}) as was_active
      from jobs where id = ${jobId} and awarded_worker_id = ${workerId}
    ), stored as (
      insert into location_pings (job_id, at, lat, lng) select id, ${at}, ${lat}, ${lng} from job where was_active
      on conflict do nothing returning 1
    )
    select was_active, exists (select from stored) as is_new from job`);

export const lastPing = (db, jobId) =>
  db.row(sql`select lat, lng, at from location_pings where job_id = ${jobId} order by at desc limit 1`);

export const deletePingsBefore = (db, time) => db.run(sql`delete from location_pings where at < ${time}`);
