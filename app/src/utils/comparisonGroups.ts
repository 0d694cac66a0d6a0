import type { ComparedRating } from '@runback/core/api/ratings';
import { scoreGap } from '@runback/core/score';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

const DIFFERENCE_GROUPS = ['large', 'medium', 'small'] as const;
type DifferenceGroup = (typeof DIFFERENCE_GROUPS)[number];

function getAbsoluteDifference({ score, communityScore }: ComparedRating): number {
  return Math.abs(scoreGap(score, communityScore));
}

function getGroup(rating: ComparedRating): DifferenceGroup {
  const difference = getAbsoluteDifference(rating);
  if (difference >= 1.5) return 'large';
  return difference >= 0.5 ? 'medium' : 'small';
}

/**
 * Returns list rows: each group's name followed by its ratings, largest difference first. Community scores
 * change between page requests, so `ratings` can be out of order or contain an album twice.
 */
export function groupByDifference(ratings: ComparedRating[]): (DifferenceGroup | ComparedRating)[] {
  const sortedRatings = orderBy(uniqBy(ratings, 'album.id'), getAbsoluteDifference, 'desc');
  const ratingsByGroup = groupBy(sortedRatings, getGroup);
  return DIFFERENCE_GROUPS.flatMap((group) =>
    ratingsByGroup[group] ? [group, ...ratingsByGroup[group]] : [],
  );
}
