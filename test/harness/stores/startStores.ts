import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startAppStoreServer } from './appStoreServer';
import { startGooglePlayServer } from './googlePlayServer';

/** Starts both local store servers on loopback. `settings` points the real verifiers at them. */
export async function startStores() {
  const keyDirectory = await mkdtemp(join(tmpdir(), 'runback-keys-'));
  const appStore = await startAppStoreServer(keyDirectory);
  const googlePlay = await startGooglePlayServer(keyDirectory);
  return {
    appStore,
    googlePlay,
    settings: { ...appStore.settings, ...googlePlay.settings },
    async close() {
      await Promise.all([appStore.close(), googlePlay.close(), rm(keyDirectory, { recursive: true })]);
    },
  };
}
