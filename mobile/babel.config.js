const inlineSettings = require('./settings/inlineSettings');
const { readSettings } = require('./settings/readSettings');

const settings = readSettings();

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    development: { plugins: [[inlineSettings, { settings, isRequired: false }]] },
    production: { plugins: [[inlineSettings, { settings, isRequired: true }]] },
  },
};
