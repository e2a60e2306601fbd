import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {include: ['test/export/external/*.check.ts'], testTimeout: 180_000},
});
