import { createEmail, CURATOR_EMAIL, expect, test } from '../support';

test('sign-in', async ({ page, phone, api, translate, captureScreen }) => {
  const sendButton = page.getByRole('button', { name: translate('account:signIn.sendLink') });
  await phone.launchApp();
  await expect(sendButton).toBeVisible();
  await captureScreen('sign-in', 'empty');

  await page.getByRole('textbox').fill(createEmail());
  await phone.updateSettings({ isAirplaneMode: true });
  await sendButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in', 'offline');

  await phone.updateSettings({ isAirplaneMode: false });
  await api.setFaults([{ kind: 'slow', path: '/auth/magic', delayMs: 3000, count: 1 }]);
  await sendButton.click();
  await captureScreen('sign-in', 'loading');

  await page.getByRole('textbox', { name: translate('account:signIn.code') }).fill('000000');
  await captureScreen('sign-in', 'filled');

  await page.getByRole('button', { name: translate('actions.signIn'), exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in', 'error');
});

test('settings as a guest', async ({ page, phone, translate, captureScreen }) => {
  await phone.launchAsGuest();
  await page.getByRole('tab', { name: translate('tabs.Settings') }).click();
  await captureScreen('settings', 'guest');

  await page.getByRole('button', { name: translate('settings:about.title') }).click();
  await captureScreen('settings', 'privacy');
});

test('settings as a curator', async ({ page, phone, translate, captureScreen }) => {
  await phone.launchSignedIn(CURATOR_EMAIL);
  await page.getByRole('tab', { name: translate('tabs.Settings') }).click();
  await expect(page.getByText(translate('account:signIn.succeeded'))).toBeHidden();
  await captureScreen('settings', 'curator');

  await page.getByText(translate('account:deletion.action')).scrollIntoViewIfNeeded();
  await captureScreen('settings', 'curator-scrolled');
});

test('account', async ({ page, phone, translate, captureScreen }) => {
  const email = await phone.launchSignedIn();
  await page.getByRole('tab', { name: translate('tabs.Settings') }).click();
  await page.getByRole('radio', { name: translate('settings:triggerRadius.custom') }).click();
  await expect(page.getByText(translate('account:signIn.succeeded'))).toBeHidden();
  await captureScreen('settings', 'filled');

  await page.getByText(email).click();
  await captureScreen('account', 'filled');

  const saveButton = page.getByRole('button', { name: translate('actions.save') });
  await page.getByRole('textbox').fill(' ');
  await saveButton.click();
  await captureScreen('account', 'error');

  await page.getByRole('textbox').fill('Klub Turystyki Rowerowej '.repeat(4).slice(0, 80));
  await saveButton.click();
  await captureScreen('account', 'longest');

  await expect(page.getByText(translate('account:account.displayNameSaved'))).toBeHidden();
  await page.getByRole('button', { name: translate('account:deletion.action') }).click();
  await captureScreen('account', 'deletion');

  await phone.updateSettings({ isAirplaneMode: true });
  await captureScreen('account', 'offline');
});
