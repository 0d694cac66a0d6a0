import type { Scene } from './scene';

export function addEditorialSamples(_scene: Scene): Promise<void> {
  return Promise.resolve();
}
