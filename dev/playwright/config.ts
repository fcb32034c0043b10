// The parts of the Playwright configuration that the tests and the screenshots share.
import {spawnSync} from 'node:child_process';
import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';
import {buildPreviewCommand, type PreviewEntry} from '../scripts/commands.mts';
import {END_TO_END, getLocalUrl} from '../settings.mts';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const API_BASE_URL = getLocalUrl(END_TO_END.apiPort);
export const TIME_ZONE = 'America/Mexico_City';
export const STARTUP_TIMEOUT_MS = 300_000;
export const PREVIEW_URL = getLocalUrl(END_TO_END.previewPort);

const ACTION_TIMEOUT_MS = 20_000;

function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    spawnSync('which', ['chromium'], {encoding: 'utf8'}).stdout.trim();
  if (!chromiumPath) {
    throw new Error(
      'chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return chromiumPath;
}

/** Configures a phone-sized touch browser on a production build of `entry`. */
export function buildPhoneConfig(entry: PreviewEntry): PlaywrightTestConfig {
  return {
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 90_000,
    expect: {timeout: ACTION_TIMEOUT_MS},
    globalSetup: require.resolve('./buildBundle'),
    use: {
      baseURL: PREVIEW_URL,
      launchOptions: {executablePath: getChromiumPath()},
      viewport: {width: 390, height: 844},
      hasTouch: true,
      isMobile: true,
      timezoneId: TIME_ZONE,
      permissions: ['clipboard-read', 'clipboard-write'],
      actionTimeout: ACTION_TIMEOUT_MS,
      screenshot: 'only-on-failure',
    },
    webServer: {
      ...buildPreviewCommand(END_TO_END, entry, 'production'),
      cwd: PROJECT_ROOT,
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  };
}
