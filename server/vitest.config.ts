import { defineConfig } from 'vitest/config';

const SAMPLE_DATA_TESTS = '{src,dev,test}/**/*.sampleData.test.ts';
const FAULT_TESTS = 'test/faults/**/*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['{src,dev,test}/**/*.test.ts'],
          exclude: [SAMPLE_DATA_TESTS, FAULT_TESTS],
        },
      },
      { extends: true, test: { name: 'sample-data', include: [SAMPLE_DATA_TESTS] } },
      { extends: true, test: { name: 'faults', include: [FAULT_TESTS], hookTimeout: 300_000 } },
    ],
  },
});
