import {transformSync} from '@babel/core';

function compileApiBaseUrl(
  envName: 'development' | 'production',
  variables: NodeJS.ProcessEnv,
) {
  jest.replaceProperty(process, 'env', variables);
  return transformSync('use(process.env.API_BASE_URL)', {
    envName,
    configFile: false,
    plugins: [require.resolve('../../config/inlineApiBaseUrl')],
  })?.code;
}

afterEach(() => jest.restoreAllMocks());

it('defaults to the local API port in a debug build', () => {
  expect(compileApiBaseUrl('development', {API_PORT: '8200'})).toBe(
    'use("http://localhost:8200");',
  );
});

it('accepts an http URL in a debug build', () => {
  expect(
    compileApiBaseUrl('development', {API_BASE_URL: 'http://mac.local:8000'}),
  ).toBe('use("http://mac.local:8000");');
});

it('strips whitespace and the trailing slash', () => {
  expect(
    compileApiBaseUrl('production', {
      API_BASE_URL: ' https://example.com/api/ ',
    }),
  ).toBe('use("https://example.com/api");');
});

it.each([undefined, '', 'example.com', 'http://example.com'])(
  'fails a release build when API_BASE_URL is %p',
  url => {
    expect(() => compileApiBaseUrl('production', {API_BASE_URL: url})).toThrow(
      'API_BASE_URL must be an https URL',
    );
  },
);
