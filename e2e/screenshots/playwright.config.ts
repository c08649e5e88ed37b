import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';

const isSmallPhone = process.env.SMALL_PHONE === '1';
const nameSuffix = isSmallPhone ? '-small' : '';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  globalTeardown: '../support/writeContactSheet.ts',
  use: { deviceScaleFactor: 2, ...(isSmallPhone && { viewport: { width: 320, height: 568 } }) },
  projects: [
    { name: `light-en${nameSuffix}`, use: { colorScheme: 'light', locale: 'en-GB' } },
    { name: `dark-pl${nameSuffix}`, use: { colorScheme: 'dark', locale: 'pl-PL' } },
  ],
});
