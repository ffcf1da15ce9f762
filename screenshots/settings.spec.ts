import { runPanelAction } from '../e2e/support/developerPanel';
import { expect, tapButton, test } from './support/test';

test.beforeEach(({ page }) => page.getByRole('tab', { name: 'Settings' }).tap());

test('Settings and its sheets', async ({ page, captureState }) => {
  await captureState('settings-free');
  await runPanelAction(page, 'Entitlement', 'Grace period');
  await captureState('settings-grace-period');
  await page.getByRole('button', { name: /^Language/ }).tap();
  await captureState('settings-language');
  await tapButton(page, 'Close');
  await tapButton(page, 'Keyboard shortcuts');
  await captureState('settings-shortcuts');
  await tapButton(page, 'Close');
  await captureState('settings-about', page.getByRole('button', { name: 'Contact support' }));
  await tapButton(page, 'Licences');
  await captureState('licenses-list');
  await page.getByRole('button', { name: '@codemirror/autocomplete' }).tap();
  await captureState('licenses-notice');
});

test('a support message', async ({ page, captureState }) => {
  await tapButton(page, 'Contact support');
  await tapButton(page, 'Send');
  await captureState('support-invalid');
  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example.com');
  await page.getByRole('textbox', { name: 'Message' }).fill('My pack does not open.');
  await runPanelAction(page, 'Network', 'Offline');
  await tapButton(page, 'Send');
  await captureState('support-offline', page.getByRole('alert'));
  await runPanelAction(page, 'Network', 'Online');
  await tapButton(page, 'Send');
  await expect(page.getByText('TEST-0001')).toBeVisible();
  await captureState('support-sent');
});
