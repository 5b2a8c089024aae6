const {readdirSync} = require('node:fs');
const {join} = require('node:path');

// Each layer may import only the layers after it.
const LAYERS = [
  'dev',
  'App.tsx',
  'src/native',
  'src/app',
  'src/features',
  'src/entities',
  'src/shared',
  'src/components',
  'domain',
];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: [...LAYERS.slice(0, index + 1), 'functions', '__tests__'],
  })),
  ...readdirSync(join(__dirname, 'src/features')).map(feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
  })),
  {target: 'index.js', from: 'dev'},
  {target: 'functions', from: ['dev', 'src', '__tests__']},
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android',
    '/ios',
    '/functions/lib',
    '/dev/**/lib',
    'dist',
    'build',
  ],
  settings: {'import/resolver': {typescript: {project: __dirname}}},
  rules: {
    'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
    'import/no-duplicates': 'error',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.js', '*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: {node: true},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: '__tests__/**',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react*', '@react*', 'firebase*']},
        ],
      },
    },
  ],
};
