/** The per-account services. No two accounts on a device share a cache, a draft or a preference. */
import type { Call } from '@runback/core/api/route';
import type { AxiosInstance } from 'axios';
import { randomUUID } from 'expo-crypto';
import { type ApiCache, createApiCache } from './api/apiCache';
import { createApiCaller, createHttpClient } from './api/httpClient';
import { recheckConnectivity } from './connectivity';
import { createDraftService, type DraftService } from './drafts/draftService';
import { refreshOutdatedAlbums } from './drafts/refreshOutdatedAlbums';
import type { Session } from './interfaces/sessionStore';
import type { LocalDatabase } from './storage/localDatabase';
import { createPreferences, type Preferences } from './storage/preferences';
import { createQueryStorage } from './storage/queryStorage';

export interface Account extends Session {
  /** For requests that `callApi` cannot express, such as multipart uploads. */
  httpClient: AxiosInstance;
  callApi: Call;
  cache: ApiCache;
  drafts: DraftService;
  preferences: Preferences;
}

interface AccountOptions {
  session: Session;
  apiUrl: string;
  database: LocalDatabase;
  onUnauthorized: () => void;
}

export async function openAccount({
  session,
  apiUrl,
  database,
  onUnauthorized,
}: AccountOptions): Promise<Account> {
  const { token, userId } = session;
  const httpClient = createHttpClient({ apiUrl, token, onUnauthorized, onNetworkError: recheckConnectivity });
  const callApi = createApiCaller(httpClient);
  const queryStorage = createQueryStorage(database, userId);
  await queryStorage.deleteExpired();
  const cache = createApiCache(callApi, queryStorage);

  return {
    ...session,
    httpClient,
    callApi,
    cache,
    drafts: await createDraftService({
      userId,
      database,
      callApi,
      writerId: randomUUID(),
      getTime: Date.now,
      onDraftsFetched: (drafts) => refreshOutdatedAlbums(cache, callApi, drafts),
    }),
    preferences: createPreferences(database, userId),
  };
}
