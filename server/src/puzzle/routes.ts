import type { Feature } from '../feature';

export const puzzleFeature: Feature = () => undefined;
