import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

/** Builds the editors' console into admin/dist, which the server serves at /admin. */
export async function buildConsole(): Promise<void> {
  await promisify(execFile)(process.execPath, [resolve('node_modules/vite/bin/vite.js'), 'build'], {
    cwd: 'admin',
    env: { ...process.env, NODE_OPTIONS: '' },
  });
}
