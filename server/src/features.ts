/** Every feature of the server. Their due steps run in this order. */
import { accountFeature } from './account/routes';
import { activityFeature } from './activity/routes';
import { authFeature } from './auth/routes';
import { catalogueFeature } from './catalogue/routes';
import { draftsFeature } from './drafts/routes';
import { duelsFeature } from './duels/routes';
import type { Feature } from './feature';
import { mediaFeature } from './media/routes';
import { peopleFeature } from './people/routes';
import { ratingsFeature } from './ratings/routes';
import { searchFeature } from './search/routes';
import { seasonsFeature } from './seasons/routes';
import { sheetsFeature } from './sheets/routes';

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
];
