import { createEmail, expect, test } from './support';

async function signInWithCode(page, api, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'E-mail me a sign-in link' }).click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  const { code } = await api.findLatestMail(email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test('a gated action continues after signing in with the code', async ({ page, phone, api }) => {
  await phone.launchAsGuest();
  await page.getByRole('button', { name: 'Add a place' }).click();

  await signInWithCode(page, api, createEmail());

  await expect(page.getByRole('button', { name: 'Submit place' })).toBeVisible();
});

test(
  'a deleted account is signed out and reported as scheduled for deletion',
  { tag: '@acceptance-12' },
  async ({ page, phone, api }) => {
    const email = await phone.launchSignedIn();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Delete my account and data' }).click();
    await expect(page.getByText('What is erased')).toBeVisible();
    await page.getByRole('button', { name: 'Delete my account and data' }).click();
    await page.getByRole('button', { name: 'Yes, delete my account' }).click();

    await page.getByRole('button', { name: /^Sign in/ }).click();
    await signInWithCode(page, api, email);

    await expect(page.getByText('This account is scheduled for deletion')).toBeVisible();
  },
);
