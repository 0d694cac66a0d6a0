/** Bundles the server and core into dist/. Other packages load from node_modules. */
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@runback/core'),
});
