import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Libraries that access the device. Only `src/platform` imports them. */
const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(?!router|font|image$|status-bar|splash-screen)|expo$|@react-native-|react-native-(maps|image-picker|blob-util|zip-archive))',
  message: 'Only src/platform imports device libraries. Use an interface from AppServices.',
};
const UI_LIBRARIES = {
  regex: '^(react|expo|@expo|@react-native|@tanstack|@shopify|lucide)',
  message: 'src/core imports plain libraries only.',
};
const NOT_ON_HERMES = [
  { regex: '^node:', message: 'Node built-ins do not exist on the phone.' },
  { regex: '^kysely/migration', message: 'The Hermes compiler rejects its dynamic import().' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...NOT_ON_HERMES, ...patterns] }] },
  };
}

function allowLayers(layer, allowedLayers) {
  return {
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  };
}

function restrictProperties(object, properties, message) {
  return properties.map((property) => ({ ...(object && { object }), property, message }));
}

const MISSING_IN_HERMES = 'Hermes does not implement this built-in.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'dev/public', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.json'] })],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-require-imports': [
        'error',
        // Large modules are evaluated on first use, which keeps them off the start-up path.
        { allow: ['^mediabunny$', '^moment-timezone$', 'tz-lookup$', '\\.json$'] },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './server'] },
            allowLayers('core', []),
            allowLayers('ui', []),
            allowLayers('services', ['core']),
            allowLayers('features', ['core', 'ui', 'services']),
            allowLayers('app', ['features']),
            allowLayers('platform', ['core', 'services', 'ui']),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'crypto', 'Buffer'].map((name) => ({ name, message: MISSING_IN_HERMES })),
        ...['__DEV__', 'window', 'document'].map((name) => ({
          name,
          message: 'Product code does not branch on the preview. Pass a service from dev/.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...restrictProperties(null, ['toSorted'], MISSING_IN_HERMES),
        ...restrictProperties('Array', ['fromAsync'], MISSING_IN_HERMES),
        ...restrictProperties(
          'Intl',
          ['DisplayNames', 'RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat'],
          MISSING_IN_HERMES,
        ),
        ...restrictProperties(null, ['formatToParts'], 'Hermes on iOS mislabels the parts.'),
        ...restrictProperties(
          null,
          ['getFullYear', 'getMonth', 'getDate', 'getDay', 'getHours', 'getMinutes'],
          'Hermes keeps the old UTC offset after a zone change. Use core/time.',
        ),
        ...restrictProperties(
          null,
          ['getExpoPushTokenAsync', 'getDevicePushTokenAsync', 'subscribeToTopicAsync'],
          'The app does not register for push notifications.',
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Product code does not branch on the preview. Pass a service from dev/.',
        },
        {
          selector:
            'ImportSpecifier[imported.name=/PushToken|AutoServerRegistration|subscribeToTopic/]',
          message: 'The app does not register for push notifications.',
        },
      ],
    },
  },
  restrictImports(['index.ts', 'src/platform/**'], []),
  restrictImports(['src/{app,features,services,ui}/**', 'src/root.tsx'], [DEVICE_LIBRARIES]),
  restrictImports(['src/core/**'], [UI_LIBRARIES]),
);
