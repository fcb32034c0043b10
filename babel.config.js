module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['./config/inlineApiBaseUrl', 'react-native-worklets/plugin'],
  env: {
    // Marks each module with an assignment instead of Object.defineProperty: 47 KB less bytecode.
    production: {assumptions: {enumerableModuleMeta: true}},
  },
};
