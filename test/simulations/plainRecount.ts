/** The game's results worked out from the ledger alone, in the plainest way and with none of its code. */
import { chunk, groupBy, sortBy, uniq } from 'lodash-es';

const DAY = 86_400_000;
const TIERS = ['Bronze', 'Silver', 'Gold', 'Platinum', 'Diamond', 'Legend'];

/** `awards` are in the order they were earned. */
function ranking(awards) {
  const totals = new Map();
  awards.forEach(({ user, amount }, order) =>
    totals.set(user, { user, order, xp: amount + (totals.get(user)?.xp ?? 0) }),
  );
  return sortBy([...totals.values()], ({ xp }) => -xp, 'order').map(({ user }) => user);
}

export function plainRecount({ ledger, countryOf, start, days }) {
  const between = (from, to) => ledger.filter(({ at }) => at >= start + from * DAY && at < start + to * DAY);
  const tiers = new Map();
  const trophies = new Set();
  const weekRanks = [];
  const seasonRanks = [];
  let crowns = {};

  for (let day = 1; day <= days; day += 1) {
    const season = Math.ceil(day / 28);
    const table = ranking(between((season - 1) * 28, day));

    const leaders = Object.fromEntries(
      table.toReversed().flatMap((user) => [
        ['world', user],
        [countryOf[user], user],
      ]),
    );
    crowns = Object.fromEntries(
      Object.entries(leaders).map(([scope, user]) => [
        scope,
        crowns[scope]?.user === user ? crowns[scope] : { user, day },
      ]),
    );
    for (const [scope, user] of Object.entries(leaders))
      trophies.add(`${user} ${scope === 'world' ? 'crown' : 'countryCrown'}`);

    if (day % 7 === 0) {
      const awards = between(day - 7, day);
      const byTier = groupBy(uniq(awards.map(({ user }) => user)), (user) => tiers.get(user) ?? 0);
      for (const [tier, group] of Object.entries(byTier).flatMap(([key, users]) =>
        chunk(users, 20).map((each) => [Number(key), each]),
      )) {
        ranking(awards.filter(({ user }) => group.includes(user))).forEach((user, index) => {
          const step = index < 5 ? 1 : -Number(index >= group.length - 5);
          tiers.set(user, Math.min(5, Math.max(0, tier + step)));
          weekRanks.push(`${user} ${day} ${TIERS[tier]} ${index + 1} ${TIERS[tiers.get(user)]}`);
          const metal = [tier === 5 ? 'diamond' : 'gold', 'silver', 'bronze', 'bronze', 'bronze'][index];
          if (metal) trophies.add(`${user} league ${metal} ${day}`);
        });
      }
    }

    if (day % 28 === 0) {
      table.forEach((user, index) => {
        seasonRanks.push(`${user} ${season} ${index + 1}`);
        if (index < 10)
          trophies.add(`${user} season ${['diamond', 'gold', 'silver'][index] ?? 'bronze'} ${day}`);
        else if (index < 100) trophies.add(`${user} rank ${day}`);
      });
    }
  }

  return {
    weekRanks: weekRanks.sort(),
    seasonRanks: seasonRanks.sort(),
    crowns: Object.entries(crowns)
      .map(([scope, { user, day }]) => `${user} ${scope} ${day}`)
      .sort(),
    trophies: [...trophies].sort(),
  };
}
