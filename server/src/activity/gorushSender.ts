import type { PushSender } from '../services';

export function createPushSender(_environment: NodeJS.ProcessEnv): PushSender | undefined {
  return undefined;
}
