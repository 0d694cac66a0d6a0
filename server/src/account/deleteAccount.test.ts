import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { deleteMe, getMe, requestCode, signInWithApple } from '@runback/core/api/account';
import { registerDevice } from '@runback/core/api/activity';
import { setAvatar } from '@runback/core/api/avatar';
import { followArtist, getAlbum } from '@runback/core/api/catalogue';
import { setReleaseAlert } from '@runback/core/api/discover';
import { syncDrafts } from '@runback/core/api/drafts';
import { acceptDuel, createDuel, getDuel, lockInDuel } from '@runback/core/api/duels';
import { createList } from '@runback/core/api/lists';
import { blockUser } from '@runback/core/api/people';
import { getPost, listReplies } from '@runback/core/api/posts';
import { submitPurchase } from '@runback/core/api/pro';
import { saveRating } from '@runback/core/api/ratings';
import { getStandings, getWeek } from '@runback/core/api/seasons';
import { authorizeWithApple } from '@runback/test/appleSignIn';
import {
  findTablesContaining,
  listTablesReferencingUsers,
  listUnindexedForeignKeys,
} from '@runback/test/databaseSearch';
import { postReply, postReview, postThread, reportAsSpam } from '@runback/test/posts';
import { wrongTotals } from '@runback/test/recount';
import { addressesOf, operationsOf } from '@runback/test/routeWalk';
import { refusal, test } from '@runback/test/serverTest';
import { subscribeUser } from '@runback/test/subscriptions';
import { createWorld, makeFriends, rate } from '@runback/test/world';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect } from 'vitest';

const HANDLE = 'departing';
const APPLE_SUBJECT = 'apple-subject-0001';
const DEVICE_TOKEN = 'device-token-0001';
const PERSONAL_TEXT = 'Written by the deleted account';
const SEASON_2_START = '2027-03-29T00:00:00Z';

async function startDuel(challenger, opponent, album) {
  const duel = await challenger.call(createDuel, { body: { opponentId: opponent.id, albumId: album.id } });
  return opponent.call(acceptDuel, { params: duel });
}

function rateWithNotes(user, album, value) {
  const tracks = album.trackIds.map((trackId) => ({ trackId, value, note: PERSONAL_TEXT }));
  return user.call(saveRating, { params: album, body: { tracks } });
}

/** Adds the rows that are deleted with `user`. Returns the values that identify the account. */
async function addPersonalData(world, user, album) {
  const { email } = await user.call(getMe, {});
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { avatarUrl } = await user.call(setAvatar, { body: { image: photo.toString('base64') } });
  const credential = await authorizeWithApple(world, { sub: APPLE_SUBJECT, email, email_verified: true });
  const action = { kind: 'note', trackId: album.trackIds[0], note: PERSONAL_TEXT };
  const change = { writer: randomUUID(), seq: 1, albumId: album.id, ageMs: 0, action };

  await world.anonymous(signInWithApple, { body: credential });
  await world.anonymous(requestCode, { body: { email } });
  await user.call(registerDevice, { body: { platform: 'ios', token: DEVICE_TOKEN } });
  await user.call(syncDrafts, { body: { since: 0, changes: [change] } });
  await user.call(setReleaseAlert, { params: await world.album({ status: 'announced' }) });
  await user.call(blockUser, { params: await world.listener() });
  await user.call(followArtist, { params: (await user.call(getAlbum, { params: album })).artists[0] });
  await user.call(createList, {
    body: { title: PERSONAL_TEXT, kind: 'ranked', items: [{ albumId: album.id }] },
  });
  return [user.id, email, HANDLE, avatarUrl, APPLE_SUBJECT, DEVICE_TOKEN, PERSONAL_TEXT];
}

