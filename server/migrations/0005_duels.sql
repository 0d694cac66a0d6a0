create type duel_state as enum ('pending', 'active', 'done', 'declined', 'expired');
create type duel_mode as enum ('blind', 'open');
create type duel_ending as enum ('settled', 'declined', 'withdrawn', 'timedOut', 'calledOff');
create type duel_outcome as enum ('won', 'drawn', 'lost');

create table duels (
  id uuid primary key default gen_random_uuid(),
  mode duel_mode not null,
  album_id uuid references albums,
  state duel_state not null default 'pending',
  ending duel_ending,
  expires_at timestamptz not null,
  is_reminded boolean not null default false,
  -- Everyone else's ratings at the moment of settling.
  target_total numeric(12, 1),
  target_count integer,
  check ((state in ('pending', 'active')) = (ending is null)),
  check (state not in ('active', 'done') or album_id is not null),
  check ((state = 'done') = (target_count is not null))
);
create index duels_open on duels (expires_at) where ending is null;

-- Two rows to a duel, one from each player's side. score and tracks are the locked entry.
create table duel_players (
  duel_id uuid not null references duels on delete cascade,
  is_challenger boolean not null,
  user_id uuid references users on delete set null,
  rival_id uuid references users on delete set null,
  score score,
  tracks jsonb,
  outcome duel_outcome,
  ended_at timestamptz,
  is_revealed boolean not null default false,
  -- The album while the duel is pending, active or done: a pair gets one such duel on it.
  claimed_album_id uuid,
  primary key (duel_id, is_challenger),
  unique (rival_id, user_id, claimed_album_id),
  check (user_id <> rival_id)
);
create index duel_players_open on duel_players (user_id, claimed_album_id) where ended_at is null;
create index duel_players_history on duel_players (user_id, ended_at, duel_id);
create index duel_players_form on duel_players (user_id, rival_id, ended_at) where outcome is not null;

-- Running totals of duel_players.outcome, so that a record costs the same after any number of duels.
create table duel_records (
  user_id uuid not null references users on delete cascade,
  season integer not null,
  rival_id uuid references users on delete set null,
  mode duel_mode not null,
  outcome duel_outcome not null,
  duels integer not null,
  unique (user_id, season, rival_id, mode, outcome)
);
create index on duel_records (rival_id, user_id);
