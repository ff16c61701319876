import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,bench}/**/*.test.ts', 'e2e/system/**/*.test.ts'],
    globalSetup: 'scripts/bundle-for-tests.mjs',
    // The default leaves a core free, which is half of a small machine.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    // Loading the server and compiling PGlite take longer than most files' tests, so a worker does it once.
    // A test therefore undoes whatever it stubs outside its own server.
    isolate: false,
    // Generous, because tests assert results, never speed.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
