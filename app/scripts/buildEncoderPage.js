/** Bundles the video encoder's page into one HTML document that needs no other file. */
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const ENTRY_PATH = require.resolve('../device/share/encoderPage.ts');
const OUTPUT_PATH = join(dirname(ENTRY_PATH), 'dist/encoderPage.json');

function buildEncoderPage() {
  const { outputFiles } = buildSync({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    minify: true,
    write: false,
    // Older than WebCodecs, so that a WebView without it can still run the page and report that.
    target: 'es2020',
  });
  return `<!doctype html><meta charset="utf-8"><script>${outputFiles[0].text}</script>`;
}

/** Writes the module that EncoderWebView.tsx requires. Each phone project's Metro config calls it. */
function writeEncoderPage() {
  mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, JSON.stringify({ html: buildEncoderPage() }));
}

module.exports = { buildEncoderPage, writeEncoderPage };
