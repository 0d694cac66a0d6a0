import type { Scene } from './scene';

export function addCommunitySamples(_scene: Scene): Promise<void> {
  return Promise.resolve();
}
