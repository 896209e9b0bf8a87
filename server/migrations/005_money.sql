-- A row, not a sequence: a rolled-back completion must not skip an invoice number.
create table invoice_counters (
  financial_year int primary key,
  last_number int not null
);

create table payouts (
  id uuid primary key,
  seq bigint generated always as identity,
  worker_id uuid references workers on delete set null,
  amount bigint not null check (amount > 0),
  status text not null default 'processing' check (status in ('processing', 'paid', 'failed', 'reversed')),
  method text not null,
  masked text not null,
  -- Kept only while the bank may need it again, so that a resend goes where the first try went.
  sealed_account bytea,
  payout_ref text,
  reason text,
  next_check_at timestamptz not null,
  created_at timestamptz not null,
  settled_at timestamptz,
  constraint account_only_in_flight check ((status = 'processing') = (sealed_account is not null))
);
create unique index one_payout_in_flight on payouts (worker_id) where status = 'processing';
create index payouts_by_worker on payouts (worker_id, seq);

create table payments (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null unique references jobs,
  worker_id uuid references workers on delete set null,
  hours float8 not null,
  rate int not null,
  amount int not null constraint amount_by_the_formula check (amount = rate * hours * 100),
  status text not null default 'pending' check (status in ('pending', 'available', 'paying_out', 'paid', 'failed')),
  invoice_no text not null unique,
  payout_id uuid references payouts,
  chased boolean not null default false,
  earned_at timestamptz not null,
  created_at timestamptz not null,
  changed_at timestamptz not null,
  constraint paid_through_a_payout check ((status in ('paying_out', 'paid')) = (payout_id is not null))
);
create index payments_by_worker on payments (worker_id, earned_at, id);
create index payments_owed on payments (worker_id) where status <> 'paid';
create index payments_by_payout on payments (payout_id) where payout_id is not null;
create index payments_uncaptured on payments (created_at) where status in ('pending', 'failed') and not chased;

create table payment_log (
  seq bigint generated always as identity primary key,
  payment_id uuid not null references payments,
  status text not null,
  amount int not null,
  payout_id uuid,
  at timestamptz not null
);
create index payment_log_by_payment on payment_log (payment_id);

create function log_payment() returns trigger language plpgsql as $$
begin
  insert into payment_log (payment_id, status, amount, payout_id, at)
  values (new.id, new.status, new.amount, coalesce(new.payout_id, old.payout_id), new.changed_at);
  return null;
end $$;
create trigger payment_changed after insert or update of status, amount, payout_id on payments
  for each row execute function log_payment();

create function refuse_rewrite() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;
create trigger append_only before update or delete or truncate on payment_log
  for each statement execute function refuse_rewrite();
