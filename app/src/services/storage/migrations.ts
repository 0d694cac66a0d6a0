/** The device's SQLite schema. `user_version` is the number of entries applied, so only append. */
export const MIGRATIONS: readonly string[] = [
  `create table drafts (
    user_id text not null,
    album_id text not null,
    draft text not null,
    primary key (user_id, album_id)
  );
  create table draft_changes (
    id integer primary key autoincrement,
    user_id text not null,
    album_id text not null,
    stamp text not null unique,
    change text not null,
    is_rejected integer not null default 0
  );
  create index draft_changes_album on draft_changes (user_id, album_id);
  create table draft_revisions (user_id text primary key, revision integer not null);
  create table query_cache (
    user_id text not null,
    key text not null,
    expires_at integer,
    value text not null,
    primary key (user_id, key)
  );
  create index query_cache_expiry on query_cache (expires_at);
  create table preferences (scope text not null, key text not null, value text not null, primary key (scope, key));`,
];
