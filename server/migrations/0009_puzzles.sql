create type puzzle_state as enum ('playing', 'solved', 'failed');

-- Finds albums with a cover without a scan, also while most of the catalogue has none.
create index albums_puzzle_eligible on albums (id) where status = 'released' and cover_url is not null;

-- Media files are named by their content, so a row never becomes outdated.
create table puzzle_covers (
  cover_url text primary key,
  -- One square RGBA bitmap per guess, coarsest first.
  grids bytea[] not null check (cardinality(grids) = 6)
);

create table puzzle_days (
  day date primary key,
  -- The id of every player's round on this day. It changes when an editor replaces the album.
  round_id uuid not null unique default gen_random_uuid(),
  album_id uuid not null references albums on delete cascade,
  cover_url text not null references puzzle_covers,
  is_editor_pick boolean not null
);
create index on puzzle_days (album_id, day);

create table puzzle_rounds (
  user_id uuid not null references users on delete cascade,
  id uuid not null default gen_random_uuid(),
  -- Daily rounds only. The row is inserted with the first guess.
  day date references puzzle_days on delete cascade,
  -- Unlimited rounds only. round_number counts the user's rounds, and cycle their passes through the pool.
  round_number integer,
  cycle integer,
  album_id uuid not null references albums on delete cascade,
  cover_url text not null references puzzle_covers,
  -- Album ids in order. A null element is a skipped guess.
  guesses uuid[] not null default '{}' check (cardinality(guesses) <= 6),
  state puzzle_state not null default 'playing',
  xp integer not null default 0,
  primary key (user_id, id),
  check ((day is null) <> (round_number is null) and (round_number is null) = (cycle is null))
);
create unique index on puzzle_rounds (day, user_id) where day is not null;
create unique index on puzzle_rounds (user_id, round_number) where round_number is not null;
create unique index on puzzle_rounds (user_id, cycle, album_id) where cycle is not null;
create index on puzzle_rounds (album_id);
