const { availableParallelism } = require('node:os');

/** Prefixes of the packages that ship untranspiled source or ES modules only. */
const TRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@noble',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  const caller = {
    name: 'metro',
    bundler: 'jest',
    engine: 'hermes',
    platform,
    supportsReactCompiler: true,
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // The app's source goes through React Compiler, as it does in a build.
    transform: {
      '/node_modules/.+\\.[jt]sx?$': [
        'babel-jest',
        { caller: { ...caller, isNodeModule: true }, inputSourceMap: false },
      ],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      // These are already CommonJS, and slow to compile.
      '/node_modules/expo-router/build/',
      '/node_modules/expo/virtual/streams.js',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // Metro makes these substitutions through the `browser` field of engine.io-client.
      '^(.*/(?:globals|websocket))\\.node\\.js$': '$1.js',
      // expo-router's testing library loads this mock, under which the bottom sheet crashes.
      '^react-native-reanimated/mock$': '<rootDir>/test/actualReanimated.ts',
    },
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    // Features have no platform branches: those are in services, components and the theme.
    { ...createProject('android'), testPathIgnorePatterns: ['<rootDir>/src/features/'] },
  ],
  testSequencer: '<rootDir>/test/sequencer.js',
  // The first test of a run also compiles the modules that React Native loads lazily.
  testTimeout: 240_000,
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '2GB',
};
