import { WORKER_COUNT } from './test/support/worker-count.js';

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

// Component tests run twice, once with each phone's preset.
export default {
  maxWorkers: WORKER_COUNT,
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/core', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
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
