/** The sample data of dev/ as a template database, for tests that drive the app. */
import { resolve } from 'node:path';
import { fillWithSamples } from '@runback/dev/samples/fill';
import { movableClock } from '@runback/dev/server/clock';
import { createDatabase, dropDatabase } from '@runback/dev/server/databases';
import { createWorld, START, type World, type WorldOptions } from './world';

const MEDIA_DIRECTORY = resolve('.local/test-media');

/** Returns the function that drops the template. */
export async function createSampleTemplate(): Promise<() => Promise<void>> {
  const databaseName = `runback_test_samples_${process.pid}`;
  await dropDatabase(databaseName);
  await fillWithSamples(
    { DATABASE_URL: await createDatabase(databaseName), MEDIA_DIR: MEDIA_DIRECTORY },
    new Date(START),
  );
  process.env.TEMPLATE_DATABASE = databaseName;
  return () => dropDatabase(databaseName);
}

export function createSampleWorld(options?: WorldOptions): Promise<World> {
  return createWorld({ clock: movableClock('running', START), mediaFrom: MEDIA_DIRECTORY, ...options });
}
