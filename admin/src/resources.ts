/** Every resource of the console, in menu order. */
import { albumResources } from './albums/resources';
import type { ConsoleResource } from './api/resource';
import { moderationResources } from './moderation/resources';
import { partyResources } from './parties/resources';
import { puzzleResources } from './puzzles/resources';

export const resources: ConsoleResource[] = [
  ...albumResources,
  ...partyResources,
  ...puzzleResources,
  ...moderationResources,
];
