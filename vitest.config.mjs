import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{src,server,dev,test}/**/*.test.ts'],
    // No test mocks a module, so files can share their imports.
    isolate: false,
    setupFiles: ['test/support/seed.ts'],
    maxWorkers: Math.max(2, availableParallelism() - 1),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
