const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHARED = ['domain', 'imaging'];
const UP_TO_UTILS = [...SHARED, 'constants', 'utils'];
const UP_TO_HOOKS = [...UP_TO_UTILS, 'services', 'contexts', 'hooks'];

/** The layers of docs/architecture.md: each path, and the other paths that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  imaging: [],
  constants: ['domain', 'utils'],
  utils: ['domain', 'constants'],
  services: UP_TO_UTILS,
  contexts: UP_TO_HOOKS,
  hooks: UP_TO_HOOKS,
  components: UP_TO_HOOKS,
  app: [...UP_TO_HOOKS, 'components'],
  'index.tsx': [...UP_TO_HOOKS, 'components', 'app'],
  'functions/src': SHARED,
  carriers: ['domain'],
  'functions/main.ts': ['functions/src', 'carriers'],
};
const LAYER_PATHS = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'bench', 'scripts'];

const restrictedZones = Object.entries(ALLOWED_IMPORTS).flatMap(([target, allowedPaths]) =>
  LAYER_PATHS.filter((from) => from !== target && !allowedPaths.includes(from)).map((from) => ({
    target,
    from,
    except: target === 'carriers' && from === 'functions/src' ? ['./carrier/carrier.ts'] : [],
  })),
);

const ZOD_4_IMPORT = {
  name: 'zod',
  message: "Import 'zod/v3': Metro bundles all of version 4 and its locales, 107 KB gzipped.",
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'dev/.data', '**/expo-env.d.ts']),
  expoConfig,
  {
    // These rules parse every imported package to repeat what tsc already checks.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,components,constants,contexts,hooks,utils,dev/client}/**'],
    rules: { 'no-restricted-imports': ['error', ZOD_4_IMPORT] },
  },
  {
    files: ['{domain,imaging,services}/**'],
    rules: { 'no-restricted-imports': ['error', 'react', ZOD_4_IMPORT] },
  },
  {
    // Metro does not bundle this code, so `process.env` is an ordinary object in it.
    files: ['{bench,carriers,functions,scripts,test}/**', 'dev/!(client)/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
