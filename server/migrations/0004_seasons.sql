create type xp_source as enum ('rating', 'duel', 'review', 'puzzle');
create type tier as enum ('Bronze', 'Silver', 'Gold', 'Platinum', 'Diamond', 'Legend');
create type metal as enum ('bronze', 'silver', 'gold', 'diamond');
create type trophy_kind as enum ('season', 'crown', 'countryCrown', 'league', 'rank');

-- One row. Weeks and seasons are counted from first_monday.
create table calendar (
  is_only_row boolean primary key default true check (is_only_row),
  first_monday timestamptz not null,
  -- No more XP can land before this midnight.
  frozen_through timestamptz not null,
  -- Crowns, weeks and seasons are settled up to this midnight.
  settled_through timestamptz not null
);

-- Reads the calendar after the lock is granted, which one plain statement cannot do.
create function hold_calendar(lock_key bigint) returns setof calendar language plpgsql as $$
begin
  perform pg_advisory_xact_lock_shared(lock_key);
  return query select * from calendar;
end $$;

create table xp_awards (
  id bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  source xp_source not null,
  cause text not null,
  amount integer not null check (amount > 0),
  at timestamptz not null,
  primary key (user_id, source, cause)
);
create index on xp_awards (user_id, at, id);

-- A group is twenty consecutive seats of one week and tier. Equal XP is ordered by reached_at, award_id.
create table league_members (
  user_id uuid references users on delete set null,
  week_start timestamptz not null,
  -- Both null until the week before is settled.
  tier tier,
  seat integer,
  first_award_id bigint not null,
  xp integer not null,
  reached_at timestamptz not null,
  award_id bigint not null,
  final_rank integer,
  next_tier tier,
  is_seen boolean not null default false,
  primary key (week_start, first_award_id),
  unique (user_id, week_start),
  unique (week_start, tier, seat)
) with (fillfactor = 50);
create index league_members_waiting on league_members (week_start) where seat is null;

create table season_players (
  season integer not null,
  user_id uuid references users on delete set null,
  country text,
  xp integer not null,
  reached_at timestamptz not null,
  award_id bigint not null,
  unique (user_id, season)
);
create index season_players_world on season_players (season, (-xp), reached_at, award_id);
create index season_players_country on season_players (season, country, (-xp), reached_at, award_id);

create table season_results (
  user_id uuid not null references users on delete cascade,
  season integer not null,
  rank integer not null,
  is_seen boolean not null default false,
  primary key (user_id, season)
);

-- Player counts, from which a rank is a short sum. scope is a country code or 'world'. There are three levels:
--   slot '-infinity': players per XP bucket. xp is the bucket number.
--   slot 'infinity':  players per XP value.
--   a finite slot:    players who reached that XP value in that hour, which bounds the cost of a large tie.
-- A key can have several rows, which are summed.
create table season_counts (
  season integer not null,
  scope text collate "C" not null,
  slot timestamptz not null,
  xp integer not null,
  players integer not null
) with (fillfactor = 50);
create index season_counts_totals on season_counts (season, scope, slot, xp);
create index season_counts_ties on season_counts (season, scope, xp, slot) where isfinite(slot);

create function get_time_slot(reached_at timestamptz) returns timestamptz language sql immutable
return date_bin('1 hour', reached_at, 'epoch');

create function get_xp_bucket(xp integer) returns integer language sql immutable
return xp / 100;

-- The lowest XP value of the bucket above the one that contains xp.
create function get_next_bucket_start(xp integer) returns integer language sql immutable
return (get_xp_bucket(xp) + 1) * 100;

-- Returns no rows for a null player.
create function list_count_keys(player season_players)
returns table (season integer, scope text, slot timestamptz, xp integer) language sql immutable as $$
  select player.season, scope, slot, xp
  from (values ('world'), (player.country)) scopes (scope),
    (values ('-infinity', get_xp_bucket(player.xp)), ('infinity', player.xp),
      (get_time_slot(player.reached_at), player.xp)) levels (slot, xp)
  where player.season is not null and scope is not null
$$;

-- Updates a row that no other transaction has locked, or inserts one, so that awards never wait for each other.
create function recount_season_player() returns trigger language plpgsql as $$
declare
  delta season_counts;
begin
  for delta in
    select season, scope, slot, xp, sum(change) from (
      select *, -1 as change from list_count_keys(old) union all select *, 1 from list_count_keys(new)
    ) changes group by season, scope, slot, xp having sum(change) <> 0
  loop
    update season_counts set players = players + delta.players
    where ctid = (
      select ctid from season_counts
      where season = delta.season and scope = delta.scope and slot = delta.slot and xp = delta.xp
      limit 1 for update skip locked
    );
    if not found then
      insert into season_counts values (delta.*);
    end if;
  end loop;
  return null;
end $$;
create trigger recount_season_player after insert or delete or update of xp, country, reached_at
on season_players for each row execute function recount_season_player();

create table crowns (
  scope text primary key,
  user_id uuid not null references users on delete cascade,
  since timestamptz not null
);
create index on crowns (user_id);

-- Badges are not stored: they follow from counts that never go down.
create table trophies (
  user_id uuid not null references users on delete cascade,
  kind trophy_kind not null,
  cause text not null,
  level metal,
  tier tier,
  season integer,
  rank integer,
  country text,
  awarded_at timestamptz not null,
  primary key (user_id, kind, cause)
);

create table notifications (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  actor_id uuid references users on delete cascade,
  album_id uuid references albums on delete cascade,
  link text not null,
  details jsonb not null,
  is_read boolean not null default false,
  at timestamptz not null
);
create index on notifications (user_id, id);
create index on notifications (actor_id, user_id) where actor_id is not null;
