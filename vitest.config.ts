import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,bench}/**/*.test.ts', 'e2e/system/**/*.test.ts'],
    // The default leaves a core free, which is half of a small machine.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    // Generous, because tests assert results, never speed.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
