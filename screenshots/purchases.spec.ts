import { runPanelAction } from '../e2e/support/developerPanel';
import { createProjects, LONG_NAME } from './support/projects';
import { expect, tapButton, test } from './support/test';

test('the Paywall', async ({ page, captureState }) => {
  await runPanelAction(page, 'Network', 'Offline');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await tapButton(page, 'See Pro');
  await captureState('paywall-offline', page.getByRole('alert'));
  await runPanelAction(page, 'Network', 'Online');
  await tapButton(page, 'Try again');
  await captureState('paywall-offer', page.getByText('Build more with Pro'));
  await runPanelAction(page, 'Purchase outcome', 'Refused');
  await tapButton(page, 'Start free trial');
  await captureState('paywall-refused', page.getByRole('alert'));
  await runPanelAction(page, 'Purchase outcome', 'Pending');
  await tapButton(page, 'Start free trial');
  await captureState('paywall-pending');
  await runPanelAction(page, 'Purchase outcome', 'Approve pending');
  await captureState('paywall-subscribed');
});

test('the icon store', async ({ page, captureState }) => {
  await createProjects(page, LONG_NAME, 1);
  await runPanelAction(page, 'Network', 'Offline');
  await page.getByRole('tab', { name: 'Icons' }).tap();
  await captureState('icons-offline');
  await runPanelAction(page, 'Network', 'Online');
  await tapButton(page, 'Try again');
  await captureState('icons-store');
  await page.getByRole('textbox', { name: 'Search icons' }).fill('xyz');
  await captureState('icons-no-match');
  await tapButton(page, 'Show all');
  await page.getByRole('button', { name: 'Tools, ' }).tap();
  await captureState('icons-locked');
  await tapButton(page, 'Buy for $0.99');
  await expect(page.getByText('These icons are yours now.')).toBeVisible();
  await captureState('icons-purchased');
  await tapButton(page, 'Use for a pack');
  await captureState('icons-project-chooser');
});
