/** Every feature of the server. Their due steps run in this order. */
import { accountFeature } from './account/routes';
import { activityFeature } from './activity/routes';
import { authFeature } from './auth/routes';
import { catalogueFeature } from './catalogue/routes';
import { consoleFeature } from './console/routes';
import { discoverFeature } from './discover/routes';
import { draftsFeature } from './drafts/routes';
import { duelsFeature } from './duels/routes';
import type { Feature } from './feature';
import { listsFeature } from './lists/routes';
import { mediaFeature } from './media/routes';
import { partiesFeature } from './parties/routes';
import { peopleFeature } from './people/routes';
import { postsFeature } from './posts/routes';
import { proFeature } from './pro/routes';
import { puzzleFeature } from './puzzle/routes';
import { ratingsFeature } from './ratings/routes';
import { searchFeature } from './search/routes';
import { seasonsFeature } from './seasons/routes';
import { sheetsFeature } from './sheets/routes';
import { tasteFeature } from './taste/routes';

export const features: Feature[] = [
  authFeature,
  accountFeature,
  mediaFeature,
  catalogueFeature,
  searchFeature,
  ratingsFeature,
  draftsFeature,
  sheetsFeature,
  peopleFeature,
  seasonsFeature,
  duelsFeature,
  activityFeature,
  discoverFeature,
  consoleFeature,
  postsFeature,
  tasteFeature,
  listsFeature,
  partiesFeature,
  puzzleFeature,
  proFeature,
];
