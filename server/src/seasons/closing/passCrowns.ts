/** Gives each crown to whoever led at a midnight, however long ago that was. */
import type { SeasonSpan } from '@runback/core/calendar';
import { sql } from 'kysely';
import { differenceWith, isEqual } from 'lodash-es';
import { type Notice, notify } from '../../activity/notify';
import type { Db } from '../../db/connect';
import { all } from '../../db/query';
import { rankKey, WORLD } from '../ranks';

interface Holder {
  scope: string;
  user_id: string;
}

/** Players who have earned XP since are wound back through the ledger. */
function leadersAt(tx: Db, season: SeasonSpan, midnight: Date): Promise<Holder[]> {
  return all(
    tx,
    sql`with standing as (
        select user_id, country, xp, reached_at, award_id from season_players
        where season = ${season.number} and reached_at < ${midnight} and user_id is not null
        union all
        select user_id, country, earlier.* from season_players player, lateral (
          select sum(amount), max(at), max(id) from xp_awards
          where user_id = player.user_id and at >= ${season.start} and at < ${midnight} having count(*) > 0
        ) earlier where season = ${season.number} and reached_at >= ${midnight}
      )
      (select ${WORLD}::text as scope, user_id from standing order by ${rankKey('standing')} limit 1)
      union all
      (select distinct on (country) country, user_id from standing
        where country is not null order by country, ${rankKey('standing')})`,
  );
}

function noticeFor({ scope, user_id }: Holder, change: 'Won' | 'Lost'): Notice {
  const notice = { userId: user_id, link: '/crowns' };
  return scope === WORLD
    ? { ...notice, kind: `crown${change}` }
    : { ...notice, kind: `countryCrown${change}`, values: { country: scope } };
}

export async function passCrowns(tx: Db, season: SeasonSpan, midnight: Date): Promise<void> {
  const leaders = await leadersAt(tx, season, midnight);
  const holders = await tx.selectFrom('crowns').select(['scope', 'user_id']).execute();
  const won = differenceWith(leaders, holders, isEqual);
  const lost = differenceWith(holders, leaders, isEqual);

  await sql`delete from crowns where scope = any(${lost.map(({ scope }) => scope)})`.execute(tx);
  await sql`with crowned as (
      insert into crowns select scope, user_id, ${midnight}
      from json_populate_recordset(null::crowns, ${JSON.stringify(won)}) returning *, nullif(scope, ${WORLD}) as country
    )
    insert into trophies (user_id, kind, cause, country, awarded_at)
    select user_id, (case when country is null then 'crown' else 'countryCrown' end)::trophy_kind, scope, country, since
    from crowned on conflict do nothing
  `.execute(tx);
  await notify(
    tx,
    [...lost.map((holder) => noticeFor(holder, 'Lost')), ...won.map((holder) => noticeFor(holder, 'Won'))],
    midnight,
  );
}
