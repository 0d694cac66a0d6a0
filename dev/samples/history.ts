/** Plays the days of a finished season and of the current one so far. */
import { getMe } from '@runback/core/api/account';
import { followArtist, listPopularArtists } from '@runback/core/api/catalogue';
import { acceptDuel, createDuel } from '@runback/core/api/duels';
import { followUser } from '@runback/core/api/people';
import { recordVisit } from '@runback/core/api/seasons';
import { DAY_MS, dayStart, HOUR_MS, later } from '@runback/core/calendar';
import { OPEN_ALBUMS } from '@runback/core/quota';
import { playBlindDuel, type Player, rate, type Scene, startBlindDuel } from './scene';

const CIRCLE_SIZE = 7;

/** The friends who duel each other. The completist has no quota left for it. */
function circleOf({ players }: Scene): Player[] {
  return players.filter(({ appetite }) => appetite < 0.7).slice(0, CIRCLE_SIZE);
}

async function makeFriends(scene: Scene): Promise<void> {
  const circle = circleOf(scene);
  for (const player of scene.players) {
    const followed = [
      ...(circle.includes(player) ? circle : []),
      ...scene.random.helpers.arrayElements(scene.players, 3),
    ];
    for (const { id } of followed.filter((other) => other !== player))
      await player.call(followUser, { params: { id } });
  }
}

async function playDay(scene: Scene, day: Date, now: Date): Promise<void> {
  const { server, random, players } = scene;
  const daysAgo = (dayStart(now).getTime() - day.getTime()) / DAY_MS;
  server.clock.set(day);
  await server.jobs.runDue();

  server.clock.set(later(day, Math.min(12 * HOUR_MS, (now.getTime() - day.getTime()) / 2)));
  const regulars = players.filter((_, index) => daysAgo < 3 + ((index * 17 + 9) % 43));
  await Promise.all(regulars.map((player) => player.call(recordVisit, { body: { timeZone: 'UTC' } })));

  for (const player of random.helpers.shuffle(players)) {
    const albums = Math.round(player.appetite * random.number.float({ max: 2 }));
    for (let count = 0; count < albums && player.rated.size < OPEN_ALBUMS; count += 1)
      await rate(scene, player);
  }

  const [regular, ...friends] = circleOf(scene).filter(({ rated }) => rated.size < OPEN_ALBUMS - 5);
  const [one, other] = random.helpers.shuffle(friends);
  const challenger = daysAgo % 3 === 1 ? regular : one;
  const opponent = daysAgo % 6 === 1 ? friends[0] : other;
  if (challenger && opponent && daysAgo % 3 !== 0) await playBlindDuel(scene, challenger, opponent);
}

/** Leaves the first sample account with a duel in each open state. */
async function createOpenDuels(scene: Scene): Promise<void> {
  const [regular, first, second, third] = circleOf(scene) as [Player, Player, Player, Player];
  await first.call(createDuel, { body: { opponentId: regular.id } });
  // This album stays sealed. A blind draw could pick a popular one, whose page the tests and screenshots use.
  const albumId = scene.albumIds.findLast((id) => !regular.rated.has(id) && !second.rated.has(id));
  const { id } = await second.call(createDuel, { body: { opponentId: regular.id, albumId } });
  await regular.call(acceptDuel, { params: { id } });
  await rate(scene, second, albumId);
  await rate(scene, regular, (await startBlindDuel(regular, third)).album?.id);
}

export async function playHistory(scene: Scene, firstMonday: Date, now: Date): Promise<void> {
  await makeFriends(scene);
  for (let day = firstMonday; day <= now; day = later(day, DAY_MS)) await playDay(scene, day, now);
  await createOpenDuels(scene);

  for (const player of scene.players.slice(0, 3)) {
    for (const { id } of (await player.call(listPopularArtists, {})).slice(0, 10))
      await player.call(followArtist, { params: { id } });
    if (player.handle !== 'completist') continue;
    while ((await player.call(getMe, {})).quota.left) await rate(scene, player);
  }
}
