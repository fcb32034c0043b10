module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['./config/inlineApiBaseUrl', 'react-native-worklets/plugin'],
};
