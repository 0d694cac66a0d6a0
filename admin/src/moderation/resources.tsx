import type { ConsoleResource } from '../api/resource';

export const moderationResources: ConsoleResource[] = [];
