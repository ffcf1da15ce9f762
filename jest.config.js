const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Prefixes of the packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@formatjs',
  '@legendapp',
  '@lingui',
  '@messageformat',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@scure',
  'expo',
  'fast-check',
  'fast-png',
  'iobuffer',
  'jose',
  'jsonc-parser',
  'lucide',
  'mutf-8',
  'nbtify',
  'pure-rand',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'three',
  'tinybase',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`];

const swcTransformer = ['@swc/jest', { jsc: { target: 'es2023' } }];

/** The core has no macro or worklet, so it does not need Babel, which is slower. */
const coreTransform = { '/src/core/.+\\.ts$': swcTransformer };

function createPhoneProject(displayName, { passWithNoTests, watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...coreTransform, ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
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
      transform: { '\\.m?[jt]s$': swcTransformer },
    },
    {
      // Logic outside the core that renders nothing. Babel expands its Lingui macros.
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/core/'],
      transform: {
        ...coreTransform,
        '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'babel-jest', isServer: true, platform: 'web' } }],
      },
    },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
