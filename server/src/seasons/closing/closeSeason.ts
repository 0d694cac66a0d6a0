/** Gives everyone with XP a result, and the best their cups and rank trophies. */
import type { SeasonSpan } from '@runback/core/calendar';
import { SEASON_PRIZES } from '@runback/core/season';
import { sql } from 'kysely';
import { notifyFrom } from '../../activity/notify';
import type { Db } from '../../db/connect';
import { rankKey } from '../ranks';

export async function closeSeason(tx: Db, { number, end }: SeasonSpan): Promise<void> {
  await sql`with results as (
      insert into season_results (user_id, season, rank)
      select * from (
        select user_id, season, row_number() over (order by ${rankKey('player')})
        from season_players player where season = ${number}
      ) ranked where user_id is not null order by user_id
      returning user_id, season, rank
    )
    insert into trophies (user_id, kind, cause, level, season, rank, awarded_at)
    select user_id, (case when cup is null then 'rank' else 'season' end)::trophy_kind, season::text, cup, season, rank, ${end}
    from results join json_to_recordset(${JSON.stringify(SEASON_PRIZES)}) prize ("from" int, "to" int, cup metal)
      on rank between "from" and "to"
  `.execute(tx);

  await notifyFrom(
    tx,
    sql`select user_id, 'seasonResult', null::uuid, null::uuid, '/seasons/' || season || '/me',
        jsonb_build_object('season', season, 'rank', rank)
      from season_results where season = ${number}`,
    end,
  );
}
