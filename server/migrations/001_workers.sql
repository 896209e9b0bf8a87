create table workers (
  id uuid primary key default gen_random_uuid(),
  phone text unique,
  name text,
  dob date,
  kyc_status text not null default 'none' check (kyc_status in ('none', 'pending', 'verified', 'rejected')),
  kyc_reject_reason text,
  home_lat float8,
  home_lng float8,
  current_lat float8,
  current_lng float8,
  location_source text not null default 'home' check (location_source in ('home', 'gps', 'pin')),
  recent_moves timestamptz[] not null default '{}',
  radius_km int not null default 5 check (radius_km between 1 and 25),
  -- The slots as the worker gave them, and the same hours as minutes of the Indian week.
  availability jsonb not null default '[]',
  free_minutes int4multirange not null default '{}',
  online boolean not null default false,
  language text not null default 'en',
  travel_mode text not null default 'walk',
  muted_kinds text[] not null default '{}',
  notice_version int,
  consented_at timestamptz,
  deletion_requested_at timestamptz,
  purged_at timestamptz,
  created_at timestamptz not null,
  constraint online_needs_kyc check (not online or (kyc_status = 'verified' and deletion_requested_at is null)),
  constraint phone_until_purged check ((phone is null) = (purged_at is not null))
);
create index workers_leaving on workers (deletion_requested_at) where deletion_requested_at is not null;

create table worker_skills (
  worker_id uuid not null references workers on delete cascade,
  skill_id text not null,
  hourly_rate int not null check (hourly_rate between 50 and 2000),
  position int not null,
  primary key (worker_id, skill_id)
);

create table photos (
  id uuid primary key default gen_random_uuid(),
  worker_id uuid not null unique references workers on delete cascade,
  jpeg bytea not null
);

-- Every `sealed_` column is encrypted with the server's key.
create table kyc_records (
  id uuid primary key default gen_random_uuid(),
  worker_id uuid not null unique references workers on delete cascade,
  id_type text not null check (id_type in ('aadhaar', 'pan')),
  id_last4 text not null check (length(id_last4) = 4),
  sealed_front bytea,
  sealed_selfie bytea not null,
  payout_method text not null check (payout_method in ('bank', 'upi')),
  payout_ref text not null,
  sealed_account bytea not null,
  submitted_at timestamptz not null,
  reviewed_at timestamptz,
  constraint card_erased_at_decision check (reviewed_at is null or sealed_front is null)
);
create index kyc_queue on kyc_records (submitted_at, worker_id) where reviewed_at is null;

create table payout_accounts (
  worker_id uuid primary key references workers on delete cascade,
  method text not null check (method in ('bank', 'upi')),
  masked text not null,
  sealed_account bytea not null
);
