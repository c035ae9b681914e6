const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gluestack-ui',
  'nativewind',
  '@noble',
  '@shopify/flash-list',
];

// Only the device adapters branch on the platform, so the screens' tests need one preset.
const TEST_PATTERNS = {
  ios: ['**/*.test.tsx'],
  android: ['**/services/**/*.test.tsx'],
};

export default {
  // On a cold cache, each further worker would compile the same modules again.
  maxWorkers: 1,
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/core', '<rootDir>/test'],
    testMatch: TEST_PATTERNS[platform],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: './app/babel.config.js',
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')}))`],
  })),
};
