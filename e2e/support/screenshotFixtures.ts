import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../../dev/devProcesses';
import { findOverflowingText } from './findOverflowingText';
import { test as phoneTest } from './fixtures';

export const SCREENSHOT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'screenshots');

const SETTLE_DURATION_MS = 400;
/** Chromium's own line for a failed request, which offline and error states cause on purpose. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

interface ScreenshotFixtures {
  /** Writes `screenshots/<screen>/<state>-<project name>.png`. */
  captureScreen(screen: string, state: string): Promise<void>;
}

function isPageRendered(): boolean {
  const maps = [...document.querySelectorAll<HTMLElement>('[data-testid="map-view"]')];
  return (
    document.fonts.status === 'loaded' &&
    maps.every((map) => map.clientHeight === 0 || map.dataset.idle === 'true') &&
    [...document.images].every((image) => {
      const { top, bottom } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || top >= innerHeight;
    })
  );
}

/** Checks twice, because a rendered map or list often requests more data. */
async function waitForRendering(page: Page): Promise<void> {
  await page.waitForFunction(isPageRendered);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.waitForFunction(isPageRendered);
}

export const test = phoneTest.extend<ScreenshotFixtures>({
  captureScreen: async ({ page, api }, provide, { project }) => {
    const consoleErrors: string[] = [];
    page.on('console', (message) => {
      const { url } = message.location();
      const isFailedApiRequest =
        message.text().startsWith(FAILED_REQUEST_PREFIX) && url.startsWith(api.url);
      if (message.type() === 'error' && !isFailedApiRequest) {
        consoleErrors.push(`${message.text()} (${url})`);
      }
    });

    await provide(async (screen, state) => {
      // A phone has no pointer, so nothing may appear hovered.
      await page.mouse.move(0, 0);
      await waitForRendering(page);
      await page.screenshot({
        path: join(SCREENSHOT_DIRECTORY, screen, `${state}-${project.name}.png`),
        style: '#simulator { display: none }',
      });
      const overflowingTexts = await page.evaluate(findOverflowingText);
      expect.soft(overflowingTexts, `overflowing text in ${screen}/${state}`).toEqual([]);
    });

    expect(consoleErrors, 'console errors').toEqual([]);
  },
});
