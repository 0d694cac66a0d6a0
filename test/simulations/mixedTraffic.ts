/** Seeded random API traffic that records which outcomes each user could have been promised. */
import { base, Faker } from '@faker-js/faker';
import { requestCode } from '@runback/core/api/account';
import { acceptDuel, createDuel } from '@runback/core/api/duels';
import { deleteRating } from '@runback/core/api/ratings';
import { getStandings } from '@runback/core/api/seasons';
import { rate, through } from '../harness/world';

export function createTraffic({ albums, getServers, seed }) {
  const random = new Faker({ locale: base, seed });
  /** Keyed by "userId albumId": the last acknowledged score and any attempted since. `null` is no rating. */
  const possibleScores = new Map();
  /** An HTTP status, or 0 when the connection failed. */
  const errorStatuses = new Set();

  function connectUser(user) {
    return through(random.helpers.arrayElement(getServers()), user);
  }

  async function writeRating(user, album, score) {
    const key = `${user.id} ${album.id}`;
    try {
      if (score === null) await connectUser(user).call(deleteRating, { params: album });
      else await rate(connectUser(user), album, score);
      possibleScores.set(key, [score]);
    } catch (error) {
      // After a 5xx response or a lost connection, the write may or may not have committed.
      if (!(error.status < 500)) possibleScores.set(key, [...(possibleScores.get(key) ?? [null]), score]);
      throw error;
    }
  }

  function saveRating(user, album) {
    return writeRating(user, album, random.number.int(100) / 10);
  }

  async function playDuel(user, album, friend) {
    const params = await connectUser(user).call(createDuel, {
      body: { opponentId: friend.id, albumId: album.id },
    });
    await connectUser(friend).call(acceptDuel, { params });
    await saveRating(user, album);
    await saveRating(friend, album);
  }

  const operations = [
    { weight: 8, value: saveRating },
    { weight: 2, value: playDuel },
    { weight: 1, value: (user, album) => saveRating(user, album).then(() => writeRating(user, album, null)) },
    {
      weight: 2,
      value: (user) => connectUser(user).call(getStandings, { params: { season: 'current' }, query: {} }),
    },
    {
      weight: 1,
      value: (user) =>
        connectUser(user).call(requestCode, { body: { email: `${user.handle}@runback.test` } }),
    },
  ];

  return {
    possibleScores,
    errorStatuses,
    /** `friendPairs` must not be in use by a concurrent call. */
    async runOperation(friendPairs) {
      const [user, friend] = random.helpers.shuffle(random.helpers.arrayElement(friendPairs));
      try {
        await random.helpers.weightedArrayElement(operations)(
          user,
          random.helpers.arrayElement(albums),
          friend,
        );
      } catch (error) {
        if (error.code === 'ERR_ASSERTION') throw error;
        errorStatuses.add(error.status ?? 0);
      }
    },
  };
}
