module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that the app uses.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
