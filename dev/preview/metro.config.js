const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const serveStatic = require('serve-static');

// dev/scripts/commands.mts sets these variables.
const {env} = process;
const bundleUrl = `/dev/preview/${env.PREVIEW_ENTRY}.bundle?platform=web&dev=${env.PREVIEW_MODE === 'development'}&minify=false`;
const serverSettings = {
  apiBaseUrl: env.PUBLIC_BASE_URL,
  directoryApiKey: env.DIRECTORY_API_KEY,
  moderationApiKey: env.MODERATION_API_KEY,
};

const projectRoot = path.resolve(__dirname, '../..');
const fontDirectory = path.dirname(require.resolve('@fontsource/roboto'));

/** Selects the web renderer. Stand-ins are not resolved here: the entry passes them to `App`. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function serveSettings(request, response) {
  response.setHeader('Content-Type', 'text/javascript');
  response.end(`window.serverSettings = ${JSON.stringify(serverSettings)};`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    blockList: [/\/\.venv\//, /\/\.mypy_cache\//, /\/test-results\//],
    resolveRequest,
  },
  transformer: {assetRegistryPath: 'react-native-web/asset-registry'},
  server: {
    rewriteRequestUrl: url => (url === '/preview.js' ? bundleUrl : url),
    unstable_priorityMiddleware: [
      ['/settings.js', serveSettings],
      serveStatic(path.join(__dirname, 'public')),
      ['/fonts', serveStatic(fontDirectory)],
    ],
  },
};

module.exports = mergeConfig(getDefaultConfig(projectRoot), config);
