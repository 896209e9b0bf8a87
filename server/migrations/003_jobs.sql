create extension if not exists btree_gist;

create table customers (
  id uuid primary key,
  name text not null,
  phone text not null,
  verified boolean not null,
  star_total int not null default 0,
  rating_count int not null default 0,
  rating float8 generated always as (star_total::float8 / nullif(rating_count, 0)) stored
);

create table jobs (
  id uuid primary key,
  customer_id uuid not null references customers,
  skill_id text not null,
  description text not null,
  lat float8 not null,
  lng float8 not null,
  pin_lat float8 not null,
  pin_lng float8 not null,
  approx_area text not null,
  address text not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  start_minute int not null check (start_minute between 0 and 10079),
  hours float8 not null check (hours between 1 and 12 and hours * 4 = floor(hours * 4)),
  offered_rate int not null check (offered_rate between 50 and 2000),
  status text not null default 'open'
    check (status in ('open', 'awarded', 'en_route', 'arrived', 'in_progress', 'completed', 'cancelled')),
  awarded_worker_id uuid references workers on delete set null,
  awarded_at timestamptz,
  rate int check (rate between 50 and 2000),
  start_code text not null check (start_code ~ '^\d{4}$'),
  wrong_code_tries int not null default 0,
  code_locked_until timestamptz,
  active_from timestamptz,
  actual_start timestamptz,
  actual_end timestamptz,
  overtime_hours float8 not null default 0,
  overtime_asked float8,
  overtime_declined boolean not null default false,
  ended_at timestamptz,
  cancelled_by text check (cancelled_by in ('worker', 'customer', 'system')),
  cancel_reason text,
  reliability_mark text check (reliability_mark in ('late_cancel', 'no_show', 'excused')),
  created_at timestamptz not null,
  held boolean not null generated always as
    (status in ('awarded', 'en_route', 'arrived', 'in_progress') and actual_end is null) stored,
  constraint awarded_has_worker check
    (status in ('open', 'completed', 'cancelled') or (awarded_worker_id is not null and rate is not null)),
  constraint ended_has_time check ((status in ('completed', 'cancelled')) = (ended_at is not null)),
  constraint no_overlapping_jobs
    exclude using gist (awarded_worker_id with =, tstzrange(start_at, end_at) with &&) where (held)
);
create unique index one_active_job on jobs (awarded_worker_id) where held and status <> 'awarded';
create index jobs_open on jobs (start_at) where status = 'open';
create index jobs_open_by_customer on jobs (customer_id) where status = 'open';
create index jobs_under_way on jobs (awarded_worker_id) where ended_at is null and status <> 'open';
create index jobs_by_worker on jobs (awarded_worker_id, ended_at, id) where awarded_worker_id is not null;
create index jobs_untaken on jobs (ended_at) where awarded_at is null and status = 'cancelled';
create index jobs_done_for on jobs (awarded_worker_id, customer_id) where status = 'completed';

create table bids (
  id uuid primary key,
  job_id uuid not null references jobs on delete cascade,
  worker_id uuid not null references workers on delete cascade,
  rate int not null check (rate between 50 and 2000),
  note text not null check (length(note) <= 140),
  status text not null default 'pending' check (status in ('pending', 'won', 'lost', 'withdrawn', 'expired')),
  seq bigint generated always as identity,
  created_at timestamptz not null
);
create unique index one_winning_bid on bids (job_id) where status = 'won';
create unique index one_live_bid on bids (worker_id, job_id) where status in ('pending', 'won');
create index bids_by_job on bids (job_id);
create index bids_by_worker on bids (worker_id, (status = 'pending'), seq);

create table reviews (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  job_id uuid not null references jobs,
  from_role text not null check (from_role in ('worker', 'customer')),
  worker_id uuid references workers on delete set null,
  customer_id uuid not null references customers,
  skill_id text not null,
  stars int not null check (stars between 1 and 5),
  text text not null,
  created_at timestamptz not null,
  unique (job_id, from_role)
);
create index reviews_by_worker on reviews (worker_id, from_role, seq) include (skill_id, stars);
create index reviews_of_customer on reviews (customer_id, seq) where from_role = 'worker';

create table location_pings (
  job_id uuid not null references jobs,
  at timestamptz not null,
  lat float8 not null,
  lng float8 not null,
  primary key (job_id, at)
);
create index location_pings_by_age on location_pings (at);

create table chat_messages (
  id uuid primary key,
  seq bigint generated always as identity,
  job_id uuid not null references jobs,
  sender text not null check (sender in ('worker', 'customer')),
  text text not null,
  unread boolean not null,
  at timestamptz not null
);
create index chat_messages_by_job on chat_messages (job_id, seq);
