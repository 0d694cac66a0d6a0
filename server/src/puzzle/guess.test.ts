import { randomUUID } from 'node:crypto';
import { getMe } from '@runback/core/api/account';
import { getDailyPuzzle, getUnlimitedPuzzle, submitPuzzleGuess } from '@runback/core/api/puzzle';
import { createCoveredAlbum, getDailyRound, playRound, submitGuess } from '@runback/test/puzzle';
import { refusal } from '@runback/test/serverTest';
import { createWorld, through } from '@runback/test/world';
import { range } from 'lodash-es';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

// The tests share one day's puzzle, and each plays it as a new user.
let world, secondServer, answer, wrongAlbum, user, round;

beforeAll(async () => {
  world = await createWorld();
  secondServer = await world.addServer();
  answer = await createCoveredAlbum(world);
  wrongAlbum = await world.album();
});
afterAll(() => world.close());
beforeEach(async () => {
  user = await world.listener();
  round = await getDailyRound(user);
});

async function getXp() {
  return (await user.call(getMe, {})).xp;
}

/** Sends every body to both servers at once, and returns the number of accepted guesses. */
async function submitConcurrently(bodies) {
  const outcomes = await Promise.all(
    [user, through(secondServer, user)].flatMap(({ call }) =>
      bodies.map((body) => refusal(call(submitPuzzleGuess, { params: round, body }))),
    ),
  );
  expect(outcomes.filter((outcome) => !/^(409|not refused)/.test(outcome))).toEqual([]);
  return outcomes.filter((outcome) => outcome === 'not refused').length;
}

test('a solve on the third guess pays 20 XP and reveals the answer', async () => {
  const solvedRound = await playRound(user, round, [wrongAlbum.id, null, answer.id]);

  expect(solvedRound).toMatchObject({
    state: 'solved',
    xp: 20,
    answer: { id: answer.id, coverUrl: answer.coverUrl },
  });
  expect(await getXp()).toBe(20);
});

test("a solve returns the user's new ranks", async () => {
  const { ranks } = await submitGuess(user, round, answer.id);

  expect(ranks).toEqual({
    week: { from: null, to: expect.any(Number) },
    season: { from: null, to: expect.any(Number) },
  });
});

test('the sixth wrong guess ends the round with the answer and no XP', async () => {
  const failedRound = await playRound(user, round, [null, null, null, null, null, wrongAlbum.id]);

  expect(failedRound).toMatchObject({ state: 'failed', xp: 0, answer: { id: answer.id } });
  expect(await getXp()).toBe(0);
});

test('a second daily play is refused', async () => {
  await submitGuess(user, round, answer.id);

  expect(await refusal(submitGuess(user, round, answer.id))).toBe('409 puzzle_finished');
});

test('each guess returns the next finer grid', async () => {
  const gridSizes = [];
  while (round.state === 'playing') {
    gridSizes.push(round.grid.size);
    round = await playRound(user, round, [null]);
  }

  expect(gridSizes).toEqual([4, 6, 9, 13, 20, 32]);
});

test('a round resumes on another server with its guesses and grid', async () => {
  const expectedRound = await playRound(user, round, [null, wrongAlbum.id]);

  const resumedRound = await getDailyRound(through(secondServer, user));

  expect(resumedRound).toEqual(expectedRound);
  expect(resumedRound.guesses).toMatchObject([null, { id: wrongAlbum.id }]);
});

test("one user's guesses do not change another's round", async () => {
  await playRound(await world.listener(), round, [null, answer.id]);

  expect(await getDailyRound(user)).toEqual(round);
});

test('no reply contains the id, title or cover address of the answer before the round ends', async () => {
  const replies = [round];
  for (const albumId of [wrongAlbum.id, null, null, null, null]) {
    const result = await submitGuess(user, round, albumId);
    round = result.round;
    replies.push(result, await user.call(getDailyPuzzle, {}), await user.call(getUnlimitedPuzzle, {}));
  }

  for (const secret of [answer.id, answer.title, answer.coverUrl])
    expect(JSON.stringify(replies)).not.toContain(secret);
});

test('concurrent correct guesses pay once', async () => {
  const acceptedCount = await submitConcurrently(
    [1, 1, 1, 2, 3].map((guessNumber) => ({ guessNumber, albumId: answer.id })),
  );

  expect(acceptedCount).toBe(1);
  expect(await getXp()).toBe(30);
});

test('concurrent guesses cannot exceed six', async () => {
  await playRound(user, round, [null, null, null, null, null]);

  const acceptedCount = await submitConcurrently(range(5).map(() => ({ guessNumber: 6, albumId: null })));

  expect(acceptedCount).toBe(1);
  expect((await getDailyRound(user)).guesses).toHaveLength(6);
});

test('a repeated request uses one guess', async () => {
  await submitGuess(user, round, null);

  expect(await refusal(submitGuess(user, round, null))).toBe('409 guess_out_of_order');
  expect((await getDailyRound(user)).guesses).toHaveLength(1);
});

test('an album cannot be guessed twice', async () => {
  expect(await refusal(playRound(user, round, [wrongAlbum.id, wrongAlbum.id]))).toBe('409 already_guessed');
});

test.each([
  [{ guessNumber: 1, albumId: '00000000-0000-4000-8000-000000000000' }, '404 not_found'],
  [{ guessNumber: 1, albumId: 'a\0' }, '400 bad_input'],
  [{ guessNumber: 1 }, '400 bad_input'],
  [{ guessNumber: 7, albumId: null }, '400 bad_input'],
  [{ guessNumber: 2, albumId: null }, '409 guess_out_of_order'],
])('the guess %j is refused with %s and uses no guess', async (body, expectedError) => {
  expect(await refusal(user.call(submitPuzzleGuess, { params: round, body }))).toBe(expectedError);
  expect(await getDailyRound(user)).toEqual(round);
});

test('a guess in an unknown round is refused', async () => {
  expect(await refusal(submitGuess(user, { ...round, id: randomUUID() }, null))).toBe('404 not_found');
});

test('deleting a user deletes their rounds', async () => {
  await submitGuess(user, round, answer.id);

  await world.query('delete from users where id = $1', user.id);

  expect(await world.query('select from puzzle_rounds where user_id = $1', user.id)).toEqual([]);
});
