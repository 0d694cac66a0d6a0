import { disconnectApi, dragSlider, findSlider, scoreTracks } from '../harness/appActions';
import { findText, selectTab, tapButton } from '../harness/appPage';
import { getSampleAlbum, getSampleUser, test } from '../harness/browserTest';
import { captureScreen } from '../harness/screenshots';
import { rate } from '../harness/world';

const LONG_TITLE =
  'The Extraordinarily Long Title of a Record That Nobody at the Label Dared to Shorten, Vol. 2';

test('search, artist and album', async ({ world, openApp }) => {
  const user = await getSampleUser(world, 'cratedigger');
  const [{ title }] = await world.query(
    'select title from albums join album_stats on album_id = id order by count desc, title',
  );
  const album = await getSampleAlbum(world, title);
  for (const score of [7, 7.6]) await rate(user, album, score);
  await rate(user, album, [8.4, null, 9.6, 6.2, 8.8, 9.1, 7.4, 10, 8.3, 8.6, 9, 7.9, 8, 9, 8]);

  const page = await openApp(user, '/search');
  await page.getByRole('searchbox').fill('nia');
  await findText(page, 'Four Corners').waitFor();
  await captureScreen(page, 'search-results');
  await tapButton(page, 'Nia Tempo');
  await captureScreen(page, 'artist');
  await page.goto(`/albums/${album.id}`);
  await findText(page, 'Edit rating').waitFor();
  await captureScreen(page, 'album');
  await captureScreen(page, 'album-full', 2600);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete my rating');
  await findText(page, 'Delete your rating?').waitFor();
  await captureScreen(page, 'album-delete');
});

test('rating an album', async ({ world, openApp }) => {
  const album = await getSampleAlbum(world, 'Day Shift / Night Shift');
  const page = await openApp(await world.listener(), `/albums/${album.id}`);
  await findText(page, 'Not rated yet').waitFor();
  await captureScreen(page, 'album-unrated');
  await tapButton(page, 'Rate');
  await captureScreen(page, 'rate-empty');
  await tapButton(page, 'Mark N/A');
  await dragSlider(findSlider(page, 0), 8.4);
  await dragSlider(findSlider(page, 2), 9.6);
  await dragSlider(findSlider(page, 3), 6.2);
  await tapButton(page, /^Play a preview/);
  await captureScreen(page, 'rate');
  await tapButton(page, /^Note on/);
  await page.getByRole('textbox').fill('The second verse is the whole album in sixteen bars.');
  await captureScreen(page, 'rate-note');
  await tapButton(page, 'Done');
  await tapButton(page, 'Save rating');
  await captureScreen(page, 'rate-untouched');
  await tapButton(page, /^Mark the rest/);
  await findText(page, /21.N\/A/).waitFor();
  await tapButton(page, 'Save rating');
  await findText(page, 'Rating saved').waitFor();
  await captureScreen(page, 'rate-saved');
});

test('long and non-Latin names without a cover, offline', async ({ world, openApp }) => {
  const user = await world.listener();
  const album = await world.album({
    title: LONG_TITLE,
    artists: ['舐達麻', 'فرقة الإسكندرية'],
    tracks: [LONG_TITLE, '夜明けのバス', 'الطريق الطويل'],
  });
  await rate(user, album, [10, 9.6, 9.8]);
  const page = await openApp(user, `/albums/${album.id}`);
  await findText(page, 'Edit rating').waitFor();
  await captureScreen(page, 'album-long-names');
  await tapButton(page, 'Edit rating');
  await disconnectApi(page, world.url);
  await scoreTracks(page, [0]);
  await findText(page, 'Save as draft').waitFor();
  await captureScreen(page, 'rate-offline');
  await page.goto('/');
  await findText(page, 'Ready to save').waitFor();
  await captureScreen(page, 'discover-offline');
});

test('my ratings, comparison and import', async ({ world, openApp }) => {
  const page = await openApp(await getSampleUser(world, 'cratedigger'));
  await selectTab(page, 'Profile');
  await tapButton(page, /^My ratings/);
  await captureScreen(page, 'my-ratings');
  await tapButton(page, 'Back');
  await tapButton(page, 'You vs everyone');
  await captureScreen(page, 'comparison');

  await page.goto('/import-export');
  await findText(page, 'Bring your spreadsheet').waitFor();
  await captureScreen(page, 'import-export');
  const csv = 'Artist,Album,1,2,3,4\nNia Tempo,Four Corners,8,9,n/a,7\nNobody,Unknown Album,5,5,5,5';
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'ratings.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) }),
  );
  await tapButton(page, 'Choose a file');
  await selectTab(page, 'Skipped');
  await captureScreen(page, 'import-skipped');
  await selectTab(page, 'Matched');
  await tapButton(page, 'Make 1 draft');
  await findText(page, 'Review the drafts').waitFor();
  await captureScreen(page, 'import-done');
  await tapButton(page, 'Review the drafts');
  await captureScreen(page, 'my-drafts');
});
