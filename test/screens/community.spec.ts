import { listPopularAlbums } from '@runback/core/api/catalogue';
import { acceptDuel, createDuel } from '@runback/core/api/duels';
import { deletePost } from '@runback/core/api/posts';
import { findButton, findText, selectTab, tapButton } from '../harness/appPage';
import { getSampleAlbum, getSampleUser } from '../harness/browserTest';
import { test } from '../harness/console';
import { MIXED_TEXT, postReply, postReview, postThread, reportFromNewAccounts } from '../harness/posts';
import { captureScreen } from '../harness/screenshots';
import { makeFriends, rate } from '../harness/world';

const INSERT_RATINGS_SQL = `
  with new_albums as (
    insert into albums (title, artist_credit, type, status, release_date, search_key, search_terms, added_at)
    select 'Archive Volume ' || number, 'Various', 'album', 'released', (1984 + number % 43)::text, '', '', '2027-01-01'
    from generate_series(1, 2000) number returning id, abs(hashtext(title)) as seed
  ), credits as (
    insert into album_artists
    select id, (select id from artists order by name offset seed % 23 limit 1), 0 from new_albums
  ), new_ratings as (
    insert into ratings (user_id, album_id, score, saved_at)
    select $1, id, (22 + seed % 37 + seed % 43) / 10.0, timestamptz '2027-03-01' - seed % 900 * interval '1 day'
    from new_albums returning id, score, saved_at
  ), history as (
    insert into score_history (rating_id, score, at) table new_ratings
  )
  update users set rating_count = rating_count + 2000 where id = $1`;

test('discussion', async ({ world, openApp, openConsole }) => {
  const user = await world.listener({ handle: 'ana' });
  const other = await world.listener({ handle: 'a_very_long_handle_2', isPro: true });
  const album = await getSampleAlbum(world, (await user.call(listPopularAlbums, {}))[0].title);
  await Promise.all([rate(user, album, 7.2), rate(other, album, 9.7)]);
  const review = await postReview(other, album, MIXED_TEXT);
  const reply = await postReply(
    other,
    await postReply(user, review, 'A Classic? Really?'),
    'نعم، ألبوم رائع من البداية إلى النهاية!',
  );
  await reportFromNewAccounts(world, reply, 1);
  const deletedThread = await postThread(other, album);
  await postReply(user, deletedThread);
  await other.call(deletePost, { params: deletedThread });
  await reportFromNewAccounts(world, await postThread(user, album, MIXED_TEXT), 3);

  const page = await openApp(user, `/albums/${album.id}/discussion`);
  await findText(page, '<b>bold</b>').waitFor();
  await captureScreen(page, 'discussion-reviews');
  await tapButton(page, 'Write a review');
  await page.getByRole('textbox').fill('Strong start, sleepy finish. '.repeat(70));
  await captureScreen(page, 'discussion-form');
  await tapButton(page, 'Back');
  await captureScreen(page, 'discussion-discard');
  await tapButton(page, 'Discard');
  await findText(page, '<b>bold</b>').tap();
  await captureScreen(page, 'discussion-post');
  await tapButton(page, 'Reply');
  await captureScreen(page, 'discussion-reply-form');
  await tapButton(page, 'Back');
  await tapButton(page, `Actions for the post by ${other.handle}`);
  await tapButton(page, 'Report post');
  await page.getByRole('radio', { name: /^Spam/ }).tap();
  await captureScreen(page, 'discussion-report');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await selectTab(page, 'Threads');
  await captureScreen(page, 'discussion-threads');

  const consolePage = await openConsole('/reported-posts');
  await consolePage.getByText('<b>bold</b>').first().waitFor();
  await consolePage.screenshot({ path: '.local/screens/console/reported-posts.png' });
});

test('a discussion that is empty, sealed or gone', async ({ world, openApp }) => {
  const [user, rival] = [await world.listener(), await world.listener()];
  const album = await world.album({
    title: 'The Long Way Round the Block and Other Stories From the Night Bus, Told in Order, Part Two',
  });
  await makeFriends(user, rival);
  await user.call(acceptDuel, {
    params: await rival.call(createDuel, { body: { opponentId: user.id, albumId: album.id } }),
  });
  const page = await openApp(user, `/albums/${album.id}/discussion`);
  await findText(page, 'No reviews yet').waitFor();
  await captureScreen(page, 'discussion-empty');
  await page.goto(`/posts/${album.id}`);
  await findText(page, 'This post is gone').waitFor();
  await captureScreen(page, 'discussion-gone');
});

test('a notified reply that is beyond the first page', async ({ world, openApp }) => {
  const [user, other] = [await world.listener(), await world.listener()];
  const thread = await postThread(user, await world.album());
  for (let index = 0; index < 35; index += 1) await postReply(other, thread, `Reply ${index}`);
  const reply = await postReply(other, thread, 'The latest reply');
  const page = await openApp(user, `/posts/${thread.id}?replyId=${reply.id}`);
  await findText(page, 'The latest reply').waitFor();
  await captureScreen(page, 'discussion-new-reply');
});

test('profile, taste and lists', async ({ world, openApp }) => {
  const user = await getSampleUser(world, 'cratedigger');
  for (const score of [6.8, 7.9, 8.6]) await rate(user, await getSampleAlbum(world, 'Four Corners'), score);
  const page = await openApp(user, '/profile');
  await findText(page, 'Top albums').waitFor();
  await captureScreen(page, 'profile-full', 1900);
  await tapButton(page, 'Full taste profile');
  await captureScreen(page, 'taste', 1900);
  await tapButton(page, 'Back');
  await tapButton(page, 'All lists');
  await captureScreen(page, 'lists');

  for (const [kind, title] of Object.entries({ tier: /^Ansel Grey tier list/, ranked: /^No skips/ })) {
    await tapButton(page, title);
    await captureScreen(page, `list-${kind}`);
    await tapButton(page, 'Edit list');
    await captureScreen(page, `list-${kind}-editor`);
    await tapButton(page, /Number 2$/);
    await captureScreen(page, `list-${kind}-menu`);
    await tapButton(page, 'Close');
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'New list');
  await tapButton(page, /^Tier list/);
  await findButton(page, 'Save list').waitFor();
  await captureScreen(page, 'list-new');
});

test('a profile with no ratings, and one with 2,000', async ({ world, openApp }) => {
  const veteran = await world.listener({ handle: 'archivist', isPro: true });
  await world.query(INSERT_RATINGS_SQL, veteran.id);
  const page = await openApp(await world.listener({ handle: 'newcomer' }), '/profile');
  await findText(page, 'A taste profile starts').waitFor();
  await captureScreen(page, 'profile-no-ratings', 1200);
  await page.goto(`/people/${veteran.id}`);
  await findText(page, 'Top albums').waitFor();
  await captureScreen(page, 'profile-2000-ratings', 1900);
  await tapButton(page, 'Full taste profile');
  await captureScreen(page, 'taste-2000-ratings', 1900);
});
