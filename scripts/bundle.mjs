// Bundles the server and the domain into the installable program. Its libraries stay as dependencies.
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { bin, dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['server/src/cli/main.ts'],
  outfile: bin['move-match'],
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
