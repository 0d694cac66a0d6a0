/** The English strings. Each file has its own top-level keys. */
import { accountStrings } from './account';
import { catalogueStrings } from './catalogue';
import { commonStrings } from './common';
import { discoverStrings } from './discover';
import { duelStrings } from './duels';
import { peopleStrings } from './people';
import { proStrings } from './pro';
import { ratingStrings } from './ratings';
import { seasonStrings } from './seasons';

export const english = {
  ...accountStrings,
  ...catalogueStrings,
  ...commonStrings,
  ...discoverStrings,
  ...duelStrings,
  ...peopleStrings,
  ...proStrings,
  ...ratingStrings,
  ...seasonStrings,
};
