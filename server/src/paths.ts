/** Folders beside the code. This file is as deep in src/ as the bundle is in dist/. */
import { fileURLToPath } from 'node:url';

export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const CONSOLE_DIR = fileURLToPath(new URL('../../admin/dist', import.meta.url));
