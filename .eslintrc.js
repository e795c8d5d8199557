// A layer imports only the layers listed after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'stores',
  'services',
];
const LEAF_DIRECTORIES = ['utils', 'theme', 'i18n', 'config', 'assets'];

// Leaf modules inside a layer, which every layer may import.
const LEAF_MODULES = {
  navigation: ['./routes.ts'],
  services: ['./api/generated'],
};

const layerZones = LAYERS.map((layer, index) => ({
  from: `./src/${layer}`,
  target: [...LAYERS.slice(index + 1), ...LEAF_DIRECTORIES].map(
    lowerLayer => `./src/${lowerLayer}`,
  ),
  except: LEAF_MODULES[layer],
  message: `Imports point one way: ${LAYERS.join(' → ')} → utils.`,
}));

const boundaryZones = [
  {
    from: ['./dev', './e2e'],
    target: ['./src', './index.js', './video-room'],
    message: 'Release code must not import development code.',
  },
  {
    from: './src/native',
    target: ['./src/*', './src/!(native)/**', './dev', './e2e'],
    message: 'Only index.js imports src/native; use the injected services.',
  },
];

// Each of these puts a whole library into the phone bundle.
const OVERSIZED_IMPORTS = [
  {name: 'lucide-react-native', allowTypeImports: true},
  {name: 'react-native-paper', importNames: ['MD3DarkTheme', 'MD3LightTheme']},
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/src/services/api/generated/',
    '/test-results/',
    'build/',
  ],
  reportUnusedDisableDirectives: true,
  // Cycle detection would otherwise parse React Native's Flow source.
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: [...layerZones, ...boundaryZones]},
    ],
    'no-empty': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {paths: OVERSIZED_IMPORTS},
        ],
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: {'import/no-restricted-paths': 'off'},
    },
  ],
};
