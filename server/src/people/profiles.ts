/** Public profiles, and lists of people. */
import type { FollowSide, Friend, listFollows, Profile } from '@runback/core/api/people';
import type { Reply } from '@runback/core/api/route';
import type { Page, Person } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { all, first, type Sql } from '../db/query';
import { personColumns, personJson } from '../db/shapes';
import { descending, type Paged, timeAndId, toPage } from '../http/paging';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { isCounted } from '../ratings/allowance';
import { currentTier } from '../seasons/seating';
import { follows } from './follows';

export async function readProfile(db: Db, viewer: Viewer, userId: string): Promise<Profile> {
  const profile = await first<Profile>(
    db,
    sql`select ${personJson('users.id', viewer.now)} as person, country, xp, rating_count as ratings,
        ${currentTier(sql`users.id`)} as "leagueTier",
        (select count(*) from follows where target_id = users.id) as followers,
        (select count(*) from follows where user_id = users.id) as following,
        ${follows(viewer.id, userId)} as "isFollowed", ${follows(userId, viewer.id)} as "followsMe",
        exists (select from blocks where user_id = ${viewer.id} and target_id = users.id) as "isBlocked"
      from users where id = ${userId}`,
  );
  return orNotFound(profile, 'listener');
}

/** `members` gives an id and the time it joined the list, and the latest come first. */
async function pageOfPeople<Item>(
  db: Db,
  viewer: Viewer,
  members: Sql,
  extraColumns: Sql[],
  cursor?: string,
): Promise<Page<Item>> {
  const paging = descending([sql`since`, sql`member.id`], timeAndId, cursor);
  const columns = [personColumns('users', viewer.now), ...extraColumns, paging.cursor];
  const rows = await all<Paged<Item>>(
    db,
    sql`select ${sql.join(columns)} from (${members}) member (id, since) join users using (id)
      where ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}

export function readFollows(
  db: Db,
  viewer: Viewer,
  userId: string,
  side: FollowSide,
  cursor?: string,
): Promise<Reply<typeof listFollows>> {
  const members = {
    followers: sql`select user_id, created_at from follows where target_id = ${userId}`,
    following: sql`select target_id, created_at from follows where user_id = ${userId}`,
  };
  return pageOfPeople(
    db,
    viewer,
    members[side],
    [sql`${follows(viewer.id, sql`users.id`)} as "isFollowed"`],
    cursor,
  );
}

export function readFriends(
  db: Db,
  viewer: Viewer,
  albumId?: string,
  cursor?: string,
): Promise<Page<Friend>> {
  const hasRated = sql`${isCounted(sql`users.id`, sql`${albumId ?? null}`)} as "hasRated"`;
  return pageOfPeople(
    db,
    viewer,
    sql`select friend_id, since from friends where user_id = ${viewer.id}`,
    [hasRated],
    cursor,
  );
}

export function readBlocked(db: Db, viewer: Viewer, cursor?: string): Promise<Page<Person>> {
  return pageOfPeople(
    db,
    viewer,
    sql`select target_id, created_at from blocks where user_id = ${viewer.id}`,
    [],
    cursor,
  );
}