async function addPartyAndPuzzle(world, user, album) {
  await world.query(
    `with party as (
      insert into parties (album_id, host_id, is_release, code, starts_at, last_active_at)
      values ($2, $1, false, 'PARTY234', $4, $4) returning id
    ), member as (insert into party_members (party_id, user_id, joined_at) select id, $1, $4 from party),
    score as (insert into party_scores (party_id, user_id, track_id, value) select id, $1, $3, 5 from party),
    cover as (insert into puzzle_covers values ('/media/cover.jpg', array_fill(''::bytea, array[6])) returning cover_url)
    insert into puzzle_rounds (user_id, round_number, cycle, album_id, cover_url) select $1, 1, 1, $2, cover_url from cover`,
    user.id,
    album.id,
    album.trackIds[0],
    world.clock.now(),
  );
}

describe('after deleting an account that has used every feature', () => {
  let world, user, rival, albums, settledDuel, openDuel, ownThread, rivalThread;
  let identifiers, purchaseToken, tablesBefore, statisticsBefore;

  async function readStatistics() {
    const pages = await Promise.all(albums.map((album) => rival.call(getAlbum, { params: album })));
    return pages.map(({ community, spread, tracks }) => ({ community, spread, tracks }));
  }

  beforeAll(async () => {
    world = await createWorld();
    user = await world.listener({ handle: HANDLE });
    rival = await world.listener({ handle: 'rival' });
    const bystander = await world.listener({ handle: 'bystander' });
    albums = [await world.album(), await world.album()];
    const openDuelAlbum = await world.album();
    purchaseToken = await subscribeUser(world, user);
    identifiers = [...(await addPersonalData(world, user, await world.album())), purchaseToken];
    await addPartyAndPuzzle(world, user, albums[0]);

    // Season 1, which closes with the user in first place.
    await makeFriends(user, rival);
    await rate(bystander, albums[0], 8);
    settledDuel = await startDuel(user, rival, albums[0]);
    await rateWithNotes(user, albums[0], 7.5);
    await rate(rival, albums[0], 3);
    await world.passTo(SEASON_2_START);

    // Season 2, which is still open.
    await rateWithNotes(user, albums[1], 6);
    await rateWithNotes(user, albums[1], 9);
    await rateWithNotes(user, openDuelAlbum, 4);
    await rate(rival, albums[1], 5);
    openDuel = await user.call(lockInDuel, { params: await startDuel(user, rival, openDuelAlbum) });
    ownThread = await postThread(user, albums[1], PERSONAL_TEXT);
    rivalThread = await postThread(rival, albums[1], "The rival's thread");
    await postReply(rival, ownThread, "The rival's reply");
    await postReply(rival, await postReply(user, rivalThread, PERSONAL_TEXT), "The rival's answer");
    await postReview(user, albums[1], PERSONAL_TEXT);
    await reportAsSpam(user, rivalThread);

    tablesBefore = await findTablesContaining(world, [user.id]);
    statisticsBefore = await readStatistics();
    await user.call(deleteMe, {});
  });
  afterAll(() => world.close());

  test('the scenario covered every table that references users', async () => {
    expect(tablesBefore).toEqual(expect.arrayContaining(await listTablesReferencingUsers(world)));
  });

  test('no table contains its ID, address, handle, avatar, tokens or text', async () => {
    expect(await findTablesContaining(world, identifiers)).toEqual([]);
  });

  test('the media directory no longer has its avatar', async () => {
    expect(await readdir(world.settings.MEDIA_DIR)).toEqual([]);
  });

  test('its session token gets 401', async () => {
    expect(await refusal(user.call(getMe, {}))).toBe('401 no_session');
  });

  test('community scores are unchanged', async () => {
    expect(await readStatistics()).toEqual(statisticsBefore);
  });

  test('every running total equals its recount', async () => {
    expect(await wrongTotals(world.db)).toEqual([]);
  });

  test('its ratings keep their scores, without a time or a history', async () => {
    const ratings = await world.query(`select score, saved_at,
        (select count(*) from score_history where rating_id = ratings.id) as history_count
      from ratings where user_id is null order by score`);
    expect(ratings).toEqual([4, 7.5, 9].map((score) => ({ score, saved_at: new Date(0), history_count: 0 })));
  });

  test("none of its ratings has an ID near another rating's", async () => {
    const adjacentPairs = await world.query(`select from ratings anonymised join ratings other
      on abs(other.id - anonymised.id) between 1 and 1000 where anonymised.user_id is null`);
    expect(adjacentPairs).toEqual([]);
  });

  test("a settled duel keeps its result, without the account's track scores", async () => {
    const duel = await rival.call(getDuel, { params: settledDuel });
    expect(duel).toMatchObject({ state: 'done', outcome: 'lost', rival: null, result: { rivalScore: 7.5 } });
    expect(duel.tracks.filter((track) => 'theirs' in track)).toEqual([]);
  });

  test('an open duel has expired', async () => {
    expect(await rival.call(getDuel, { params: openDuel })).toMatchObject({ state: 'expired', rival: null });
  });

  test("its thread remains as a deleted post above other people's replies", async () => {
    expect((await rival.call(getPost, { params: ownThread })).post).toMatchObject({
      author: null,
      body: null,
    });
    expect((await rival.call(listReplies, { params: ownThread, query: {} })).items).toMatchObject([
      { body: "The rival's reply" },
    ]);
  });

  test("another user's thread loses only the account's reply", async () => {
    expect((await rival.call(listReplies, { params: rivalThread, query: {} })).items).toMatchObject([
      { body: "The rival's answer" },
    ]);
  });

  test('a closed table keeps a row without a person', async () => {
    const { items } = await rival.call(getStandings, { params: { season: 1 }, query: {} });
    expect(items.map(({ person }) => person?.handle)).toEqual([undefined, 'bystander', 'rival']);
  });

  test('open tables drop the account', async () => {
    const expectedRows = [{ rank: 1, person: { handle: 'rival' } }];
    expect((await rival.call(getWeek, {})).table).toMatchObject(expectedRows);
    expect((await rival.call(getStandings, { params: { season: 2 }, query: {} })).items).toMatchObject(
      expectedRows,
    );
  });

  test('no GET route fails for another user', async () => {
    const ids = [user, rival, albums[1], settledDuel, ownThread].map(({ id }) => id);
    const addresses = (await operationsOf(world))
      .filter(({ method }) => method === 'GET')
      .flatMap((operation) => addressesOf(operation, { ids, text: HANDLE }));
    for (const address of addresses) {
      const response = await fetch(world.url + address, {
        headers: { authorization: `Bearer ${rival.token}` },
      });
      expect(response.status, `${address}: ${await response.text()}`).toBeLessThan(500);
    }
  });

  test("a job revokes Apple's refresh token", async () => {
    expect(world.appleIssuer.refreshTokens.size).toBe(1);
    await world.jobs.drain();
    expect(world.appleIssuer.refreshTokens.size).toBe(0);
  });

  test('a new account can restore its subscription', async () => {
    const newUser = await world.listener();
    const body = { store: 'appStore', token: purchaseToken };
    expect(await newUser.call(submitPurchase, { body })).toEqual({ isActive: true });
  });

  test('every foreign key that a deletion follows has an index', async () => {
    expect(await listUnindexedForeignKeys(world)).toEqual([]);
  });
});

test('rivals who delete their accounts while a season closes leave consistent totals', async ({ world }) => {
  const [first, second, remaining] = [await world.listener(), await world.listener(), await world.listener()];
  const album = await world.album();
  await makeFriends(first, second);
  await startDuel(first, second, await world.album());
  await startDuel(first, second, album);
  for (const user of [remaining, first, second]) await rate(user, album, 8);

  await Promise.all([world.passTo(SEASON_2_START), first.call(deleteMe, {}), second.call(deleteMe, {})]);

  expect(await findTablesContaining(world, [first.id, second.id])).toEqual([]);
  expect(await wrongTotals(world.db)).toEqual([]);
});
