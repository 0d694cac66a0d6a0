/** Places a sheet's scores on one album's tracks. */
import type { SheetProblem } from '@runback/core/api/sheets';
import { MAX_NOTE_LENGTH, parseScore, type TrackValue } from '@runback/core/score';
import { groupBy } from 'lodash-es';
import { songKey } from '../catalogue/songKey';
import { searchKey } from '../search/terms';
import { nameOf, type SheetAlbum, type SheetTrack } from './readSheet';

export interface AlbumTrack {
  id: string;
  title: string;
  disc: number;
  position: number;
}

export interface PlacedTrack {
  trackId: string;
  value: TrackValue;
  note: string;
}

type Finder = (cell: SheetTrack) => AlbumTrack[];

function indexBy<Item extends { title: string }>(
  items: Item[],
  keyOf: (title: string) => string,
): (title: string) => Item[] | undefined {
  const index = new Map(Object.entries(groupBy(items, ({ title }) => keyOf(title))));
  return (title) => index.get(keyOf(title));
}

function isAt(track: AlbumTrack, tracks: AlbumTrack[], disc: string, number: string): boolean {
  return disc === ''
    ? tracks[Number(number) - 1] === track
    : track.disc === Number(disc) && track.position === Number(number);
}

function byTitle(cells: SheetTrack[], tracks: AlbumTrack[]): Finder {
  const exactly = indexBy(tracks, searchKey);
  const loosely = indexBy(tracks, songKey);
  const namesakes = indexBy(cells, searchKey);
  return (cell) => {
    const found =
      exactly(cell.title) ?? loosely(cell.title) ?? loosely(cell.title.replace(/^\d+\s?[.)-]\s/, '')) ?? [];
    if (found.length <= 1) return found;
    // Tracks that share a title are told apart by number, or by order when the sheet lists them all.
    const numbered = found.filter((track) => isAt(track, tracks, cell.disc, cell.number));
    if (numbered.length === 1) return numbered;
    const rows = namesakes(cell.title) ?? [];
    return rows.length === found.length ? found.filter((_, index) => rows[index] === cell) : found;
  };
}

export function matchTracks(
  sheet: SheetAlbum,
  tracks: AlbumTrack[],
): { placed: PlacedTrack[]; problems: SheetProblem[] } {
  const findByTitle = byTitle(sheet.tracks, tracks);
  // A wide sheet has no titles, and some people write only numbers in their Track column.
  const isByOrder =
    sheet.tracks.every(({ title }) => /^\d*$/.test(title)) &&
    sheet.tracks.some((cell) => findByTitle(cell).length === 0);
  if (isByOrder && sheet.tracks.length !== tracks.length) {
    const values = { inFile: sheet.tracks.length, onAlbum: tracks.length };
    return {
      placed: [],
      problems: [{ rows: sheet.rows, subject: nameOf(sheet), reason: 'trackCount', values }],
    };
  }
  const find: Finder = isByOrder
    ? (cell) => tracks.filter((track) => isAt(track, tracks, cell.disc, cell.title || cell.number))
    : findByTitle;

  const problems: SheetProblem[] = [];
  const report = (
    cell: SheetTrack,
    reason: SheetProblem['reason'],
    values: SheetProblem['values'] = {},
  ): [] => {
    problems.push({
      rows: [cell.row],
      subject: `${nameOf(sheet)}: ${cell.title || `#${cell.number}`}`,
      reason,
      values,
    });
    return [];
  };

  const read = sheet.tracks.flatMap((cell) => {
    const score = parseScore(cell.score);
    if (score.ok && score.value === undefined && cell.note === '') return [];
    const [track, ...others] = find(cell);
    if (!track) return report(cell, 'unknownTrack');
    if (others.length > 0) return report(cell, 'ambiguousTrack');
    if (!score.ok) return report(cell, 'badScore', { text: cell.score.slice(0, 40) });
    const isNoteTooLong = [...cell.note].length > MAX_NOTE_LENGTH;
    if (isNoteTooLong) report(cell, 'longNote', { limit: MAX_NOTE_LENGTH });
    return [{ cell, trackId: track.id, value: score.value, note: isNoteTooLong ? '' : cell.note }];
  });

  const placed = Object.values(groupBy(read, 'trackId')).flatMap((entries) => {
    const agree = entries.every(
      ({ value, note }) => value === entries[0]?.value && note === entries[0]?.note,
    );
    return agree ? entries.slice(0, 1) : entries.flatMap(({ cell }) => report(cell, 'trackTwice'));
  });
  return { placed, problems };
}
