const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Metro's transform cache does not know that config/inlineApiBaseUrl.js reads these variables.
  cacheVersion: [process.env.API_BASE_URL, process.env.API_PORT].join(),
  resolver: {blockList: [/\/\.venv\//, /\/\.mypy_cache\//]},
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
