/** Every resource of the console, in menu order. */
import { albumResources } from './albums/resources';
import type { ConsoleResource } from './api/resource';
import { artistResources } from './artists/resources';
import { importResources } from './imports/resources';
import { moderationResources } from './moderation/resources';
import { partyResources } from './parties/resources';
import { puzzleResources } from './puzzles/resources';
import { weeklyAlbumResources } from './weeklyAlbums/resources';

export const resources: ConsoleResource[] = [
  ...albumResources,
  ...artistResources,
  ...weeklyAlbumResources,
  ...importResources,
  ...partyResources,
  ...puzzleResources,
  ...moderationResources,
];
