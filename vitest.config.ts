import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,bench}/**/*.test.ts', 'e2e/system/**/*.test.ts'],
    // Generous, because tests assert results, never speed.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
