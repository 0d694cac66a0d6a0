/** Stands in for MusicBrainz and the Cover Art Archive, with their documented paging limits and status codes. */
import type { Release } from '@runback/server/catalogue/import/release';
import Fastify, { type FastifyInstance } from 'fastify';
import { sumBy, uniqBy } from 'lodash-es';

const DEFAULT_LIMIT = 25;
const MAX_LIMIT = 100;
const MAX_SEARCH_RESULTS = 500;
const MAX_TRACKS_PER_PAGE = 500;

type Query = Partial<Record<string, string>>;

export interface MusicBrainzServer {
  /** The settings that point `createCatalogueServices` at this server. */
  environment: NodeJS.ProcessEnv;
  releases: Release[];
  /** Keyed by release group MBID. */
  covers: Map<string, Buffer>;
  close: () => Promise<void>;
}

function readPaging(query: Query): { offset: number; limit: number } {
  return {
    offset: Number(query.offset ?? 0),
    limit: Math.min(Number(query.limit ?? DEFAULT_LIMIT), MAX_LIMIT),
  };
}

/** Supports the `tag`, `arid` and `firstreleasedate` fields. A partial date matches every range that it overlaps. */
function matchesSearch(
  { 'release-group': group, 'artist-credit': credits }: Release,
  search: string,
): boolean {
  const [, from = '', to = '9999'] = /firstreleasedate:\[(\S+) TO (\S+)\]/.exec(search) ?? [];
  const date = group['first-release-date'];
  if (!date || date < from.slice(0, date.length) || date > to) return false;

  const terms = [
    ...(group.genres ?? []).map(({ name }) => `tag:"${name}"`),
    ...(credits ?? []).map(({ artist }) => `arid:${artist.id}`),
  ];
  return terms.some((term) => search.includes(term));
}

/** A page always holds at least one release. */
function limitByTrackCount(releases: Release[]): Release[] {
  let trackCount = 0;
  return releases.filter(({ media }, index) => {
    trackCount += sumBy(media, ({ tracks }) => tracks?.length ?? 0);
    return index === 0 || trackCount <= MAX_TRACKS_PER_PAGE;
  });
}

/** `addHooks` lets a test inject faults. */
export async function startMusicBrainzServer(
  addHooks?: (app: FastifyInstance) => void,
): Promise<MusicBrainzServer> {
  const releases: Release[] = [];
  const covers = new Map<string, Buffer>();
  const app = Fastify({ forceCloseConnections: true });
  addHooks?.(app);

  app.get<{ Querystring: Query }>('/ws/2/release-group', async ({ query }, reply) => {
    const { offset, limit } = readPaging(query);
    if (offset + limit > MAX_SEARCH_RESULTS)
      return reply.status(400).send({ error: 'offset + limit exceeds 500' });
    const matches = releases.filter((release) => matchesSearch(release, query.query ?? ''));
    const groups = uniqBy(matches, 'release-group.id').map(({ 'release-group': { genres, ...group } }) => ({
      ...group,
      tags: genres,
    }));
    return { count: groups.length, offset, 'release-groups': groups.slice(offset, offset + limit) };
  });

  app.get<{ Querystring: Query }>('/ws/2/release', async ({ query }, reply) => {
    const { offset, limit } = readPaging(query);
    const editions = releases.filter((release) => release['release-group'].id === query['release-group']);
    if (editions.length === 0) return reply.status(404).send({ error: 'Not Found' });
    const page = limitByTrackCount(editions.slice(offset, offset + limit));
    return { 'release-count': editions.length, 'release-offset': offset, releases: page };
  });

  app.get<{ Params: { mbid: string } }>('/release-group/:mbid/front-500', ({ params }, reply) =>
    covers.has(params.mbid) ? reply.redirect(`/images/${params.mbid}`, 307) : reply.status(404).send(),
  );
  app.get<{ Params: { mbid: string } }>('/images/:mbid', ({ params }, reply) =>
    reply.send(covers.get(params.mbid)),
  );

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const environment = { PUBLIC_URL: 'https://runback.test', MUSICBRAINZ_URL: url, COVER_ART_URL: url };
  return { environment, releases, covers, close: () => app.close() };
}
