import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {buildPhoneConfig, PROJECT_ROOT} from '../playwright/config';
import {DEFAULT_VARIANTS, parseVariant} from './variants';

const variantNames = (process.env.VARIANTS ?? DEFAULT_VARIANTS).split(',');

export default defineConfig(buildPhoneConfig('sceneEntry'), {
  testDir: 'scenes',
  testMatch: '*.scenes.ts',
  outputDir: path.join(PROJECT_ROOT, 'test-results/screenshots'),
  use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
  projects: variantNames.map(name => {
    const {colorScheme, language, viewport} = parseVariant(name);
    return {name, use: {colorScheme, viewport, locale: language}};
  }),
});
