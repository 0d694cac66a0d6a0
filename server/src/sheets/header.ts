/** Finds a sheet's header row and its separator, and what each column holds. */
import Papa from 'papaparse';
import { badInput } from '../http/refusal';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADER = 50;
const SEARCHED_CHARACTERS = 100_000;

/** The names each column goes by, best first, in lower case and without spaces or punctuation. */
const NAMES = {
  artist: ['artist', 'artists', 'artistname', 'albumartist', 'band', 'rapper'],
  album: ['album', 'albums', 'albumtitle', 'albumname', 'project', 'release', 'title'],
  year: ['year', 'releaseyear', 'released', 'releasedate'],
  albumId: ['albumid'],
  disc: ['disc', 'disk', 'cd', 'discnumber', 'disc#'],
  number: ['number', 'tracknumber', 'trackno', 'track#', '#', 'no', 'position'],
  track: ['tracktitle', 'trackname', 'songtitle', 'songname', 'song', 'songs', 'title', 'track', 'tracks'],
  score: [
    'trackscore',
    'trackrating',
    'songscore',
    'songrating',
    'score',
    'rating',
    'myscore',
    'myrating',
    'scores',
  ],
  note: ['note', 'notes', 'comment', 'comments'],
};

export type Column = keyof typeof NAMES;

export interface Header {
  delimiter: string;
  rowIndex: number;
  width: number;
  columns: Partial<Record<Column, number>>;
  /** In a wide sheet, the column of each track number. Empty in a sheet with a row per track. */
  trackColumns: { number: number; index: number }[];
}

function readColumns(cells: string[]): Pick<Header, 'columns' | 'trackColumns'> {
  const names = cells.map((cell) =>
    cell
      .slice(0, 60)
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[.,]0+$|\(.*\)|\/ ?10|out of 10|[^a-z\d#]/g, ''),
  );
  const columns: Header['columns'] = {};
  for (const [column, aliases] of Object.entries(NAMES)) {
    const taken = Object.values(columns);
    const index = aliases
      .map((alias) => names.indexOf(alias))
      .find((found) => found >= 0 && !taken.includes(found));
    if (index !== undefined) columns[column as Column] = index;
  }
  const numbered = names
    .map((name, index) => ({ number: Number(/^(?:track|song|t)?#?(\d{1,3})$/.exec(name)?.[1]), index }))
    .filter(({ number }) => number > 0)
    .sort((left, right) => left.number - right.number);
  const countsFromOne = numbered.every(({ number }, index) => number === index + 1);
  return { columns, trackColumns: countsFromOne ? numbered : [] };
}

function hasTrackScores({ columns, trackColumns }: Header): boolean {
  return trackColumns.length > 0 || (columns.score !== undefined && columns.track !== undefined);
}

export function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, SEARCHED_CHARACTERS), {
      delimiter,
      newline: '\n',
      preview: ROWS_ABOVE_HEADER,
    }).data.map((cells, rowIndex): Header => ({
      delimiter,
      rowIndex,
      width: cells.length,
      ...readColumns(cells),
    })),
  ).filter(({ columns }) => columns.album !== undefined);

  const header = candidates.find(hasTrackScores);
  if (header) return header;
  if (candidates.some(({ columns }) => columns.score !== undefined)) {
    throw badInput(
      "This file has album scores only. Runback works out an album's score from its tracks, so it needs a score for each track.",
      'album_scores_only',
    );
  }
  throw badInput(
    'No header row found. The file must be CSV with the columns Artist, Album, Track and Score, or Artist, Album, 1, 2, 3 and so on.',
    'no_header',
  );
}
