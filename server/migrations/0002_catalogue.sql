create type album_type as enum ('album', 'EP');
create type album_status as enum ('released', 'announced', 'vault');

create table artists (
  id uuid primary key default gen_random_uuid(),
  mbid uuid unique,
  name text not null,
  search_key text collate "C" not null,
  search_terms tsvector not null
);
create index on artists (search_key);
create index on artists using gin (search_terms) with (fastupdate = off);

create table albums (
  id uuid primary key default gen_random_uuid(),
  mbid uuid unique,
  title text not null,
  artist_credit text not null,
  type album_type not null,
  status album_status not null,
  release_date text collate "C" check (release_date ~ '^\d{4}(-\d\d){0,2}$'),
  cover_url text,
  -- The release whose track list this is, its place among the editions (lower wins), and a digest of it.
  edition_mbid uuid,
  edition_order text collate "C",
  edition_digest text,
  search_key text collate "C" not null,
  search_terms tsvector not null,
  added_at timestamptz not null
);
create index on albums (search_key);
create index on albums using gin (search_terms) with (fastupdate = off);

-- Every term in the catalogue, against which a mistyped word is corrected.
create table search_words (word text collate "C" primary key);

create table album_artists (
  album_id uuid not null references albums on delete cascade,
  artist_id uuid not null references artists,
  position smallint not null,
  primary key (album_id, artist_id)
);
create index on album_artists (artist_id);

create table tracks (
  id uuid primary key default gen_random_uuid(),
  album_id uuid not null references albums on delete cascade,
  recording_mbid uuid,
  disc smallint not null,
  position smallint not null,
  title text not null,
  featuring text,
  duration_ms integer,
  preview_url text,
  is_interlude_hint boolean not null,
  -- A track that leaves the list is kept, since a rating or an offline phone may hold a score for it.
  is_retired boolean not null default false
);
create index on tracks (album_id, disc, position);

create table artist_follows (
  user_id uuid not null references users on delete cascade,
  artist_id uuid not null references artists on delete cascade,
  primary key (user_id, artist_id)
);
create index on artist_follows (artist_id);
