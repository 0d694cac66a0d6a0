import type { Feature } from '../feature';

export const proFeature: Feature = () => undefined;
