import type { Feature } from '../feature';

export const tasteFeature: Feature = () => undefined;
