create type post_kind as enum ('review', 'thread', 'reply');
create type report_reason as enum ('spam', 'abuse', 'leak', 'other');
create type list_kind as enum ('ranked', 'tier');
create type list_tier as enum ('S', 'A', 'B', 'C', 'D');

-- Reviews and threads are root posts. A deleted root post that has replies remains as a tombstone,
-- in which user_id and body are null.
create table posts (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  album_id uuid not null references albums on delete cascade,
  user_id uuid references users,
  kind post_kind not null,
  -- Always a root post. A reply to another reply stores that reply's author in recipient_id.
  parent_id uuid references posts on delete cascade,
  recipient_id uuid references users on delete set null,
  body text check (char_length(body) between 1 and 2000),
  is_hidden boolean not null default false,
  -- An editor has approved the current body, so reports no longer hide it.
  is_restored boolean not null default false,
  -- The time of the first report since the last editor decision.
  reported_at timestamptz,
  created_at timestamptz not null,
  edited_at timestamptz,
  check ((kind = 'reply') = (parent_id is not null)),
  check ((user_id is null) = (body is null))
);
create unique index posts_one_review on posts (user_id, album_id) where kind = 'review';
create index on posts (album_id, kind, sequence_number);
create index on posts (parent_id, sequence_number) where parent_id is not null;
create index on posts (user_id, created_at);
create index on posts (recipient_id) where recipient_id is not null;
create index posts_reported on posts ((not is_hidden), reported_at, id) where reported_at is not null;

-- Open reports only. An editor decision deletes them.
create table post_reports (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  reason report_reason not null,
  primary key (post_id, user_id)
);
create index on post_reports (user_id);

-- The only way to delete posts: for their author, for an editor, and when a user is deleted.
create function delete_posts(post_ids uuid[]) returns void language plpgsql as $$
declare
  root_ids uuid[] := array(select distinct coalesce(parent_id, id) from posts where id = any(post_ids));
begin
  -- Waits for concurrent replies, so that the last statement sees them and keeps their root post.
  perform from posts where id = any(root_ids || post_ids) order by sequence_number for update;

  delete from post_reports where post_id = any(post_ids);
  -- The link of a 'replied' notification ends with the reply's id.
  delete from notifications using posts
  where posts.id = any(post_ids) and actor_id = posts.user_id and right(link, 36) = posts.id::text;
  delete from posts where id = any(post_ids) and kind = 'reply';
  update posts set user_id = null, body = null, is_hidden = false, reported_at = null, edited_at = null
  where id = any(post_ids);
  delete from posts
  where id = any(root_ids) and user_id is null
    and not exists (select from posts reply where reply.parent_id = posts.id);
end $$;

create function delete_user_posts() returns trigger language plpgsql as $$
begin
  perform delete_posts(array(select id from posts where user_id = old.id));
  return old;
end $$;
create trigger delete_user_posts before delete on users for each row execute function delete_user_posts();

create table lists (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  title text not null check (char_length(title) between 1 and 100),
  kind list_kind not null,
  updated_at timestamptz not null
);
create index on lists (user_id, updated_at, id);

create table list_items (
  list_id uuid not null references lists on delete cascade,
  position smallint not null,
  album_id uuid not null references albums on delete cascade,
  -- Null in a ranked list, and for an album of a tier list that has no tier yet.
  tier list_tier,
  primary key (list_id, position),
  unique (album_id, list_id)
);
