module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Imports only the Paper components that the app uses.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
