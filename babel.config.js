module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod's entry uses `export * as`.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
