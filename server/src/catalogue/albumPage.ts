/** The album page, in one statement. */
import type { Album } from '@runback/core/api/catalogue';
import { type Allowance, ratingBar } from '@runback/core/quota';
import { isClassic } from '@runback/core/score';
import { sql } from 'kysely';
import { keyBy } from 'lodash-es';
import { createBatchedRead, toOpaqueArray } from '../db/batch';
import type { Db } from '../db/connect';
import { all, type Sql } from '../db/query';
import { albumColumns, jsonList, jsonRow, personJson } from '../db/shapes';
import { selectHasAlert } from '../discover/alerts';
import { selectAwaitedEntries, visibleStats } from '../duels/sealing';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { allowanceJson, isCounted } from '../ratings/allowance';
import { savedTracksJson } from '../ratings/savedTracks';

interface AlbumRow extends Omit<Album, 'bar' | 'myRating'> {
  requestIndex: number;
  allowance: Allowance;
  isCounted: boolean;
  rating: Omit<NonNullable<Album['myRating']>, 'state' | 'isClassic'> | null;
}

interface AlbumRequest {
  userId: string;
  albumId: string;
  now: Date;
}

/** Selects one row per request whose album exists. */
function selectAlbumPages(requests: readonly AlbumRequest[]): Sql<AlbumRow> {
  // The requests of a batch arrived within one event loop iteration, so they share the latest time.
  const viewer = {
    id: sql.ref('request.viewer_id'),
    now: new Date(Math.max(...requests.map(({ now }) => now.getTime()))),
  };
  const viewerIds = toOpaqueArray(
    requests.map(({ userId }) => userId),
    'uuid',
  );
  const albumIds = toOpaqueArray(
    requests.map(({ albumId }) => albumId),
    'uuid',
  );
  const artists = sql`select id, name from album_artists join artists on id = artist_id
    where album_id = albums.id order by position`;
  // `stats` has no row while the album is sealed, and every figure made from others' scores hangs on it.
  const tracks = sql`select id, title, disc, position, duration_ms as "durationMs", featuring,
      preview_url as "previewUrl", is_interlude_hint as "isInterludeHint",
      (select score from track_stats where track_id = tracks.id and stats.count > 0) as average
    from tracks where album_id = albums.id and not is_retired order by disc, position`;
  const followed = sql`select ${personJson('latest.user_id', viewer.now)} as person, score from (
      select theirs.user_id, theirs.score from follows
      join ratings theirs on theirs.user_id = target_id and theirs.album_id = stats.album_id
      where follows.user_id = ${viewer.id} order by saved_at desc limit 20
    ) latest`;
  const history = sql`select score, at from (
      select * from score_history where rating_id = ratings.id order by id desc limit 100
    ) latest order by id`;
  const rating = sql`select score, ${savedTracksJson(sql`ratings.id`)} as tracks, ${jsonList(history)} as history
    from ratings where user_id = ${viewer.id} and album_id = albums.id`;
  const duels = sql`select duel_id as id, ${personJson('awaited.rival_id', viewer.now)} as rival, expires_at as "expiresAt"
    from ${selectAwaitedEntries(viewer)} awaited where album_id = albums.id and stats.album_id is null order by expires_at`;

  return sql`select ${albumColumns('albums')}, ${jsonList(artists)} as artists, ${jsonList(tracks)} as tracks,
      ${jsonRow(sql`select stats.score, stats.count where stats.count is not null`)} as community, stats.spread,
      ${jsonList(followed)} as followed, ${jsonRow(rating)} as rating, ${jsonList(duels)} as duels,
      ${selectHasAlert(viewer)},
      ${allowanceJson(viewer.id)} as allowance, ${isCounted(viewer.id, sql`albums.id`)} as "isCounted",
      request.ordinal - 1 as "requestIndex"
    from unnest(${viewerIds}, ${albumIds}) with ordinality request (viewer_id, requested_id, ordinal)
    join albums on albums.id = requested_id
    left join lateral ${visibleStats(viewer)} stats on stats.album_id = albums.id`;
}

const findAlbumRow = createBatchedRead(async (db, requests: readonly AlbumRequest[]) => {
  const rowsByIndex = keyBy(await all(db, selectAlbumPages(requests)), 'requestIndex');
  return requests.map((_, index) => rowsByIndex[index]);
});

export async function readAlbum(db: Db, viewer: Viewer, albumId: string): Promise<Album> {
  const row = orNotFound(await findAlbumRow(db, { userId: viewer.id, albumId, now: viewer.now }), 'album');
  const { allowance, isCounted: _, requestIndex, rating, ...album } = row;
  const bar = ratingBar(allowance, row, viewer.now);
  const myRating = rating && { state: 'final' as const, isClassic: isClassic(rating.score), ...rating };
  if (bar !== 'pro_required') return { ...album, myRating, bar };

  // Without Pro the vault's tracks are withheld. A lapsed member still sees the ones they scored.
  const scored = new Set(rating?.tracks.map((track) => track.trackId));
  const tracks = album.tracks
    .filter(({ id }) => scored.has(id))
    .map((track) => ({ ...track, previewUrl: null }));
  return { ...album, tracks, myRating, bar };
}
