/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@rapideditor/country-coder',
  '@react-native',
  '@shopify/flash-list',
  '@streamparser',
  'entities',
  'expo',
  'fast-check',
  'dom',
  'htmlparser2',
  'kdbush',
  'kysely',
  'lucide-react-native',
  'nanoid',
  'pure-rand',
  'react-native',
  'standard-navigation',
  'supercluster',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    transform: { '\\.(m?js|ts)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/support/removeTemporaryDirectories.ts'],
  };
}

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['src/{features,platform,services,ui}', 'test/{acceptance,phone}'].map(
      (directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`,
    ),
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    setupFilesAfterEnv: [
      '<rootDir>/test/support/removeTemporaryDirectories.ts',
      '<rootDir>/test/support/mockNativeUi.ts',
    ],
  };
}

module.exports = {
  // The first test of a phone project waits for Babel to transform React Native.
  testTimeout: 180_000,
  projects: [
    createNodeProject('core', ['src/core', 'dev', 'bench', 'test/core']),
    createNodeProject('server', ['server']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
