const ESM_ONLY_PACKAGES = ['@noble', '@scure', '@yume-chan', 'env-paths', 'nanoevents'];
const REACT_NATIVE_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@shopify',
  'nativewind',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const nodeOptions = {
  ...sharedOptions,
  // A global is slow to look up in Jest's sandbox, and these are read for each pixel or message.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'Promise', 'Uint8Array'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`node_modules/(?!${ESM_ONLY_PACKAGES.join('|')})`],
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 30_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/e2e/android/'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      transformIgnorePatterns: [
        `node_modules/(?!${[...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`,
      ],
    },
    { ...nodeOptions, displayName: 'android', testMatch: ['<rootDir>/e2e/android/*.test.ts'] },
  ],
};
