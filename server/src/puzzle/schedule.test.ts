import { randomUUID } from 'node:crypto';
import { listScheduledPuzzles, schedulePuzzle, unschedulePuzzle } from '@runback/core/api/puzzle';
import { DAY_MS } from '@runback/core/calendar';
import { getPuzzleDay } from '@runback/core/puzzle';
import { createEditor } from '@runback/test/editor';
import { createCoveredAlbum, getAnswer, getDailyRound, submitGuess } from '@runback/test/puzzle';
import { allPages, refusal, test as serverTest } from '@runback/test/serverTest';
import { expect } from 'vitest';

const TODAY = '2027-03-03';
const TOMORROW = '2027-03-04';

const test = serverTest.extend({
  editor: async ({ world }, provide) => provide(await createEditor(world)),
  album: async ({ world }, provide) => provide(await createCoveredAlbum(world)),
  otherAlbum: async ({ world }, provide) => provide(await createCoveredAlbum(world)),
});

function scheduleAlbum(user, day, album) {
  return user.call(schedulePuzzle, { params: { day }, body: { albumId: album.id } });
}

test("an editor's album is the puzzle on its day, even if it was used before", async ({
  world,
  editor,
  album,
}) => {
  await createCoveredAlbum(world);
  await scheduleAlbum(editor, TODAY, album);
  await scheduleAlbum(editor, TOMORROW, album);

  world.clock.advance(DAY_MS);

  expect(await getAnswer(world, await getDailyRound(await world.listener()))).toMatchObject({ id: album.id });
});

test('a guess at a replaced cover is refused and uses no guess', async ({ editor, album, otherAlbum }) => {
  await scheduleAlbum(editor, TODAY, album);
  const replacedRound = await getDailyRound(editor);

  await scheduleAlbum(editor, TODAY, otherAlbum);

  expect(await refusal(submitGuess(editor, replacedRound, album.id))).toBe('404 not_found');
  expect(await submitGuess(editor, await getDailyRound(editor), otherAlbum.id)).toMatchObject({
    round: { xp: 30 },
  });
});

test('a day cannot change after its first guess', async ({ editor, album, otherAlbum }) => {
  await scheduleAlbum(editor, TODAY, album);
  await scheduleAlbum(editor, TOMORROW, otherAlbum);

  await submitGuess(editor, await getDailyRound(editor), null);

  expect(await refusal(scheduleAlbum(editor, TODAY, otherAlbum))).toBe('409 puzzle_locked');
  expect(await refusal(editor.call(unschedulePuzzle, { params: { day: TODAY } }))).toBe('409 puzzle_locked');
  expect(await allPages(editor, listScheduledPuzzles)).toMatchObject([
    { day: TOMORROW, isLocked: false },
    { day: TODAY, isLocked: true, album: { id: album.id } },
  ]);
});

test('of a concurrent replacement and first guess, exactly one succeeds', async ({
  world,
  editor,
  album,
  otherAlbum,
}) => {
  for (let attempt = 0; attempt < 10; attempt += 1) {
    world.clock.advance(DAY_MS);
    const day = getPuzzleDay(world.clock.now());
    await scheduleAlbum(editor, day, album);
    const round = await getDailyRound(editor);

    const outcomes = await Promise.all([
      refusal(scheduleAlbum(editor, day, otherAlbum)),
      refusal(submitGuess(editor, round, null)),
    ]);

    expect(outcomes).toBeOneOf([
      ['not refused', '404 not_found'],
      ['409 puzzle_locked', 'not refused'],
    ]);
  }
});

test("an album is drawn after the editor's is removed", async ({ editor, album }) => {
  await scheduleAlbum(editor, TODAY, album);

  await editor.call(unschedulePuzzle, { params: { day: TODAY } });
  await getDailyRound(editor);

  expect(await allPages(editor, listScheduledPuzzles)).toMatchObject([{ day: TODAY, isEditorPick: false }]);
});

test('an album must be released and have a readable cover', async ({ world, editor }) => {
  const brokenAlbum = await world.album();
  await world.query(`update albums set cover_url = '/media/missing.png'`);
  const albums = [
    await world.album(),
    await createCoveredAlbum(world, { status: 'vault' }),
    brokenAlbum,
    { id: randomUUID() },
  ];

  const outcomes = await Promise.all(albums.map((album) => refusal(scheduleAlbum(editor, TOMORROW, album))));

  expect(outcomes).toEqual([
    '409 album_ineligible',
    '409 album_ineligible',
    '409 cover_unreadable',
    '404 not_found',
  ]);
});

test('a day must be a valid date that has not passed', async ({ editor, album }) => {
  const days = ['2027-03-02', '2027-02-30', '0000-01-01', 'tomorrow'];

  const outcomes = await Promise.all(days.map((day) => refusal(scheduleAlbum(editor, day, album))));

  expect(outcomes).toEqual(['409 puzzle_locked', '400 bad_input', '400 bad_input', '400 bad_input']);
  expect(await allPages(editor, listScheduledPuzzles)).toEqual([]);
});

test('only editors read or change the schedule', async ({ world, album }) => {
  const user = await world.listener();

  const outcomes = await Promise.all([
    refusal(user.call(listScheduledPuzzles, { query: {} })),
    refusal(scheduleAlbum(user, TODAY, album)),
    refusal(user.call(unschedulePuzzle, { params: { day: TODAY } })),
  ]);

  expect(outcomes).toEqual(Array(3).fill(expect.stringMatching(/^403/)));
});

test('the schedule pages from the latest day to the earliest', async ({ editor, album }) => {
  const expectedDays = Array.from(
    { length: 31 },
    (_, index) => `2027-05-${String(31 - index).padStart(2, '0')}`,
  );
  for (const day of expectedDays) await scheduleAlbum(editor, day, album);

  const puzzles = await allPages(editor, listScheduledPuzzles);

  expect(puzzles.map(({ day }) => day)).toEqual(expectedDays);
});
