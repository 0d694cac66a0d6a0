alter table albums
  -- The fields that an editor has set. The import leaves them as they are.
  add edited_fields text[] not null default '{}',
  -- Whether Coming soon lists the album while it is announced.
  add is_listed boolean not null default true;
create index on albums (edition_mbid);
create index on albums (status, search_key, id);
create index albums_without_mbid on albums (search_key) where mbid is null;
-- '~' sorts a year or a month after every full date within it.
create index albums_coming_soon on albums ((coalesce(release_date, '9999') || '~'), id) where status = 'announced';

create table release_alerts (
  user_id uuid not null references users on delete cascade,
  album_id uuid not null references albums on delete cascade,
  sent_at timestamptz,
  primary key (user_id, album_id)
);
create index on release_alerts (album_id) where sent_at is null;

-- A trigger, so that alerts are sent whichever statement changed the status.
create function queue_release_alerts() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('release_alerts', json_build_object('albumId', new.id));
  return null;
end $$;
create trigger queue_release_alerts after update of status on albums
for each row when (old.status <> 'released' and new.status = 'released') execute function queue_release_alerts();

create table weekly_albums (
  week_start date primary key check (extract(isodow from week_start) = 1),
  album_id uuid not null references albums on delete cascade,
  note text
);

create type import_state as enum ('queued', 'running', 'done', 'failed');
create table import_runs (
  id integer generated always as identity primary key,
  is_scheduled boolean not null,
  state import_state not null default 'queued',
  -- Incremented by each worker that claims the run. Only the latest attempt may write to it.
  attempt integer not null default 0,
  progress jsonb not null,
  failure text,
  started_at timestamptz not null,
  heartbeat_at timestamptz not null,
  finished_at timestamptz
);
-- One run at a time, which keeps all servers together within the source's rate limit.
create unique index import_runs_unfinished on import_runs ((true)) where finished_at is null;

create table cover_checks (
  album_id uuid primary key references albums on delete cascade,
  checked_at timestamptz not null
);

-- The pushes that succeeded in a job that failed for others. The job's retry skips them.
create table push_deliveries (
  notification_id bigint not null references notifications on delete cascade,
  token text not null references devices on delete cascade,
  primary key (notification_id, token)
);
create index on push_deliveries (token);
