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
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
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

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: [
      '<rootDir>/{components,contexts,hooks,services,dev/client,test/app}/**/*.test.{ts,tsx}',
    ],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...NATIVE_PACKAGES, ...ESM_PACKAGES].join('|')}))`,
    ],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', {
      testMatch: [
        '<rootDir>/{domain,imaging,constants,utils,functions,carriers}/**/*.test.ts',
        '<rootDir>/test/carrier/**/*.test.ts',
      ],
    }),
    createNodeProject('server', { testMatch: ['<rootDir>/test/{server,rules}/**/*.test.ts'] }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
