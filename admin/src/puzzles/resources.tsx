import ExtensionIcon from '@mui/icons-material/Extension';
import {
  listScheduledPuzzles,
  type ScheduledPuzzle,
  schedulePuzzle,
  unschedulePuzzle,
} from '@runback/core/api/puzzle';
import { callApi } from '../api/client';
import { type ConsoleResource, defineResource } from '../api/resource';
import { PuzzleCreate } from './PuzzleCreate';
import { PuzzleList } from './PuzzleList';

type PuzzleRecord = ScheduledPuzzle & { id: string };

function toRecord(puzzle: ScheduledPuzzle): PuzzleRecord {
  return { ...puzzle, id: puzzle.day };
}

export const puzzleResources: ConsoleResource[] = [
  defineResource<PuzzleRecord, object, { day: string; albumId: string }>({
    name: 'puzzles',
    icon: ExtensionIcon,
    options: { label: 'Daily puzzles' },
    recordRepresentation: 'day',
    list: PuzzleList,
    create: PuzzleCreate,
    api: {
      async list(query) {
        const { items, nextCursor } = await callApi(listScheduledPuzzles, { query });
        return { items: items.map(toRecord), nextCursor };
      },
      create: async ({ day, albumId }) =>
        toRecord(await callApi(schedulePuzzle, { params: { day }, body: { albumId } })),
      remove: (day) => callApi(unschedulePuzzle, { params: { day } }),
    },
  }),
];
