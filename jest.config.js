const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/react-native-skia',
  'lucide-react-native',
  'd3-',
  'internmap',
]

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, '/node_modules/@react-native/babel-preset/'],
}

function createScreenProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      // Metro resolves this to the source too. In the compiled file, the worklets plugin does not recognize the gestures.
      '^react-native-gesture-handler/ReanimatedSwipeable$': 'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['@shopify/react-native-skia/jestSetup.js', 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  }
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  testSequencer: './tests/support/sequencer.js',
  projects: [
    { ...sharedConfig, displayName: 'unit', transform: { '\\.(?:m?js|tsx?)$': 'babel-jest' }, testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.ts'] },
    createScreenProject('ios', ['<rootDir>/tests/{acceptance,screens}/**/*.test.tsx']),
    createScreenProject('android', ['<rootDir>/tests/acceptance/**/*.test.tsx']),
  ],
}
