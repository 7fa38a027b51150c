const expoPreset = require('jest-expo/jest-preset');

const alias = { '^@/(.*)$': '<rootDir>/$1' };

/** Packages that ship only as ES modules, which Jest has to transform. */
const ES_MODULES = 'file-type|strtok3|token-types|uint8array-extras|@tokenizer|@borewit|@tus|srvx|@exodus|saxen';

/** Runs in plain Node: no React Native, and the quickest transform. */
function nodeProject(displayName, folders, overrides = {}) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: folders.map((folder) => `<rootDir>/__tests__/${folder}/**/*.test.ts`),
    transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
    moduleNameMapper: alias,
    modulePathIgnorePatterns: ['<rootDir>/bench/peer', '<rootDir>/dist'],
    ...overrides,
  };
}

/** Renders the app's real routes under jest-expo's preset for `platform`. */
function nativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/native/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
    ),
    globalSetup: '<rootDir>/__tests__/support/native-styles.js',
    setupFiles: ['<rootDir>/__tests__/support/native-mocks.ts'],
    moduleNameMapper: alias,
    modulePathIgnorePatterns: ['<rootDir>/bench/peer', '<rootDir>/dist'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    nodeProject('node', ['domain', 'scripts', 'server', 'services']),
    nodeProject('browser', ['acceptance', 'browser']),
    nativeProject('ios'),
    nativeProject('android'),
  ],
};
