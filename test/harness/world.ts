/** A real server on a throw-away database, with short ways to set the scene. */
import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { followUser } from '@runback/core/api/people';
import { saveRating } from '@runback/core/api/ratings';
import type { Call } from '@runback/core/api/route';
import { albumMbid, type InventedAlbum, toRelease } from '@runback/dev/samples/release';
import { apiCaller, type Listener, listenerOn } from '@runback/dev/server/apiClient';
import { type MovableClock, movableClock } from '@runback/dev/server/clock';
import { createDatabase, dropDatabase } from '@runback/dev/server/databases';
import { type LocalServer, type LocalServerOptions, startLocalServer } from '@runback/dev/server/localServer';
import { importReleases } from '@runback/server/catalogue/import/importReleases';
import { lockUsers } from '@runback/server/db/locks';
import { transact } from '@runback/server/db/query';
import { awardXp } from '@runback/server/seasons/awards';
import { CompiledQuery } from 'kysely';

/** A Wednesday, in a season that began on Monday the 1st. */
export const START = '2027-03-03T12:00:00Z';

export interface WorldOptions extends Pick<LocalServerOptions, 'services' | 'prepare'> {
  clock?: MovableClock;
  mediaFrom?: string;
}

export interface TestAlbum {
  id: string;
  title: string;
  trackIds: string[];
}

/** Holds each reply to its schema, stray fields included, since the server does not check its own. */
export function checked(call: Call): Call {
  return async (route, input) => {
    const reply = await call(route, input);
    assert.deepStrictEqual(reply, route.reply?.parse(reply));
    return reply;
  };
}

export function rate(listener: Listener, album: TestAlbum, values: number | (number | null)[]) {
  const tracks = album.trackIds.map((trackId, index) => ({
    trackId,
    value: Array.isArray(values) ? (values[index] ?? null) : values,
  }));
  return listener.call(saveRating, { params: { id: album.id }, body: { tracks } });
}

export async function makeFriends(one: Listener, other: Listener) {
  await one.call(followUser, { params: { id: other.id } });
  await other.call(followUser, { params: { id: one.id } });
}

export function through(server: { url: string }, listener: Listener): Listener {
  return { ...listener, call: checked(apiCaller(server.url, listener.token)) };
}

export async function createWorld({
  clock = movableClock('stopped', START),
  mediaFrom,
  ...options
}: WorldOptions = {}) {
  const name = `runback_test_${randomUUID().slice(0, 8)}`;
  const settings = {
    DATABASE_URL: await createDatabase(name, process.env.TEMPLATE_DATABASE),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'runback-media-')),
  };
  if (mediaFrom) await cp(mediaFrom, settings.MEDIA_DIR, { recursive: true });
  const servers: LocalServer[] = [];
  let made = 0;

  /** One more copy of the server, on the same database and clock. */
  async function addServer() {
    const copy = await startLocalServer({ settings: { ...settings, LOG_LEVEL: 'error' }, clock, ...options });
    servers.push(copy);
    return copy;
  }
  const server = await addServer();

  async function query<Row = Record<string, unknown>>(text: string, ...values: unknown[]) {
    return (await server.db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
  }

  return {
    ...server,
    addServer,
    query,
    anonymous: checked(apiCaller(server.url)),

    async listener({ handle = `listener${++made}`, country = 'US', isPro = false } = {}) {
      const listener = await listenerOn(server, handle, country);
      if (isPro) await query('update users set is_pro = true where id = $1', listener.id);
      return through(server, listener);
    },

    async album({
      tracks = 4,
      status = 'released',
      ...given
    }: Partial<InventedAlbum> & { tracks?: number | string[]; status?: string } = {}): Promise<TestAlbum> {
      const titles = Array.isArray(tracks)
        ? tracks
        : Array.from({ length: tracks }, (_, index) => `Song ${index + 1}`);
      const album = {
        title: `Album ${++made}`,
        artists: ['Test Artist'],
        discs: [titles.map((title) => ({ title }))],
        ...given,
      };
      await importReleases(server.db, [{ place: 'test', release: toRelease(album) }], {
        rapOnly: false,
        now: clock.now(),
      });
      const [row] = await query<TestAlbum>(
        `update albums set status = $2 where mbid = $1 returning id, title,
          array(select id from tracks where album_id = albums.id and not is_retired order by disc, position) as "trackIds"`,
        albumMbid(album),
        status,
      );
      assert(row);
      return row;
    },

    /** Puts a free listener this many Saves from the end of the month's quota. */
    async leaveQuota(listener: Listener, left: number) {
      const month = clock.now().toISOString().slice(0, 7);
      await query(
        'update users set albums_counted = 60 - $2, quota_used = 10 - $2, quota_month = $3 where id = $1',
        listener.id,
        left,
        month,
      );
    },

    /** Pays XP through the real ledger, without the deed that would earn it. */
    award({ id }: { id: string }, amount: number) {
      return transact(server.db, async (tx) => {
        await lockUsers(tx, id);
        await awardXp(tx, { userId: id, source: 'puzzle', cause: randomUUID(), amount }, clock.now());
      });
    },

    /** Moves the clock and does all that has come due. */
    async passTo(time: Date | string) {
      clock.set(time);
      await server.jobs.runDue();
    },

    async close() {
      for (const each of servers) await each.close();
      await dropDatabase(name);
      await rm(settings.MEDIA_DIR, { recursive: true });
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
