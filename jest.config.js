const { availableParallelism } = require('node:os');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist/', '<rootDir>/.cache/', '<rootDir>/dev/.data/'];

/** Packages published only as ES modules, which Jest must transform. */
const ESM_PACKAGES = [
  'p-limit',
  'yocto-queue',
  'fast-png',
  'iobuffer',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
];
/** These need Babel's Expo preset, for Flow and for Expo's own transforms. */
const BABEL_PACKAGE_PREFIXES = ['react-native', '@react-native', 'expo', '@expo'];
/** These need no Babel plugin under Jest, and SWC transforms them several times faster. */
const SWC_PACKAGES = [
  ...ESM_PACKAGES,
  'expo-router',
  'standard-navigation',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
  'firebase',
  '@firebase',
  '@shopify',
];

function createNodeProject(displayName, options) {
  return {
    displayName,
    testEnvironment: 'node',
    transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ESM_PACKAGES.join('|')}))`],
    moduleNameMapper,
    modulePathIgnorePatterns,
    ...options,
  };
}

function createPhoneProject(platform, testMatch) {
  const swcOptions = {
    jsc: {
      target: 'es2022',
      parser: { syntax: 'typescript', tsx: true },
      transform: {
        react: { runtime: 'automatic' },
        optimizer: { simplify: false, globals: { envs: { EXPO_OS: `'${platform}'` } } },
      },
    },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    testMatch,
    // A global lookup is slow in Jest's sandbox, and the scanner makes several for each pixel.
    sandboxInjectedGlobals: ['Math'],
    transform: {
      [`/node_modules/(${SWC_PACKAGES.join('|')})/.+\\.(mjs|js|tsx?)$`]: ['@swc/jest', swcOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...BABEL_PACKAGE_PREFIXES, ...SWC_PACKAGES].join('|')}))`,
    ],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

const SCREEN_TESTS = '<rootDir>/test/app/**/*.test.{ts,tsx}';
/** These cover code that is the same on both platforms, so one preset runs them. */
const APP_LOGIC_TESTS =
  '<rootDir>/{components,contexts,hooks,services,dev/client}/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 60_000,
  // Jest's default is one worker on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    createNodeProject('node', {
      testMatch: [
        '<rootDir>/{domain,imaging,constants,utils,functions,carriers}/**/*.test.ts',
        '<rootDir>/test/{carrier,config}/**/*.test.ts',
      ],
    }),
    createNodeProject('server', { testMatch: ['<rootDir>/test/{server,rules}/**/*.test.ts'] }),
    createPhoneProject('ios', [SCREEN_TESTS, APP_LOGIC_TESTS]),
    createPhoneProject('android', [SCREEN_TESTS]),
  ],
};
