/** The sources of the nightly import. Each is off unless its address is set. */
import { z } from 'zod';
import { readSettings, serverSettings } from '../settings';
import { createCoverArtClient, createMusicBrainzClient } from './nightly/clients';
import type { CatalogueSource, CoverSource } from './nightly/sources';

export interface CatalogueServices {
  catalogueSource?: CatalogueSource;
  coverSource?: CoverSource;
}

const httpUrl = serverSettings.shape.PUBLIC_URL;

const catalogueSettings = z.object({
  PUBLIC_URL: httpUrl,
  MUSICBRAINZ_URL: httpUrl.optional(),
  MUSICBRAINZ_CONTACT: z.string().optional(),
  MUSICBRAINZ_INTERVAL_MS: z.coerce
    .number('must be a number of milliseconds')
    .positive('must be above 0')
    .default(1100),
  COVER_ART_URL: httpUrl.optional(),
});

export function createCatalogueServices(environment: NodeJS.ProcessEnv): CatalogueServices {
  const { MUSICBRAINZ_URL, COVER_ART_URL, ...settings } = readSettings(catalogueSettings, environment);
  const options = {
    contact: settings.MUSICBRAINZ_CONTACT ?? settings.PUBLIC_URL,
    intervalMs: settings.MUSICBRAINZ_INTERVAL_MS,
  };
  return {
    catalogueSource: MUSICBRAINZ_URL ? createMusicBrainzClient(MUSICBRAINZ_URL, options) : undefined,
    coverSource: COVER_ART_URL ? createCoverArtClient(COVER_ART_URL, options) : undefined,
  };
}
