import { expect, tapButton } from './test';

export async function runPanelAction(page, controlTitle, actionLabel) {
  await tapButton(page, 'Developer panel');
  const control = page.getByRole('group', { name: controlTitle, exact: true });
  await tapButton(control, actionLabel);
  await expect(control).toBeHidden();
}
