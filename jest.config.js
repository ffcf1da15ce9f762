const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Prefixes of the packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  ...['expo', '@expo', 'react-native', '@react-native', '@react-navigation', 'standard-navigation'],
  ...[
    '@lingui',
    '@messageformat',
    '@formatjs',
    '@legendapp',
    'tinybase',
    'three',
    'lucide',
    'react-error-boundary',
  ],
  ...[
    'jsonc-parser',
    'fast-png',
    'iobuffer',
    'nbtify',
    'mutf-8',
    '@noble',
    '@scure',
    'jose',
    'fast-check',
    'pure-rand',
  ],
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`];

function createPhoneProject(displayName, { passWithNoTests, watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [...transformIgnorePatterns, '/node_modules/@react-native/babel-preset/'],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
  };
}

const nodeProject = { testEnvironment: 'node', roots: ['<rootDir>/test'], transformIgnorePatterns };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'core',
      testMatch: ['<rootDir>/test/core/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2023' } }] },
    },
    {
      // Logic outside the core that renders nothing. Babel expands its Lingui macros.
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/core/'],
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'babel-jest', isServer: true, platform: 'web' } }],
      },
    },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
