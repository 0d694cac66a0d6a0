import { getDailyPuzzle } from '@runback/core/api/puzzle';
import { DAY_MS } from '@runback/core/calendar';
import {
  createCoveredAlbum,
  createSolidImage,
  getAnswer,
  getDailyRound,
  playRound,
  solveRound,
  submitGuess,
} from '@runback/test/puzzle';
import { refusal, test } from '@runback/test/serverTest';
import { rate, through } from '@runback/test/world';
import { chunk, range } from 'lodash-es';
import { describe, expect } from 'vitest';

function decodeCells({ pixels }) {
  return chunk([...Buffer.from(pixels, 'base64')], 4);
}

describe('the draw', () => {
  test('there is no round while no released album has a cover', async ({ world }) => {
    await world.album();
    await createCoveredAlbum(world, { status: 'vault' });
    await createCoveredAlbum(world, { status: 'announced' });
    const user = await world.listener();

    expect(await user.call(getDailyPuzzle, {})).toEqual({ endsAt: '2027-03-04T00:00:00.000Z', round: null });
  });

  test('the first cover creates a puzzle on the same day', async ({ world }) => {
    const user = await world.listener();
    await user.call(getDailyPuzzle, {});

    const album = await createCoveredAlbum(world);

    expect(await getAnswer(world, await getDailyRound(user))).toMatchObject({ id: album.id });
  });

  test('a rated album is drawn before unrated ones', async ({ world }) => {
    const albums = await Promise.all(range(8).map(() => createCoveredAlbum(world)));
    const user = await world.listener();
    await rate(user, albums[3], 8);

    expect(await getAnswer(world, await getDailyRound(user))).toMatchObject({ id: albums[3].id });
  });

  test('an album whose cover file is missing is passed over', async ({ world }) => {
    const [brokenAlbum, album] = [await world.album(), await createCoveredAlbum(world)];
    await world.query(`update albums set cover_url = '/media/missing.png' where id = $1`, brokenAlbum.id);
    const user = await world.listener();
    await rate(user, brokenAlbum, 8);

    expect(await getAnswer(world, await getDailyRound(user))).toMatchObject({ id: album.id });
  });

  test('concurrent first requests on two servers get the same puzzle', async ({ world }) => {
    await Promise.all(
      ['red', 'green', 'blue'].map((color) => createCoveredAlbum(world, { image: createSolidImage(color) })),
    );
    const user = await world.listener();
    const clients = [user, through(await world.addServer(), user)];

    const rounds = await Promise.all(range(8).map((index) => getDailyRound(clients[index % 2])));

    expect(rounds).toEqual(Array(8).fill(rounds[0]));
  });

  test('no album is drawn twice while another is unused', async ({ world }) => {
    const albums = await Promise.all(range(5).map(() => createCoveredAlbum(world)));
    const user = await world.listener();

    const answerIds = [];
    while (answerIds.length < albums.length) {
      answerIds.push((await getAnswer(world, await getDailyRound(user))).id);
      world.clock.advance(DAY_MS);
    }

    expect(new Set(answerIds)).toEqual(new Set(albums.map(({ id }) => id)));
  });
});

describe('the grid', () => {
  test("cells have the cover's colours, row by row", async ({ world }) => {
    const quadrant = await createSolidImage('blue').resize(32, 32).toBuffer();
    await createCoveredAlbum(world, {
      image: createSolidImage('red').composite([{ input: quadrant, gravity: 'northeast' }]),
    });

    const cells = decodeCells((await getDailyRound(await world.listener())).grid);

    const dominantChannels = cells.map(([red, , blue]) => (red > blue ? 'R' : 'B'));
    expect(chunk(dominantChannels, 4).map((row) => row.join(''))).toEqual(['RRBB', 'RRBB', 'RRRR', 'RRRR']);
  });

  test.for([
    ['greyscale', () => createSolidImage('white').removeAlpha().toColourspace('b-w'), [255, 255, 255, 255]],
    ['transparent', () => createSolidImage('transparent'), [0, 0, 0, 255]],
    ['non-square', () => createSolidImage('red').resize(90, 2), [255, 0, 0, 255]],
  ])('a %s cover gives a square of opaque RGBA cells', async ([, createImage, expectedCell], { world }) => {
    await createCoveredAlbum(world, { image: createImage() });

    const { grid } = await getDailyRound(await world.listener());

    expect(decodeCells(grid)).toEqual(Array(16).fill(expectedCell));
  });

  test("removing the album's cover does not change the day's puzzle", async ({ world }) => {
    await createCoveredAlbum(world);
    const user = await world.listener();
    const round = await getDailyRound(user);

    await world.query('update albums set cover_url = null');

    expect(await getDailyRound(user)).toEqual(round);
  });
});

describe('midnight UTC', () => {
  test.for([
    ['started', [null]],
    ['unplayed', []],
  ])("a guess in yesterday's %s round is refused", async ([, guesses], { world }) => {
    const album = await createCoveredAlbum(world);
    const user = await world.listener();
    world.clock.set('2027-03-03T23:59:59.999Z');
    const round = await playRound(user, await getDailyRound(user), guesses);

    world.clock.advance(1);

    expect(await refusal(submitGuess(user, round, album.id))).toBe('409 puzzle_expired');
  });

  test('the next day has a new round that pays again', async ({ world }) => {
    await createCoveredAlbum(world);
    const user = await world.listener();
    await solveRound(world, user, await getDailyRound(user));

    world.clock.set('2027-03-04T00:00:00Z');

    expect(await solveRound(world, user, await getDailyRound(user))).toMatchObject({ xp: 30 });
  });
});
