// Loads only the Paper components that the app uses.
const PAPER = 'react-native-paper/babel';

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: [PAPER] },
    // Jest runs CommonJS, which has no import().
    test: { plugins: [PAPER, '@babel/plugin-transform-dynamic-import'] },
  },
};
