const {plugins} = require('./babel.config');

const createNodeProject = name => ({
  displayName: name,
  testMatch: [`<rootDir>/__tests__/${name}/**/*.test.ts`],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
        plugins,
      },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!p-map|p-retry|is-network-error|p-timeout)',
  ],
});

// These ship as ES modules or as untranspiled source.
const TRANSPILED = [
  '@?react-native',
  '@react-navigation',
  '@gluestack-ui',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  'jsbarcode',
  'react-error-boundary',
  'p-timeout',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('domain'),
    createNodeProject('functions'),
    createNodeProject('rules'),
    {
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      fakeTimers: {enableGlobally: true},
      clearMocks: true,
      resolver: 'react-native-reanimated/jest/resolver.js',
      testMatch: ['<rootDir>/__tests__/ui/**/*.test.ts?(x)'],
      transform: {'\\.(m?js|jsx|tsx?)$': 'babel-jest'},
      transformIgnorePatterns: [`node_modules/(?!${TRANSPILED.join('|')})`],
    },
  ],
};
