/** The parts of a profile that describe its user: taste figures and the avatar. */
import { getTaste } from '@runback/core/api/taste';
import { registerAvatarRoutes } from '../avatars/routes';
import type { Feature } from '../feature';
import { readTaste } from './read';

export const tasteFeature: Feature = (host) => {
  host.handle(getTaste, ({ viewer, params }) => readTaste(host.db, viewer, params.id));
  registerAvatarRoutes(host);
};
