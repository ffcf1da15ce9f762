import { expect, openTab, test } from './support/test';

const DARK_THEME_TEXT_COLOR = 'rgb(234, 238, 243)';

test('follows the dark mode of the device by default', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('heading').first()).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('applies a chosen theme at once', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});
