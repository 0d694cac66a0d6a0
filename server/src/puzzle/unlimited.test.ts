import { getMe } from '@runback/core/api/account';
import { getUnlimitedPuzzle, startUnlimitedRound } from '@runback/core/api/puzzle';
import { DAY_MS } from '@runback/core/calendar';
import {
  createCoveredAlbum,
  getAnswer,
  getDailyRound,
  playRound,
  solveRound,
  submitGuess,
} from '@runback/test/puzzle';
import { refusal, test } from '@runback/test/serverTest';
import { chunk, range } from 'lodash-es';
import { describe, expect } from 'vitest';

/** Returns a user who has solved the daily puzzle, in a catalogue with `poolSize` other covers. */
async function unlockUnlimitedMode(world, poolSize) {
  const user = await world.listener();
  const dailyAlbum = await createCoveredAlbum(world);
  await solveRound(world, user, await getDailyRound(user));
  const pool = await Promise.all(range(poolSize).map(() => createCoveredAlbum(world)));
  return { user, dailyAlbum, pool };
}

function startRound(user) {
  return user.call(startUnlimitedRound, {});
}

async function collectAnswerIds(world, user, roundCount) {
  const answerIds = [];
  while (answerIds.length < roundCount)
    answerIds.push((await solveRound(world, user, await startRound(user))).answer.id);
  return answerIds;
}

test('no round starts before the daily puzzle is finished', async ({ world }) => {
  await unlockUnlimitedMode(world, 1);
  const user = await world.listener();
  await submitGuess(user, await getDailyRound(user), null);

  expect(await user.call(getUnlimitedPuzzle, {})).toEqual({ canStartRound: false, round: null });
  expect(await refusal(startRound(user))).toBe('409 daily_puzzle_unfinished');
});

test('a failed daily puzzle also unlocks unlimited mode', async ({ world }) => {
  await unlockUnlimitedMode(world, 1);
  const user = await world.listener();

  await playRound(user, await getDailyRound(user), Array(6).fill(null));

  expect(await startRound(user)).toMatchObject({ mode: 'unlimited', state: 'playing', answer: null });
});

test('every solved round pays 5 XP, also for a repeated album', async ({ world }) => {
  const { user } = await unlockUnlimitedMode(world, 1);

  await collectAnswerIds(world, user, 2);

  expect(await user.call(getMe, {})).toMatchObject({ xp: 30 + 5 + 5 });
});

test("each pass serves every album except the day's once", async ({ world }) => {
  const { user, pool } = await unlockUnlimitedMode(world, 4);

  const passes = chunk(await collectAnswerIds(world, user, 12), 4);

  expect(passes.map((answerIds) => new Set(answerIds))).toEqual(
    Array(3).fill(new Set(pool.map(({ id }) => id))),
  );
});

test('a new pass does not begin with the previous album', async ({ world }) => {
  const { user } = await unlockUnlimitedMode(world, 2);

  const answerIds = await collectAnswerIds(world, user, 12);

  expect(answerIds.filter((id, index) => id === answerIds[index - 1])).toEqual([]);
});

test('concurrent starts return the same round', async ({ world }) => {
  const { user } = await unlockUnlimitedMode(world, 3);

  const rounds = await Promise.all(range(5).map(() => startRound(user)));

  expect(rounds).toEqual(Array(5).fill(rounds[0]));
});

test("a start is refused when only the day's album has a cover", async ({ world }) => {
  const { user } = await unlockUnlimitedMode(world, 0);

  expect(await refusal(startRound(user))).toBe('409 no_puzzle_album');
});

test("a guess in another user's round is refused", async ({ world }) => {
  const { user, pool } = await unlockUnlimitedMode(world, 1);
  const round = await startRound(user);

  expect(await refusal(submitGuess(await world.listener(), round, pool[0].id))).toBe('404 not_found');
});

test('a round in progress resumes on the next day', async ({ world }) => {
  const { user } = await unlockUnlimitedMode(world, 1);
  const round = await playRound(user, await startRound(user), [null]);

  world.clock.advance(DAY_MS);

  expect(await user.call(getUnlimitedPuzzle, {})).toEqual({ canStartRound: false, round });
  expect(await solveRound(world, user, round)).toMatchObject({ xp: 5 });
});

describe("a round in progress whose album becomes the day's", () => {
  async function createExpiredRound(world) {
    const { user, dailyAlbum } = await unlockUnlimitedMode(world, 1);
    const round = await startRound(user);
    world.clock.advance(DAY_MS);
    return { user, round, otherAlbum: dailyAlbum, dailyRound: await getDailyRound(user) };
  }

  test('is not returned and accepts no guess', async ({ world }) => {
    const { user, round } = await createExpiredRound(world);

    expect(await user.call(getUnlimitedPuzzle, {})).toMatchObject({ round: null });
    expect(await refusal(submitGuess(user, round, null))).toBe('409 puzzle_expired');
  });

  test('is replaced by the next start', async ({ world }) => {
    const { user, otherAlbum, dailyRound } = await createExpiredRound(world);
    await solveRound(world, user, dailyRound);

    expect(await getAnswer(world, await startRound(user))).toMatchObject({ id: otherAlbum.id });
  });
});
