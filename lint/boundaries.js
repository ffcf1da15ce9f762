const { builtinModules } = require('node:module');

/** A feature may import only the features before it in this list, which rules out cycles. */
const FEATURE_ORDER = [
  'telemetry',
  'storage',
  'purchases',
  'icons',
  'preview',
  'commands',
  'export',
  'import',
  'projects',
  'manifest',
  'editor',
  'builders',
  'learn',
  'settings',
];

/** The directories under src/ that each layer may import, besides itself. */
const LAYER_DEPENDENCIES = {
  core: [],
  'editor-page': ['core'],
  services: ['core'],
  store: ['core', 'services'],
  locales: ['generated'],
  ui: ['core', 'services'],
  features: [
    'core',
    'services',
    'store',
    'ui',
    'locales',
    'generated',
    'navigation/routes.ts',
    'editor-page/protocol.ts',
  ],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${[layer, ...dependencies].join(', ')}.`,
}));

const featureZones = FEATURE_ORDER.map((feature, featureIndex) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`, ...FEATURE_ORDER.slice(0, featureIndex).map((name) => `./${name}/index.ts`)],
  message: 'Import only the index.ts of a feature that comes earlier in FEATURE_ORDER.',
}));

const developmentZone = {
  target: ['./index.ts', './src', './server/src'],
  from: ['./dev', './test', './e2e', './scripts', './bench'],
  message: 'Production code must not import development code.',
};

const nodeImports = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'Node modules do not exist on a phone.',
};
const frameworkImports = {
  regex: '^(react|expo|three|tinybase|@react|@expo|@lingui|@codemirror)',
  message: 'src/core is pure TypeScript.',
};
const unsupportedEntryPoints = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
  { name: '@legendapp/list', message: 'Import @legendapp/list/react-native.' },
  { name: 'jsonc-parser', allowTypeImports: true, message: 'Import jsonc-parser/lib/esm/main.js.' },
  { name: 'react-dom', message: 'src/ is written for iOS and Android.' },
  { name: 'react-native-web', message: 'src/ is written for iOS and Android.' },
];

module.exports = [
  {
    files: ['index.ts', 'src/**', 'server/src/**'].map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, developmentZone] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { paths: unsupportedEntryPoints, patterns: [nodeImports] }] },
  },
  {
    files: ['src/core/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: unsupportedEntryPoints, patterns: [nodeImports, frameworkImports] },
      ],
    },
  },
];
