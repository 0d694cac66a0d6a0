/** Start-up: opens the local database and restores the session while the splash screen is visible. */
import Ionicons from '@expo/vector-icons/Ionicons';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking } from 'react-native';
import type { AppServices } from './appServices';
import { startConnectivityMonitor } from './connectivity';
import { createSessionManager, type SessionManager } from './sessionManager';
import { createLocalDatabase } from './storage/localDatabase';
import { createPreferences, DEVICE_SCOPE, type Preferences } from './storage/preferences';

export interface Runtime {
  services: AppServices;
  sessionManager: SessionManager;
  devicePreferences: Preferences;
  /** Resolves with the URL that launched the app on the first call, and with `null` afterwards. */
  takeLaunchUrl: () => Promise<string | null>;
}

export interface RuntimeLoader {
  /** Returns the same promise on every call, as React's `use` requires. */
  loadRuntime: () => Promise<Runtime>;
  /** Makes the next `loadRuntime` start again if the last one was rejected. */
  clearFailure: () => void;
}

async function startRuntime(services: AppServices): Promise<Runtime> {
  startConnectivityMonitor(services.apiUrl);
  const [connection] = await Promise.all([openDatabaseAsync('runback.db'), Ionicons.loadFont()]);
  const database = await createLocalDatabase(connection);
  let isLaunchUrlTaken = false;
  return {
    services,
    sessionManager: await createSessionManager(services, database),
    devicePreferences: createPreferences(database, DEVICE_SCOPE),
    async takeLaunchUrl() {
      if (isLaunchUrlTaken) return null;
      isLaunchUrlTaken = true;
      return Linking.getInitialURL();
    },
  };
}

export function createRuntimeLoader(services: AppServices): RuntimeLoader {
  let runtime: Promise<Runtime> | undefined;
  let hasFailed = false;
  void SplashScreen.preventAutoHideAsync();

  return {
    loadRuntime() {
      if (runtime) return runtime;
      hasFailed = false;
      runtime = startRuntime(services).finally(SplashScreen.hide);
      runtime.catch(() => (hasFailed = true));
      return runtime;
    },
    clearFailure() {
      if (hasFailed) runtime = undefined;
    },
  };
}
