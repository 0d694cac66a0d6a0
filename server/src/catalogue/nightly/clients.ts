/** HTTP clients for the MusicBrainz API and the Cover Art Archive. */
import { MAX_UPLOAD_BYTES } from '@runback/core/api/system';
import { getStreamAsBuffer } from 'get-stream';
import { MusicBrainzApi, MusicBrainzApiError } from 'musicbrainz-api';
import pRetry, { AbortError, type Options as RetryOptions } from 'p-retry';
import { z } from 'zod';
import { type CatalogueSource, type CoverSource, MAX_SEARCH_RESULTS } from './sources';

const APP_NAME = 'Runback';
const APP_VERSION = '1.0.0';
const PAGE_SIZE = 100;
const REQUEST_TIMEOUT_MS = 30_000;
const MAX_RETRY_COUNT = 5;

const searchReply = z.object({ count: z.int(), 'release-groups': z.array(z.unknown()) });
const browseReply = z.object({ 'release-count': z.int(), releases: z.array(z.unknown()) });

interface ClientOptions {
  /** The URL or e-mail address in the User-Agent header, which MusicBrainz requires. */
  contact: string;
  /** The minimum time between MusicBrainz requests. Retry delays start at twice this, and double. */
  intervalMs: number;
}

function isRetryableStatus(status: number): boolean {
  return status === 429 || status >= 500;
}

function getRetryOptions(intervalMs: number, signal: AbortSignal): RetryOptions {
  return { retries: MAX_RETRY_COUNT, minTimeout: 2 * intervalMs, signal };
}

export function createMusicBrainzClient(
  baseUrl: string,
  { contact, intervalMs }: ClientOptions,
): CatalogueSource {
  const api = new MusicBrainzApi({
    baseUrl,
    appName: APP_NAME,
    appVersion: APP_VERSION,
    appContactInfo: contact,
    rateLimit: [1, intervalMs / 1000],
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The library's own retries bypass its rate limiter.
    retryLimit: 1,
  });

  function getJson(path: string, query: Record<string, string>, signal: AbortSignal): Promise<unknown> {
    return pRetry(() => api.restGet(path, query), {
      ...getRetryOptions(intervalMs, signal),
      shouldRetry: ({ error }) => !(error instanceof MusicBrainzApiError) || isRetryableStatus(error.status),
    });
  }

  return {
    async searchReleaseGroups(query, offset, signal) {
      const limit = Math.min(PAGE_SIZE, MAX_SEARCH_RESULTS - offset);
      const parameters = { query, offset: String(offset), limit: String(limit) };
      const reply = searchReply.parse(await getJson('/release-group', parameters, signal));
      return { totalCount: reply.count, records: reply['release-groups'] };
    },

    async browseReleases(groupMbid, offset, signal) {
      const parameters = {
        'release-group': groupMbid,
        inc: 'recordings artist-credits release-groups',
        offset: String(offset),
        limit: String(PAGE_SIZE),
      };
      try {
        const reply = browseReply.parse(await getJson('/release', parameters, signal));
        return { totalCount: reply['release-count'], records: reply.releases };
      } catch (error) {
        if (error instanceof MusicBrainzApiError && error.status === 404)
          return { totalCount: 0, records: [] };
        throw error;
      }
    },
  };
}

export function createCoverArtClient(baseUrl: string, { contact, intervalMs }: ClientOptions): CoverSource {
  async function requestCover(groupMbid: string): Promise<Response | null> {
    const response = await fetch(`${baseUrl}/release-group/${groupMbid}/front-500`, {
      headers: { 'user-agent': `${APP_NAME}/${APP_VERSION} ( ${contact} )` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response;

    await response.body?.cancel();
    if (response.status === 404) return null;
    const error = new Error(`Cover request failed (${response.status})`);
    throw isRetryableStatus(response.status) ? error : new AbortError(error);
  }

  return {
    async fetchCover(groupMbid, signal) {
      const response = await pRetry(() => requestCover(groupMbid), getRetryOptions(intervalMs, signal));
      return response?.body ? getStreamAsBuffer(response.body, { maxBuffer: MAX_UPLOAD_BYTES }) : null;
    },
  };
}
