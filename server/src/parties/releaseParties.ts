/** The editors' schedule of public release parties. */
import type { ListedParty, ReleasePartyInput } from '@runback/core/api/parties';
import type { Page } from '@runback/core/api/shapes';
import { DAY_MS, later } from '@runback/core/calendar';
import { PARTY_IDLE_TIMEOUT_MS } from '@runback/core/party';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { all, first } from '../db/query';
import { descending, type Paged, timeAndId, toPage } from '../http/paging';
import { badInput, orNotFound, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { newJoinCode } from '../people/invites';
import { selectListedParties } from './read';

const MAX_LEAD_TIME_MS = 366 * DAY_MS;

interface ScheduleColumns {
  host_id: string;
  starts_at: Date;
  last_active_at: Date;
}

/** A start within the last hour is accepted, so that an editor can replace an absent host. */
async function validateSchedule(db: Db, viewer: Viewer, input: ReleasePartyInput): Promise<ScheduleColumns> {
  const { now } = viewer;
  const startsAt = new Date(input.startsAt);
  if (startsAt <= later(now, -PARTY_IDLE_TIMEOUT_MS) || startsAt > later(now, MAX_LEAD_TIME_MS))
    throw badInput('Choose a start between now and a year from now.', 'bad_start_time');

  const handle = input.hostHandle?.trim().toLowerCase();
  const host = await first<{ id: string; isPro: boolean }>(
    db,
    sql`select id, is_pro as "isPro" from users where ${handle ? sql`lower(handle) = ${handle}` : sql`id = ${viewer.id}`}`,
  );
  if (!host) throw badInput('Nobody has that handle.', 'unknown_host');

  const album = await db
    .selectFrom('albums')
    .select('status')
    .where('id', '=', input.albumId)
    .executeTakeFirst();
  if (orNotFound(album, 'album').status === 'vault' && !host.isPro)
    throw wrongState('host_not_pro', 'The host needs Pro for an album from the vault.');
  return { host_id: host.id, starts_at: startsAt, last_active_at: startsAt > now ? startsAt : now };
}

export async function readReleaseParty(db: Db, viewer: Viewer, partyId: string): Promise<ListedParty> {
  const party = await first<ListedParty>(
    db,
    sql`${selectListedParties(viewer)} where id = ${partyId} and is_release`,
  );
  return orNotFound(party, 'release party');
}

export async function readReleaseParties(
  db: Db,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<ListedParty>> {
  const paging = descending([sql`starts_at`, sql`id`], timeAndId, cursor);
  const rows = await all<Paged<ListedParty>>(
    db,
    sql`${selectListedParties(viewer, [paging.cursor])} where is_release and ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}

export async function scheduleReleaseParty(
  db: Db,
  viewer: Viewer,
  input: ReleasePartyInput,
): Promise<ListedParty> {
  const schedule = await validateSchedule(db, viewer, input);
  const { id } = await db
    .insertInto('parties')
    .values({ ...schedule, album_id: input.albumId, is_release: true, code: newJoinCode() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readReleaseParty(db, viewer, id);
}

export async function updateReleaseParty(
  db: Db,
  viewer: Viewer,
  partyId: string,
  input: Omit<ReleasePartyInput, 'albumId'>,
): Promise<ListedParty> {
  const { album } = await readReleaseParty(db, viewer, partyId);
  const schedule = await validateSchedule(db, viewer, { ...input, albumId: album.id });
  const updatedRow = await db
    .updateTable('parties')
    .set(schedule)
    .where('id', '=', partyId)
    .where('state', '=', 'lobby')
    .returning('id')
    .executeTakeFirst();
  if (!updatedRow) throw wrongState('party_started', 'This party has already started.');
  return readReleaseParty(db, viewer, partyId);
}

export async function deleteReleaseParty(db: Db, partyId: string): Promise<void> {
  const deletedRow = await db
    .deleteFrom('parties')
    .where('id', '=', partyId)
    .where('is_release', '=', true)
    .returning('id')
    .executeTakeFirst();
  orNotFound(deletedRow, 'release party');
}
