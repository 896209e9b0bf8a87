-- Apart from worker_skills, so that removing a skill and adding it again loses nothing.
create table skill_records (
  worker_id uuid not null references workers on delete cascade,
  skill_id text not null,
  completed_jobs int not null default 0,
  hours float8 not null default 0,
  star_total int not null default 0,
  rating_count int not null default 0,
  level text not null default 'none' check (level in ('none', 'bronze', 'silver', 'gold')),
  -- When each level was first earned: { "bronze": "2026-11-14T…" }.
  earned_at jsonb not null default '{}',
  uncelebrated boolean not null default false,
  certificate_token text unique,
  primary key (worker_id, skill_id)
);
