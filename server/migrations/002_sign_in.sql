create table sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  phone text not null,
  code_hash bytea not null,
  wrong_tries int not null default 0,
  used boolean not null default false,
  created_at timestamptz not null
);
create index sign_in_codes_by_phone on sign_in_codes (phone, seq);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  worker_id uuid not null references workers on delete cascade,
  last_used_at timestamptz not null
) with (fillfactor = 85);
create index sessions_by_worker on sessions (worker_id);

create table passkeys (
  id uuid primary key default gen_random_uuid(),
  credential_id text not null unique,
  worker_id uuid not null references workers on delete cascade,
  public_key bytea not null,
  counter bigint not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index passkeys_by_worker on passkeys (worker_id);

create table passkey_challenges (
  challenge text primary key,
  -- Null for a sign-in, where nobody is known yet.
  worker_id uuid references workers on delete cascade,
  expires_at timestamptz not null
);
