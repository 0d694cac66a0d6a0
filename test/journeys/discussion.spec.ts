import { disconnectApi } from '../harness/appActions';
import { findButton, findText, selectTab, tapButton } from '../harness/appPage';
import { expect, test } from '../harness/console';
import { MIXED_TEXT, postReview, reportFromNewAccounts } from '../harness/posts';
import { rate } from '../harness/world';

async function createReview(world, album, handle, body) {
  const author = await world.listener({ handle });
  await rate(author, album, 8.4);
  return postReview(author, album, body);
}

test.describe('discussion @discussion', () => {
  test('a review gets a reply, whose notification opens it', async ({ world, openApp }) => {
    const [author, album] = [await world.listener({ handle: 'ana' }), await world.album()];
    await rate(author, album, 8.4);
    const authorPage = await openApp(author, `/albums/${album.id}`);

    await test.step('the review pays XP', async () => {
      await tapButton(authorPage, 'Discuss');
      await tapButton(authorPage, 'Write a review');
      await authorPage.getByRole('textbox', { name: 'Your review' }).fill(MIXED_TEXT);
      await tapButton(authorPage, 'Post');
      await expect(findText(authorPage, 'Review posted. +5 XP')).toBeVisible();
      await expect(findButton(authorPage, 'Edit your review')).toBeVisible();
    });

    await test.step('a reader sees it as typed, with its score, and replies', async () => {
      const page = await openApp(await world.listener({ handle: 'ben' }), `/albums/${album.id}/discussion`);
      expect(await findText(page, '<b>bold</b>').innerText()).toBe(MIXED_TEXT);
      await expect(findButton(page, /^ana.*8\.4/)).toBeVisible();
      await findText(page, '<b>bold</b>').tap();
      await tapButton(page, 'Reply');
      await page.getByRole('textbox', { name: 'Your reply' }).fill('Too generous');
      await tapButton(page, 'Post');
      await expect(findButton(page, 'Reply to ben')).toBeVisible();
    });

    await test.step('the notification opens the reply', async () => {
      await tapButton(authorPage, 'Back');
      await tapButton(authorPage, 'Back');
      await selectTab(authorPage, 'Activity');
      await tapButton(authorPage, /^ben replied to you/);
      await expect(findText(authorPage, 'Too generous')).toBeVisible();
    });

    await test.step('the reply outlives the review', async () => {
      await tapButton(authorPage, 'Actions for the post by ana');
      await tapButton(authorPage, 'Delete post');
      await tapButton(authorPage, 'Delete');
      await expect(findText(authorPage, 'Deleted post')).toBeVisible();
      await expect(findText(authorPage, 'Too generous')).toBeVisible();
    });
  });

  test('the form counts code points and does not lose its text', async ({ world, openApp }) => {
    const page = await openApp(await world.listener(), `/albums/${(await world.album()).id}/discussion`);
    await selectTab(page, 'Threads');
    await tapButton(page, 'Start a thread');
    const field = page.getByRole('textbox', { name: 'Your thread' });

    await test.step('an emoji counts as one character', async () => {
      await field.fill('🔥'.repeat(2001));
      await expect(findText(page, '2,001 / 2,000')).toBeVisible();
      await expect(findText(page, '1 character too many')).toBeVisible();
    });

    await test.step('going back asks first', async () => {
      await field.fill('Best verse?');
      await tapButton(page, 'Back');
      await tapButton(page, 'Cancel');
    });

    await test.step('a failed request can be sent again', async () => {
      const reconnect = await disconnectApi(page, `${world.url}/albums`);
      await tapButton(page, 'Post');
      await expect(findText(page, "Couldn't reach Runback")).toBeVisible();
      await reconnect();
      await tapButton(page, 'Post');
      await expect(findButton(page, /^Best verse\?/)).toBeVisible();
    });
  });

  test('the third report hides a post until an editor decides', async ({ world, openApp, openConsole }) => {
    const album = await world.album();
    await reportFromNewAccounts(world, await createReview(world, album, 'ana', MIXED_TEXT), 2);
    await reportFromNewAccounts(world, await createReview(world, album, 'seller', 'Buy followers'), 3);
    const page = await openApp(await world.listener(), `/albums/${album.id}/discussion`);

    await tapButton(page, 'Actions for the post by ana');
    await tapButton(page, 'Report post');
    await page.getByRole('radio', { name: /^Abuse/ }).tap();
    await tapButton(page, 'Send report');
    await expect(findText(page, 'No reviews yet')).toBeVisible();

    const consolePage = await openConsole('/reported-posts');
    const fairRow = consolePage.getByRole('row', { name: 'Review by ana' });
    const spamRow = consolePage.getByRole('row', { name: 'Review by seller' });
    expect(await fairRow.getByText('<b>bold</b>').innerText()).toBe(MIXED_TEXT);
    await fairRow.getByRole('button', { name: 'Restore' }).click();
    await expect(fairRow).toHaveCount(0);
    await spamRow.getByRole('button', { name: 'Remove' }).click();
    await consolePage.getByRole('button', { name: 'Remove post' }).click();
    await expect(consolePage.getByText('Buy followers')).toHaveCount(0);

    await selectTab(page, 'Threads');
    await selectTab(page, 'Reviews');
    await expect(findText(page, '<b>bold</b>')).toBeVisible();
    await expect(findText(page, 'Buy followers')).toHaveCount(0);
  });

  test("a block hides the author's posts and nobody else's", async ({ world, openApp }) => {
    const album = await world.album();
    await createReview(world, album, 'ana', 'A fair take');
    await createReview(world, album, 'troll', 'A rude take');
    const page = await openApp(await world.listener(), `/albums/${album.id}/discussion`);

    await tapButton(page, 'Actions for the post by troll');
    await tapButton(page, 'Block troll');
    await tapButton(page, 'Block');

    await expect(findText(page, 'A rude take')).toHaveCount(0);
    await expect(findText(page, 'A fair take')).toBeVisible();
  });
});
