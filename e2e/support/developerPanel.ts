import { expect, tapButton } from './test';

export async function runPanelAction(page, controlTitle, actionLabel) {
  await tapButton(page, 'Developer panel');
  const control = page.getByRole('group', { name: controlTitle, exact: true });
  await tapButton(control, actionLabel);
  await expect(control).toBeHidden();
}

export async function disconnectCloudDrive(page) {
  await runPanelAction(page, 'Cloud drive', 'Unavailable');
  // The app checks the drive whenever it returns to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
