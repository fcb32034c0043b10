import {defineConfig} from 'orval';

const OPENAPI_PATH = './server/openapi.json';

export default defineConfig({
  client: {
    input: OPENAPI_PATH,
    output: {
      target: './src/api/generated/client.ts',
      // Plain functions: Metro does not tree-shake, so unused generated hooks would ship.
      client: 'axios-functions',
      urlEncodeParameters: true,
      override: {
        mutator: {path: './src/api/sendRequest.ts', name: 'sendRequest'},
      },
    },
  },
  validation: {
    input: {
      target: OPENAPI_PATH,
      filters: {mode: 'exclude', tags: ['directory', 'moderation']},
    },
    output: {
      target: './src/api/generated/validation.ts',
      client: 'valibot',
      override: {
        valibot: {
          generate: {
            body: true,
            header: false,
            param: false,
            query: false,
            response: false,
          },
        },
      },
    },
  },
});
