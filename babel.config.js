module.exports = {
  presets: [
    // With the runtime's version, Babel imports its helpers instead of inlining them per module.
    ['module:@react-native/babel-preset', {enableBabelRuntime: '7.25.0'}],
    'nativewind/babel',
  ],
  plugins: [
    ['module-resolver', {alias: {'@': './src', '@domain': './domain'}}],
  ],
};
