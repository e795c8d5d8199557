const {haste, transform} = require('@react-native/jest-preset');

// Name prefixes of the packages that publish ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@bam.tech',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uuid',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...haste, defaultPlatform: platform},
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/video-room'],
  testMatch,
  transform: {...transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
});

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/*.platform.test.{ts,tsx}']),
  ],
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  // The first test of a file also transforms React Native's lazy modules.
  testTimeout: 60_000,
};
