const { join } = require('node:path');

const rootDir = join(__dirname, '../..');

/** Name prefixes of the packages that publish JSX, Flow or only ES modules. */
const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@maplibre',
  'gifted-charts-core',
  'lucide-react-native',
  'jspdf',
  'mime',
  'p-limit',
  'yocto-queue',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = ['<rootDir>/test/native/babel-transformer.cjs', { platform }];
  const { '\\.[jt]sx?$': _presetBabelTransform, ...assetTransforms } = preset.transform;
  return {
    ...preset,
    // Names the cache directory, which the platforms share.
    id: 'agent-catalog-order',
    rootDir,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { '\\.m?[jt]sx?$': babelTransform, ...assetTransforms },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/support/emulate-hermes-globals.ts',
      '<rootDir>/test/native/support/install-native-fakes.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/fail-on-console-error.ts'],
  };
}

// Worker processes look up their module resolver by `id`, so they would resolve both projects for one platform.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000, maxWorkers: 1 };
