/** What the nightly import needs from MusicBrainz and the Cover Art Archive. */

/** MusicBrainz answers 400 to a search whose `offset + limit` exceeds this. */
export const MAX_SEARCH_RESULTS = 500;

export interface SourcePage {
  /** The size of the whole result. */
  totalCount: number;
  /** Unvalidated, so that one malformed record does not fail its page. */
  records: unknown[];
}

export interface CatalogueSource {
  /** `query` is in Lucene syntax. */
  searchReleaseGroups(query: string, offset: number, signal: AbortSignal): Promise<SourcePage>;
  /** Returns an empty page for a release group that does not exist. */
  browseReleases(groupMbid: string, offset: number, signal: AbortSignal): Promise<SourcePage>;
}

export interface CoverSource {
  /** Resolves with `null` when the release group has no cover. */
  fetchCover(groupMbid: string, signal: AbortSignal): Promise<Buffer | null>;
}
