const ESM_PACKAGES =
  'kdbush|geokdbush|flatbush|flatqueue|tinyqueue|p-limit|yocto-queue|fast-check|pure-rand';

const commonConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
};

/** Services are free of React Native, so their tests run in plain Node. */
function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
  return {
    ...commonConfig,
    displayName,
    testMatch,
    testPathIgnorePatterns,
    transform: { '\\.[jt]sx?$': '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ESM_PACKAGES})/)`],
  };
}

/** Screens and device adapters run under each phone's preset. */
function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/platform/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(@gorhom|${ESM_PACKAGES}|`),
    ),
    moduleNameMapper: {
      ...commonConfig.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-sortables$': '<rootDir>/node_modules/react-native-sortables/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhonePreset.ts'],
  };
}

module.exports = {
  // A cold run transforms React Native lazily, inside the first test of each file.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject(
      'node',
      ['**/*.test.ts'],
      ['/src/platform/', '\\.(sampleData|bundles)\\.test\\.ts$'],
    ),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('sample-data', ['**/*.sampleData.test.ts']),
    createNodeProject('bundles', ['**/*.bundles.test.ts']),
  ],
};
