-- Matching reads two tables of its own, through covering indexes. Triggers keep both true, whoever writes.

create function km_between(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe
return 12742.0176::float8 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

-- A point as a unit vector. Two points are within `km` when their dot product is at least min_dot(km):
-- the haversine test, with no trigonometry for each row.
create function unit_x(lat float8, lng float8) returns float8 language sql immutable parallel safe
return cos(radians(lat)) * cos(radians(lng));
create function unit_y(lat float8, lng float8) returns float8 language sql immutable parallel safe
return cos(radians(lat)) * sin(radians(lng));
create function unit_z(lat float8) returns float8 language sql immutable parallel safe
return sin(radians(lat));
-- The extra millimetre keeps a point exactly on the edge inside, whichever way the floats round.
create function min_dot(km float8) returns float8 language sql immutable parallel safe
return cos((km + 1e-6::float8) / 6371.0088::float8);

create function lat_band(lat float8) returns int language sql immutable parallel safe
return floor(lat * 50)::int;

-- The 0.02° latitude bands that a circle touches, each with a span of longitude that holds its part of it.
-- The planner can't see inside PL/pgSQL, so it keeps one plan for all circles, and plans no search twice.
create function search_windows(lat float8, lng float8, km float8)
returns table (band int, west float8, east float8) language plpgsql immutable strict parallel safe rows 6 as $$
declare
  reach float8 := km / 111;
  stretch float8 := 1 / cos(radians(abs(lat) + reach));
  wraps_around boolean := abs(lat) > 80 or abs(lng) > 178;
  gap float8;
  half_width float8;
begin
  for crossed in lat_band(lat - reach) .. lat_band(lat + reach) loop
    gap := greatest(0, crossed / 50::float8 - lat, lat - (crossed + 1) / 50::float8);
    half_width := case when wraps_around then 360 else sqrt(greatest(0, reach * reach - gap * gap)) * stretch end;
    band := crossed;
    west := lng - half_width;
    east := lng + half_width;
    return next;
  end loop;
end $$;

-- The index holds what a search tests and ranks by. The row holds the rest of the job's card.
create table open_jobs (
  job_id uuid primary key references jobs on delete cascade,
  skill_id text collate "C" not null,
  band int not null,
  lng float8 not null,
  x float8 not null,
  y float8 not null,
  z float8 not null,
  pin_lat float8 not null,
  pin_lng float8 not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  start_minute int not null,
  offered_rate int not null,
  hours float8 not null,
  description text not null,
  approx_area text not null,
  customer_id uuid not null,
  customer_name text not null,
  customer_verified boolean not null,
  customer_rating float8,
  customer_rating_count int not null
) with (
  -- Index-only scans need a fresh visibility map.
  autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005,
  autovacuum_vacuum_cost_delay = 0, vacuum_index_cleanup = on
);
create index open_jobs_by_place on open_jobs (skill_id, band, lng)
  include (x, y, z, start_at, start_minute, offered_rate, pin_lat, pin_lng, end_at, customer_rating, job_id);

create view open_job_rows as
select j.id as job_id, j.skill_id, lat_band(j.lat) as band, j.lng,
  unit_x(j.lat, j.lng) as x, unit_y(j.lat, j.lng) as y, unit_z(j.lat) as z,
  j.pin_lat, j.pin_lng, j.start_at, j.end_at, j.start_minute, j.offered_rate, j.hours, j.description, j.approx_area,
  j.customer_id, c.name, c.verified, c.rating, c.rating_count
from jobs j join customers c on c.id = j.customer_id
where j.status = 'open';

create function sync_open_job() returns trigger language plpgsql as $$
begin
  delete from open_jobs where job_id = new.id;
  if new.status = 'open' then
    insert into open_jobs select * from open_job_rows where job_id = new.id;
  else
    delete from dismissals where job_id = new.id;
  end if;
  return null;
end $$;
create trigger job_opened after insert on jobs
  for each row when (new.status = 'open') execute function sync_open_job();
create trigger open_job_changed after update on jobs
  for each row when (old.status = 'open') execute function sync_open_job();

create function sync_customer() returns trigger language plpgsql as $$
begin
  update open_jobs
  set customer_name = new.name, customer_verified = new.verified, customer_rating = new.rating,
    customer_rating_count = new.rating_count
  where job_id in (select id from jobs where customer_id = new.id and status = 'open');
  return null;
end $$;
create trigger customer_changed after update on customers
  for each row when (old is distinct from new) execute function sync_customer();

-- Workers are filed by how far they travel, so that those who stay near are sought only nearby.
create function reach_classes() returns int[] language sql immutable parallel safe
return array[3, 5, 8, 12, 18, 25];

create table alert_targets (
  worker_id uuid not null references workers on delete cascade,
  skill_id text collate "C" not null,
  reach int not null,
  band int not null,
  lng float8 not null,
  x float8 not null,
  y float8 not null,
  z float8 not null,
  min_dot float8 not null,
  free_minutes int4multirange not null,
  primary key (worker_id, skill_id)
) with (
  autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005,
  autovacuum_vacuum_cost_delay = 0, vacuum_index_cleanup = on
);
create index alert_targets_by_place on alert_targets (skill_id, reach, band, lng)
  include (x, y, z, min_dot, worker_id, free_minutes);

create view alert_target_rows as
select w.id as worker_id, s.skill_id,
  (select min(reach) from unnest(reach_classes()) reach where reach >= w.radius_km) as reach,
  lat_band(w.current_lat) as band, w.current_lng as lng,
  unit_x(w.current_lat, w.current_lng) as x, unit_y(w.current_lat, w.current_lng) as y,
  unit_z(w.current_lat) as z, min_dot(w.radius_km), w.free_minutes
from workers w join worker_skills s on s.worker_id = w.id
where w.online;

create function sync_alert_targets(worker uuid) returns void language sql
begin atomic
  delete from alert_targets where worker_id = worker;
  insert into alert_targets select * from alert_target_rows where worker_id = worker;
end;

create function on_worker_changed() returns trigger language plpgsql as $$
begin
  perform sync_alert_targets(new.id);
  return null;
end $$;
create trigger worker_changed after update of online, current_lat, current_lng, radius_km, free_minutes on workers
  for each row when (old.online or new.online) execute function on_worker_changed();

create function on_skills_changed() returns trigger language plpgsql as $$
begin
  perform sync_alert_targets(coalesce(new.worker_id, old.worker_id));
  return null;
end $$;
create trigger skills_changed after insert or delete on worker_skills
  for each row execute function on_skills_changed();

create table dismissals (
  worker_id uuid not null references workers on delete cascade,
  job_id uuid not null references jobs on delete cascade,
  primary key (worker_id, job_id)
);
create index dismissals_by_job on dismissals (job_id);

-- Winning rates are sampled from cells 0.04° (about 4.4 km) across.
create function rate_cell(angle float8) returns int language sql immutable parallel safe
return floor(angle * 25)::int;
create index jobs_won_by_place on jobs (skill_id, rate_cell(pin_lat), rate_cell(pin_lng), awarded_at)
  include (rate, pin_lat, pin_lng) where awarded_at is not null;
