import { expect, openTab, tapButton, test } from './support/test';

async function fillSupportForm(page) {
  await openTab(page, 'Settings');
  await tapButton(page, 'Contact support');
  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example.com');
  await page.getByRole('textbox', { name: 'Message' }).fill('My pack does not open.');
}

test('Yes on the consent card turns usage data on', async ({ page }) => {
  await tapButton(page, 'Yes');
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Share anonymous usage data' })).toBeChecked();
});

test('an answer dismisses the consent card', async ({ page }) => {
  await tapButton(page, 'No');
  await expect(page.getByRole('group', { name: 'Share anonymous usage data?' })).toBeHidden();
});

test('the language row shows the chosen language', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Language/ }).tap();
  await page.getByRole('radio', { name: 'Deutsch' }).tap();
  await expect(page.getByRole('button', { name: /Deutsch$/ })).toBeVisible();
});

test('a support message gets a reference code', async ({ page }) => {
  await fillSupportForm(page);
  await tapButton(page, 'Send');
  await expect(page.getByText('TEST-0001')).toBeVisible();
});

test('leaving an unsent support message asks first', async ({ page }) => {
  await fillSupportForm(page);
  await tapButton(page, 'Back');
  await expect(page.getByRole('dialog', { name: 'Discard what you typed?' })).toBeVisible();
});

test('Discard leaves an unsent support message', async ({ page }) => {
  await fillSupportForm(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a row of Licences opens its notice', async ({ page }) => {
  await openTab(page, 'Settings');
  await tapButton(page, 'Licences');
  await page.getByRole('button', { name: '@codemirror/autocomplete' }).tap();
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});
