import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { createI18n } from '@/shared/i18n/createI18n';
import { Phone } from './Phone';
import { TestApi } from './TestApi';

interface Fixtures {
  api: TestApi;
  /** Drives `page`. The app opens on one of its `launch` methods. */
  phone: Phone;
  /** Another device, with its own storage and its own `secondPhone.page`. */
  secondPhone: Phone;
  language: 'en' | 'pl';
  /** Takes a key such as `routes:editor.title`, in the language of the current project. */
  translate(key: string, values?: Record<string, unknown>): string;
}

function collectPageErrors(context: BrowserContext): string[] {
  const messages: string[] = [];
  context.on('weberror', (webError) => messages.push(webError.error().stack ?? 'Unknown error'));
  return messages;
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({ baseURL }, provide) => provide(baseURL ?? process.env.E2E_PREVIEW_URL),

  language: ({ locale }, provide) => provide(locale?.startsWith('pl') ? 'pl' : 'en'),

  translate: ({ language }, provide) => provide(createI18n().getFixedT(language)),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  api: async ({}, provide) => {
    const api = new TestApi(process.env.E2E_API_URL);
    await provide(api);
    await api.setFaults([]);
  },

  phone: async ({ page, api }, provide) => {
    const pageErrors = collectPageErrors(page.context());
    await provide(new Phone(page, api));
    expect(pageErrors, 'uncaught errors').toEqual([]);
  },

  secondPhone: async ({ browser, api }, provide) => {
    const context = await browser.newContext();
    const pageErrors = collectPageErrors(context);
    await provide(new Phone(await context.newPage(), api));
    await context.close();
    expect(pageErrors, 'uncaught errors on the second phone').toEqual([]);
  },
});
