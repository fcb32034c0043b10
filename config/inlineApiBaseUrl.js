/**
 * @param {Record<string, string | undefined>} variables
 * @param {boolean} isRelease
 * @returns {string} The URL without a trailing slash.
 */
function resolveApiBaseUrl({API_BASE_URL, API_PORT = '8000'}, isRelease) {
  if (!API_BASE_URL && !isRelease) {
    return `http://localhost:${API_PORT}`;
  }
  const schemes = isRelease ? ['https'] : ['http', 'https'];
  const url = URL.parse(API_BASE_URL ?? '');
  if (!url || !schemes.includes(url.protocol.slice(0, -1))) {
    throw new Error(
      `API_BASE_URL must be an ${schemes.join(' or ')} URL, got ${JSON.stringify(API_BASE_URL)}`,
    );
  }
  return url.href.replace(/\/+$/, '');
}

/** Babel plugin that replaces `process.env.API_BASE_URL` with its validated value. */
module.exports = function inlineApiBaseUrl(babel) {
  const isRelease = babel.env('production');
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.API_BASE_URL')) {
          const url = resolveApiBaseUrl(process.env, isRelease);
          path.replaceWith(babel.types.stringLiteral(url));
        }
      },
    },
  };
};
