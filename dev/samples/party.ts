import type { Scene } from './scene';

export function addPartySamples(_scene: Scene): Promise<void> {
  return Promise.resolve();
}
