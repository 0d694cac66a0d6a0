/** Builds dev/browser as static files, and serves them on loopback. */
import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

const OUTPUT_DIRECTORY = resolve('.local/web');

async function buildWebApp(): Promise<void> {
  const expoArguments = [
    resolve('node_modules/expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  await promisify(execFile)(process.execPath, expoArguments, {
    cwd: 'dev/browser',
    env: { ...process.env, NODE_OPTIONS: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export async function serveWebApp(): Promise<{ url: string; close: () => Promise<void> }> {
  await buildWebApp();
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
