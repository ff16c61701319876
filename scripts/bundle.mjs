// Makes the installable program.
import { bundle } from './bundler.mjs';

await bundle('server/src/cli/main.ts', 'server/dist/main.js');
