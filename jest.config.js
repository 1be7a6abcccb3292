const UNTRANSPILED_PACKAGES = [
  '@?expo.*',
  '@?react-native.*',
  '@gorhom',
  '@react-navigation',
  '@ronradtke',
  '@sentry/react-native',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

// A zone with daylight saving time, west of UTC, exposes date errors that UTC hides.
process.env.TZ = 'America/Toronto';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // The first render in a file compiles React Native's lazily required modules.
  testTimeout: 120_000,
};
