/** The English strings. Each file has its own top-level keys. */
import { accountStrings } from './account';
import { catalogueStrings } from './catalogue';
import { commonStrings } from './common';
import { communityStrings } from './community';
import { discoverStrings } from './discover';
import { duelStrings } from './duels';
import { partyStrings } from './party';
import { peopleStrings } from './people';
import { proStrings } from './pro';
import { puzzleStrings } from './puzzle';
import { ratingStrings } from './ratings';
import { seasonStrings } from './seasons';
import { shareStrings } from './share';

export const english = {
  ...accountStrings,
  ...catalogueStrings,
  ...commonStrings,
  ...discoverStrings,
  ...duelStrings,
  ...peopleStrings,
  ...shareStrings,
  ...communityStrings,
  ...partyStrings,
  ...puzzleStrings,
  ...proStrings,
  ...ratingStrings,
  ...seasonStrings,
};
