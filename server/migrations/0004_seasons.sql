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

-- How many players stand at each XP, so that a rank is a short sum and not a count of everyone above.
-- scope is a country or 'world'. slot is the six hours in which they reached that XP, which keeps
-- large ties cheap; the slot 'infinity' holds the total. A key may have several rows, to be added up.
create table season_counts (
  season integer not null,
  scope text collate "C" not null,
  slot timestamptz not null,
  xp integer not null,
  players integer not null
) with (fillfactor = 50);
create index season_counts_totals on season_counts (season, scope, slot, xp);
create index season_counts_ties on season_counts (season, scope, xp, slot) where isfinite(slot);

create function season_slot(reached_at timestamptz) returns timestamptz language sql immutable
return date_bin('6 hours', reached_at, 'epoch');

-- Takes a row that no other transaction holds, or adds one, so that awards never wait for each other.
create function count_season_player(player season_players, change integer) returns void language plpgsql as $$
declare
  each_scope text;
  each_slot timestamptz;
begin
  foreach each_scope in array array_remove(array['world', player.country], null) loop
    foreach each_slot in array array['infinity', season_slot(player.reached_at)] loop
      update season_counts set players = players + change
      where ctid = (
        select ctid from season_counts
        where season = player.season and scope = each_scope and slot = each_slot and xp = player.xp
        limit 1 for update skip locked
      );
      if not found then
        insert into season_counts values (player.season, each_scope, each_slot, player.xp, change);
      end if;
    end loop;
  end loop;
end $$;

create function recount_season_player() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then perform count_season_player(old, -1); end if;
  if tg_op <> 'DELETE' then perform count_season_player(new, 1); end if;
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
