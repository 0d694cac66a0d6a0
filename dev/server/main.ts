/** `npm run dev` and `npm run dev:phone`: the API on the dev database, the console, the dev page and Expo. */
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { createCatalogueServices } from '@runback/server/catalogue/catalogueServices';
import { runCommand } from '@runback/server/commands/runCommand';
import { readCalendar } from '@runback/server/seasons/calendar';
import { dayStart } from '@runback/core/calendar';
import closeWithGrace from 'close-with-grace';
import getPort, { portNumbers } from 'get-port';
import { fillWithSamples } from '../samples/fill';
import { addressOf, SAMPLE_EDITOR } from '../samples/listeners';
import { restoreSampleMedia } from '../samples/media';
import { addSourceReleases } from '../samples/sourceReleases';
import { buildConsole } from './buildConsole';
import { movableClock } from './clock';
import { ensureDatabase } from './databases';
import { serveDevPage } from './devPage';
import { startLocalServer } from './localServer';
import { startMusicBrainzServer } from './musicBrainzServer';

const MEDIA_DIR = resolve('.local/dev-media');
const LOOPBACK = '127.0.0.1';

function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new Error('This computer is on no local network, so a phone cannot reach it.');
  return found.address;
}

await runCommand(async () => {
  const isForPhone = process.argv.includes('--phone');
  const HOST = isForPhone ? localNetworkAddress() : LOOPBACK;
  const PORT = await getPort({ host: HOST, port: portNumbers(4000, 4020) });
  const appPort = await getPort({ port: portNumbers(8081, 8100) });

  const DATABASE_URL = await ensureDatabase('runback_dev', (url) => {
    console.log('Filling the dev database with samples. This happens once.');
    return fillWithSamples({ DATABASE_URL: url, MEDIA_DIR }, new Date());
  });
  await Promise.all([restoreSampleMedia(MEDIA_DIR), buildConsole()]);
  const musicBrainz = await startMusicBrainzServer();

  const clock = movableClock('running');
  const server = await startLocalServer({
    settings: { DATABASE_URL, MEDIA_DIR, HOST, PORT },
    clock,
    services: createCatalogueServices(musicBrainz.environment),
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
    prepare: serveDevPage,
  });
  // The dev page moves the clock by whole days, so the calendar shows where it was left.
  const { frozen_through } = await readCalendar(server.db);
  clock.advance(Math.max(0, frozen_through.getTime() - dayStart(clock.now()).getTime()));
  await addSourceReleases(musicBrainz, server.db);
  await server.jobs.start();

  const expoOptions = isForPhone ? ['--dev-client', '--lan'] : ['--localhost'];
  const expo = spawn(
    process.execPath,
    [
      '--dns-result-order=ipv4first',
      resolve('node_modules/expo/bin/cli'),
      'start',
      '--port',
      String(appPort),
      ...expoOptions,
    ],
    {
      cwd: isForPhone ? 'dev/phone' : 'dev/browser',
      env: { ...process.env, API_URL: server.url, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: [isForPhone ? 'inherit' : 'ignore', 'inherit', 'inherit'],
    },
  );
  const shutdown = closeWithGrace({ delay: 5000 }, async ({ err }) => {
    if (err) console.error(err);
    expo.kill();
    await server.close();
    await musicBrainz.close();
  });
  expo.once('exit', () => expo.killed || shutdown.close());

  console.log(`
  App       ${isForPhone ? 'scan the code below with the development build' : `http://localhost:${appPort}`}
  API       ${server.url}  (described at /openapi.json)
  Console   ${server.url}/admin  (sign in as ${addressOf(SAMPLE_EDITOR.handle)})
  Dev page  ${server.url}/dev  (mailbox, sample accounts, clock)
`);
});
