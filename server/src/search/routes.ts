/** Search. */
import { search } from '@runback/core/api/catalogue';
import type { Feature } from '../feature';
import { find } from './find';

export const searchFeature: Feature = ({ db, handle }) => {
  handle(search, ({ viewer, query }) => find(db, viewer, query.q));
};
