const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Directories of `src/`, highest first. Each imports only from the entries after it. */
const LAYERS = [
  'navigation',
  'features',
  'hooks',
  'stores',
  'database',
  'services',
  'shared',
  'lib',
  'domain',
];
const SUPPORTING_FEATURES = ['spots', 'pro', 'briefing', 'backup'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['App.tsx', ...LAYERS.slice(0, index)].map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} may import only from lower layers.`,
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`, ...SUPPORTING_FEATURES.map((name) => `./${name}/index.ts`)],
  message: 'A feature may import only the index.ts of a supporting feature.',
}));

const devZone = { target: ['./src', './index.ts'], from: './dev' };

/** APIs that Node has and Hermes lacks: they pass every test and throw on a phone. */
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    // The type checker covers these rules, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, devZone] }],
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'crypto'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|zustand)', message: 'src/domain is pure.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name=/^Date(Time)?$/][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'src/domain takes the time as a parameter.',
        },
      ],
    },
  },
]);
