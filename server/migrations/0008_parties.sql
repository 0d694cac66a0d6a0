create type party_state as enum ('lobby', 'live', 'ended');

create table parties (
  id uuid primary key default gen_random_uuid(),
  album_id uuid not null references albums on delete cascade,
  -- Null after the host's account is deleted. server/src/parties/access.ts then selects a successor.
  host_id uuid references users on delete set null,
  is_release boolean not null,
  code text not null unique,
  state party_state not null default 'lobby',
  current_track_id uuid references tracks on delete set null,
  starts_at timestamptz not null,
  -- The idle timeout counts from this time.
  last_active_at timestamptz not null check (last_active_at >= starts_at)
);
create index on parties (host_id);
create index on parties (album_id);
create index parties_open on parties (is_release, last_active_at) where state <> 'ended';
create index parties_release on parties (starts_at, id) where is_release;

create table party_members (
  party_id uuid not null references parties on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- Null while the user is only invited.
  joined_at timestamptz,
  primary key (party_id, user_id)
);
create index on party_members (user_id);

create table party_scores (
  party_id uuid not null,
  user_id uuid not null,
  track_id uuid not null references tracks on delete cascade,
  -- Null is N/A.
  value score,
  primary key (party_id, user_id, track_id),
  foreign key (party_id, user_id) references party_members on delete cascade
);

-- In the shape that @socket.io/postgres-adapter expects.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
