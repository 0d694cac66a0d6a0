/** Runs once before the browser tests: builds the app, and fills the database that each test clones. */
import { resolve } from 'node:path';
import { fillWithSamples } from '@runback/dev/samples/fill';
import { createDatabase, dropDatabase } from '@runback/dev/server/databases';
import { serveWebApp } from './webBuild';
import { START } from './world';

export const SAMPLE_MEDIA_DIRECTORY = resolve('.local/test-media');

export default async function setUpBrowserTests() {
  const databaseName = `runback_test_samples_${process.pid}`;
  await dropDatabase(databaseName);
  const settings = { DATABASE_URL: await createDatabase(databaseName), MEDIA_DIR: SAMPLE_MEDIA_DIRECTORY };
  const [webApp] = await Promise.all([serveWebApp(), fillWithSamples(settings, new Date(START))]);

  process.env.TEMPLATE_DATABASE = databaseName;
  process.env.WEB_APP_URL = webApp.url;
  return async () => {
    await webApp.close();
    await dropDatabase(databaseName);
  };
}
