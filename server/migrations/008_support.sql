create table tickets (
  id uuid primary key,
  seq bigint generated always as identity,
  worker_id uuid not null references workers on delete cascade,
  category text not null,
  job_id uuid references jobs,
  status text not null default 'open' check (status in ('open', 'answered', 'closed')),
  urgent boolean not null,
  -- Why the server opened it. Null when the worker did.
  cause text,
  created_at timestamptz not null,
  unique (job_id, cause)
);
create index tickets_by_worker on tickets (worker_id, seq);
create index tickets_waiting on tickets ((not urgent), seq) where status <> 'closed';

create table ticket_messages (
  id uuid primary key,
  seq bigint generated always as identity,
  ticket_id uuid not null references tickets on delete cascade,
  sender text not null check (sender in ('worker', 'support', 'system')),
  text text not null,
  at timestamptz not null
);
create index ticket_messages_by_ticket on ticket_messages (ticket_id, seq);
