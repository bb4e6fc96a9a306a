const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the dependencies that ship ES modules, Flow or TypeScript. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@exodus/',
  '@react-navigation',
  'standard-navigation',
  '@shopify/',
  '@gorhom/',
  'lucide-react-native',
  'ofetch',
  'd3-',
  '@mapbox/',
  'pbf',
  'rbush',
  'quickselect',
];

function createProject(platform) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  // These two options are valid only at the top level.
  delete preset.watchPlugins;
  delete preset.passWithNoTests;

  const [babelJestPath, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const scriptTransform = ['<rootDir>/test/transformer.js', { babelJestPath, babelOptions }];
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: scriptTransform,
      '\\.mjs$': scriptTransform,
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

// A non-UTC zone exposes code that confuses local time with UTC.
process.env.TZ = 'America/Chicago';

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './test/worklet-coverage/global-setup.js',
  globalTeardown: './test/worklet-coverage/global-teardown.js',
  // With a cold cache, a test's first render compiles the modules that it loads lazily.
  testTimeout: 120_000,
  maxWorkers: 2,
};
