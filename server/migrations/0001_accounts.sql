create domain score as numeric(3, 1) check (value between 0 and 10);

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique check (email = lower(email)),
  handle text check (handle ~ '^[A-Za-z0-9_]{3,20}$'),
  country text,
  -- A change of country counts from the next season, so the one before it is kept.
  earlier_country text,
  country_changed_at timestamptz,
  avatar_url text,
  is_pro boolean not null default false,
  is_editor boolean not null default false,
  music_service text,
  muted_topics text[] not null default '{}',
  invite_code text not null unique,
  xp integer not null default 0,
  rating_count integer not null default 0 check (rating_count >= 0),
  albums_counted integer not null default 0,
  quota_month text not null default '',
  quota_used integer not null default 0,
  streak_count integer not null default 0,
  streak_best integer not null default 0,
  streak_last_day date,
  -- When the day after streak_last_day ends in the listener's own zone.
  streak_lapses_at timestamptz,
  created_at timestamptz not null
) with (fillfactor = 85);
create unique index users_handle on users (lower(handle));
create index users_handle_search on users ((replace(lower(handle), '_', '') collate "C"));
create index users_streak on users ((-streak_count), id) where streak_lapses_at is not null;
create index users_streak_lapse on users (streak_lapses_at) where streak_lapses_at is not null;

create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

-- A phone belongs to a session, so signing out stops its pushes.
create type platform as enum ('ios', 'android');
create table devices (
  token text primary key,
  platform platform not null,
  session_hash bytea not null references sessions on delete cascade,
  user_id uuid not null references users on delete cascade
);
create index on devices (session_hash);
create index on devices (user_id);

-- In the shape that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table follows (
  user_id uuid not null references users on delete cascade,
  target_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, target_id),
  check (user_id <> target_id)
);
create index on follows (target_id, created_at, user_id);

create table blocks (
  user_id uuid not null references users on delete cascade,
  target_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, target_id),
  check (user_id <> target_id)
);
create index on blocks (target_id);

-- A block removes both follows and bars new ones, so following each other is all it takes.
create view friends as
select mine.user_id, mine.target_id as friend_id, greatest(mine.created_at, theirs.created_at) as since
from follows mine
join follows theirs on theirs.user_id = mine.target_id and theirs.target_id = mine.user_id;
