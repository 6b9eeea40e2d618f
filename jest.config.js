const shared = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/native/mocks/empty.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@contract/(.*)$': '<rootDir>/supabase/functions/_shared/contract/$1',
  },
  roots: ['<rootDir>/src', '<rootDir>/test/native'],
};

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  '@shopify/flash-list',
  '@noble',
];

function phone(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.native.test.{ts,tsx}', '<rootDir>/test/native/**/*.test.{ts,tsx}'],
    // renderRouter enables fake timers. Timers set in the first render must still fire, and passing a fake
    // handle to Node's clearImmediate stalls every later immediate.
    fakeTimers: {
      doNotFake: [
        'setImmediate',
        'clearImmediate',
        'setTimeout',
        'clearTimeout',
        'requestAnimationFrame',
        'cancelAnimationFrame',
      ],
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  };
}

export default {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/src/**/*.test.ts', '!**/*.native.test.ts'],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['babel-preset-expo'],
            plugins: ['@babel/plugin-transform-dynamic-import'],
          },
        ],
      },
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual|@noble)'],
    },
    phone('ios'),
    phone('android'),
  ],
};
