import type { ConsoleResource } from '../api/resource';

export const puzzleResources: ConsoleResource[] = [];
