import { AxeBuilder } from '@axe-core/playwright';
import { findButton } from '../harness/appPage';
import { expect } from '../harness/console';
import { test } from '../harness/consoleWithSource';

async function capturePage(page, name, readyText) {
  await page.getByText(readyText).first().waitFor();
  await page.screenshot({ path: `.local/screens/console/${name}.png`, animations: 'disabled' });
  const { violations } = await new AxeBuilder({ page }).include('main').setLegacyMode().analyze();
  const criticalViolations = violations
    .filter(({ impact }) => impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(criticalViolations, `Accessibility of ${name}`).toEqual([]);
}

function openSection(page, name) {
  return page.getByRole('menuitem', { name, exact: true }).click();
}

test('console sign-in', async ({ openConsole }) => {
  await capturePage(await openConsole('/', { isSignedIn: false }), 'sign-in', 'Send code');
});

test('console pages', async ({ world, openConsole }) => {
  const page = await openConsole();
  await capturePage(page, 'albums', 'Amen Corner');
  await openSection(page, 'Coming soon');
  await capturePage(page, 'coming-soon', 'Needs tracks');
  await openSection(page, 'Vault');
  await capturePage(page, 'vault', 'The Shoebox Sessions');
  await page.getByText('The Shoebox Sessions').click();
  await page.getByRole('button', { name: 'Ansel Grey' }).waitFor();
  await capturePage(page, 'album-edit', 'Replace preview');
  await openSection(page, 'Artists');
  await capturePage(page, 'artists', 'Bex Monarch');
  await openSection(page, 'Album of the week');
  await capturePage(page, 'weekly-albums', 'Two cities');
  await page.getByRole('link', { name: 'Create' }).click();
  await capturePage(page, 'weekly-album-create', 'Any day of the week');

  await openSection(page, 'Imports');
  await findButton(page, 'Run the import').click();
  await capturePage(page, 'imports', 'Waiting to start');
  await world.jobs.drain();
  await page.getByRole('row', { name: 'Done' }).click();
  await capturePage(page, 'import', 'not a usable release');
});
