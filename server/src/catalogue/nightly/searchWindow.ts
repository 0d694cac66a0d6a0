/** Reads a search over a range of release dates, splitting the range to stay within the result cap. */
import { DAY_MS, dayStart, later } from '@runback/core/calendar';
import { MAX_SEARCH_RESULTS, type SourcePage } from './sources';

/** Both ends are inclusive, at midnight UTC. */
export interface DateWindow {
  from: Date;
  to: Date;
}

export interface SearchResult {
  records: unknown[];
  /** False if the source counted results that it did not return. */
  isComplete: boolean;
}

type FetchPage = (window: DateWindow, offset: number) => Promise<SourcePage>;

function splitWindow({ from, to }: DateWindow): [DateWindow, DateWindow] {
  const middle = dayStart(new Date((from.getTime() + to.getTime()) / 2));
  return [
    { from, to: middle },
    { from: later(middle, DAY_MS), to },
  ];
}

async function readPages(
  fetchPage: FetchPage,
  window: DateWindow,
  firstPage: SourcePage,
): Promise<SearchResult> {
  const records = [...firstPage.records];
  let page = firstPage;
  while (page.records.length > 0 && records.length < Math.min(page.totalCount, MAX_SEARCH_RESULTS)) {
    page = await fetchPage(window, records.length);
    records.push(...page.records);
  }
  return { records, isComplete: records.length >= page.totalCount };
}

async function readWindow(
  fetchPage: FetchPage,
  window: DateWindow,
  firstPage: SourcePage,
): Promise<SearchResult> {
  if (firstPage.totalCount <= MAX_SEARCH_RESULTS || window.from >= window.to) {
    return readPages(fetchPage, window, firstPage);
  }

  const [earlyWindow, lateWindow] = splitWindow(window);
  const earlyPage = await fetchPage(earlyWindow, 0);
  const latePage = await fetchPage(lateWindow, 0);
  // A year-only date matches every window in its year, so splitting stops once neither half is smaller.
  if (Math.min(earlyPage.totalCount, latePage.totalCount) >= firstPage.totalCount) {
    return readPages(fetchPage, window, firstPage);
  }

  const early = await readWindow(fetchPage, earlyWindow, earlyPage);
  const late = await readWindow(fetchPage, lateWindow, latePage);
  return { records: [...early.records, ...late.records], isComplete: early.isComplete && late.isComplete };
}

/** The result can contain duplicates. */
export async function searchWindow(fetchPage: FetchPage, window: DateWindow): Promise<SearchResult> {
  return readWindow(fetchPage, window, await fetchPage(window, 0));
}
