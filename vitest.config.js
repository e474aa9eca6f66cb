import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,server,dev,app/scripts}/**/*.test.js'],
    setupFiles: ['dev/testing/seedProperties.js'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
