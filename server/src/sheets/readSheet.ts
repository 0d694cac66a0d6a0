/** Reads a CSV file into albums and their scored cells, still as the file names them. */
import type { SheetProblem } from '@runback/core/api/sheets';
import { dropRightWhile } from 'lodash-es';
import Papa from 'papaparse';
import { badInput } from '../http/refusal';
import { unguardCell } from './cellText';
import { type Column, findHeader, type Header } from './header';

const MAX_ROWS = 300_000;
const MAX_ALBUMS = 20_000;
const LONGEST_CELL = 1000;

export interface SheetTrack {
  row: number;
  /** Empty in a wide sheet, which knows tracks by their order. */
  title: string;
  disc: string;
  number: string;
  score: string;
  note: string;
}

export interface SheetAlbum {
  artist: string;
  title: string;
  year: string;
  id: string;
  rows: number[];
  tracks: SheetTrack[];
}

type Naming = Omit<SheetAlbum, 'rows' | 'tracks'>;

export function nameOf({ artist, title }: Naming): string {
  return [artist, title].filter(Boolean).join(' – ');
}

function decode(bytes: Uint8Array | ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw badInput('This file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8".', 'not_utf8');
  }
}

function forEachRow(text: string, header: Header, visit: (cells: string[], row: number) => void): void {
  let row = 0;
  let filled = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    fastMode: false,
    step({ data: cells, errors }) {
      row += 1;
      if (errors.length > 0)
        throw badInput(`Row ${row} has a quotation mark that is not closed properly.`, 'bad_quotes');
      if (row <= header.rowIndex + 1 || cells.every((cell) => cell.trim() === '')) return;
      filled += 1;
      if (filled > MAX_ROWS) throw badInput('A file can hold at most 300,000 rows.', 'too_large');
      visit(cells, row);
    },
  });
}

/** An unquoted "8,5" in a comma-separated file spills into the next cell, and would be read as 8. */
function spillsOver(cells: string[], { width, columns, delimiter }: Header): boolean {
  if (cells.length <= width) return false;
  const afterScore = columns.score === undefined ? '' : (cells[columns.score + 1] ?? '');
  return (
    cells.slice(width).some((cell) => cell.trim() !== '') || (delimiter === ',' && /^\d+$/.test(afterScore))
  );
}

export function readSheet(bytes: Uint8Array | ArrayBuffer): {
  albums: SheetAlbum[];
  problems: SheetProblem[];
} {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0'))
    throw badInput('This is not a CSV file. In your spreadsheet, save it as "CSV UTF-8".', 'not_utf8');
  const header = findHeader(text);
  const isWide = header.trackColumns.length > 0;
  const albums = new Map<string, SheetAlbum>();
  const loose = { extraCells: [] as number[], noAlbumName: [] as number[] };
  let above: Naming = { artist: '', title: '', year: '', id: '' };

  forEachRow(text, header, (cells, row) => {
    const raw = (column: Column): string =>
      unguardCell((cells[header.columns[column] ?? -1] ?? '').slice(0, LONGEST_CELL));
    const cell = (column: Column): string => raw(column).trim();
    // People name an artist or an album once, and leave the cells below it empty or merge them.
    const artist = cell('artist') || above.artist;
    const continues = !isWide && cell('album') === '' && artist === above.artist;
    if (!continues)
      above = {
        artist,
        title: cell('album'),
        year: /\d{4}/.exec(cell('year'))?.[0] ?? '',
        id: cell('albumId').toLowerCase(),
      };
    if (spillsOver(cells, header)) return void loose.extraCells.push(row);
    if (above.title === '') return void loose.noAlbumName.push(row);

    const key = isWide ? String(row) : Object.values(above).join('\n').toLowerCase();
    const album = albums.get(key) ?? { ...above, rows: [], tracks: [] };
    if (albums.set(key, album).size > MAX_ALBUMS)
      throw badInput('A file can hold at most 20,000 albums.', 'too_large');
    album.rows.push(row);
    if (isWide) {
      const tracks = header.trackColumns.map(({ number, index }) => ({
        row,
        title: '',
        disc: '',
        number: String(number),
        score: cells[index]?.trim() ?? '',
        note: '',
      }));
      album.tracks = dropRightWhile(tracks, ({ score }) => score === '');
    } else {
      album.tracks.push({
        row,
        title: cell('track'),
        disc: cell('disc'),
        number: cell('number'),
        score: cell('score'),
        note: cell('note') && raw('note'),
      });
    }
  });

  const problems = (['extraCells', 'noAlbumName'] as const)
    .filter((reason) => loose[reason].length > 0)
    .map((reason) => ({ rows: loose[reason], subject: '', reason, values: {} }));
  return { albums: [...albums.values()], problems };
}
