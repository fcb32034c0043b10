import {defineConfig} from '@playwright/test';
import {
  API_BASE_URL,
  buildPhoneConfig,
  STARTUP_TIMEOUT_MS,
} from './dev/playwright/config';

export default defineConfig(buildPhoneConfig('serverEntry'), {
  testDir: 'e2e',
  outputDir: 'test-results/e2e',
  use: {locale: 'en-US'},
  webServer: {
    name: 'server',
    command: 'node dev/scripts/e2eServer.mts',
    url: `${API_BASE_URL}/ready`,
    timeout: STARTUP_TIMEOUT_MS,
    stdout: 'pipe',
  },
});
