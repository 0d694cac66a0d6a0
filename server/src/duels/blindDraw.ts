import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { first } from '../db/query';
import { wrongState } from '../http/refusal';
import { isCounted } from '../ratings/allowance';

/** More ratings make a steadier target, so the draw takes the most rated of a few. */
const SHORTLIST = 5;

/** Draws a released album that others have rated, and that neither player has rated or is duelling on. */
export async function drawAlbum(db: Db, playerId: string, rivalId: string, now: Date): Promise<string> {
  const eligible = sql`select album_id, count from album_stats stats
    where count > 0 and (select status from albums where id = album_id) = 'released'
      and not ${isCounted(playerId, sql`stats.album_id`)} and not ${isCounted(rivalId, sql`stats.album_id`)}
      and album_id <> all(array(
        select claimed_album_id from duel_players join duels on id = duel_id
        where user_id in (${playerId}, ${rivalId}) and ended_at is null and expires_at > ${now}
          and claimed_album_id is not null
      ))`;
  // Ids are random, so the albums that follow a random one are a random few, found without a scan.
  const start = randomUUID();
  const few = sql`limit ${sql.lit(SHORTLIST)}`;
  const drawn = await first<{ album_id: string }>(
    db,
    sql`select album_id from (
        (${eligible} and album_id >= ${start} order by album_id ${few})
        union all (${eligible} and album_id < ${start} order by album_id ${few}) ${few}
      ) shortlist order by count desc limit 1`,
  );
  if (!drawn)
    throw wrongState(
      'no_blind_album',
      'There is no album left that others have rated and that is new to you both. Pick an album instead.',
    );
  return drawn.album_id;
}
