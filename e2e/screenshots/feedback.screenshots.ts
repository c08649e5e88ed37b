import { expect, test } from '../support';

test('feedback', async ({ page, phone, api, translate, captureScreen }) => {
  await phone.launchAsGuest();
  await page.getByRole('tab', { name: translate('tabs.Settings') }).click();
  await page.getByRole('button', { name: translate('feedback:title') }).click();
  await captureScreen('feedback', 'empty');

  await page.getByRole('button', { name: translate('feedback:linkedPlace.add') }).click();
  await page.getByRole('textbox', { name: translate('feedback:linkedPlace.search') }).fill('Wawel');
  const firstResult = page.getByRole('button', { name: /Wawel/ }).first();
  await expect(firstResult).toBeVisible();
  await captureScreen('feedback', 'place-search');

  await firstResult.click();
  const textField = page.getByRole('textbox', { name: translate('feedback:text') });
  await textField.fill('The clip started after I had already ridden past the gate.');
  await captureScreen('feedback', 'filled');

  await api.setFaults([
    { kind: 'error', path: '/feedback', status: 422, code: 'validation_failed', count: 1 },
  ]);
  await page.getByRole('button', { name: translate('feedback:send'), exact: true }).click();
  await expect(page.getByText(translate('feedback:failed'))).toBeVisible();
  await captureScreen('feedback', 'error');

  await phone.updateSettings({ isAirplaneMode: true });
  await captureScreen('feedback', 'offline');

  await textField.fill('The path is closed here. '.repeat(80));
  await captureScreen('feedback', 'longest');
});
