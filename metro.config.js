const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const babelConfig = require('./babel.config');

const {API_BASE_URL, API_PORT} = process.env;

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Metro's cache key omits the Babel config and the variables that config/inlineApiBaseUrl.js reads.
  cacheVersion: JSON.stringify([babelConfig, API_BASE_URL, API_PORT]),
  resolver: {blockList: [/\/\.venv\//, /\/\.mypy_cache\//]},
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
