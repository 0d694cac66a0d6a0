import type { ConsoleResource } from '../api/resource';

export const partyResources: ConsoleResource[] = [];
