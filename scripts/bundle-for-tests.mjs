// Vitest's global set-up. Tests start these programs dozens of times, and a bundle loads in a quarter of the time.
import { basename, join } from 'node:path';
import { bundle } from './bundler.mjs';

const PROGRAMS = ['server/src/cli/main.ts', 'server/src/testing/dieInPurge.ts'];
// As deep as server/dist, so that the bundles find the migrations, but outside what is packed.
const FOLDER = join(import.meta.dirname, '../server/test-bundles');

const bundleAll = () =>
  Promise.all(PROGRAMS.map((program) => bundle(program, join(FOLDER, `${basename(program, '.ts')}.js`))));

export async function setup(project) {
  process.env.TEST_BUNDLES = FOLDER;
  project.onTestsRerun(bundleAll);
  await bundleAll();
}
