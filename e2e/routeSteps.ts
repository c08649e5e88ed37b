import type { Page } from '@playwright/test';

/** Steps on the route screens, addressed by translation key so that they work in each language. */
export function createRouteSteps(page: Page, translate) {
  function getButton(key: string, values?: object) {
    return page.getByRole('button', { name: translate(key, values), exact: true }).last();
  }

  async function openRoutesTab(tab: 'curated' | 'own') {
    await page.getByRole('tab', { name: translate('common:tabs.Routes'), exact: true }).click();
    await page.getByRole('tab', { name: translate(`routes:list.${tab}`) }).click();
  }

  return {
    getButton,
    openRoutesTab,

    getText: (key: string, values?: object) =>
      page.getByText(translate(key, values)).filter({ visible: true }).last(),

    async openRoute(tab: 'curated' | 'own', name: string | RegExp) {
      await openRoutesTab(tab);
      await page.getByRole('button', { name }).click();
    },

    async chooseGpxFile(text: string, buttonKey = 'routes:import.choose') {
      const fileChooser = page.waitForEvent('filechooser');
      await getButton(buttonKey).click();
      await (
        await fileChooser
      ).setFiles({ name: 'ride.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(text) });
    },
  };
}
