import type { Feature } from '../feature';

export const partiesFeature: Feature = () => undefined;
