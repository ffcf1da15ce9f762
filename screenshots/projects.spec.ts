import { runPanelAction } from '../e2e/support/developerPanel';
import { createProject, getProjectCard, runProjectAction } from '../e2e/support/projects';
import { grantPro } from '../e2e/support/purchases';
import { createProjects, LONG_NAME } from './support/projects';
import { expect, tapButton, test } from './support/test';

test('first launch and the wizard', async ({ page, captureState }) => {
  await expect(page.getByText('Create your first pack')).toBeVisible();
  await captureState('projects-first-launch');
  await tapButton(page, 'New pack');
  await captureState('wizard-empty');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(`${LONG_NAME} II`);
  await page.getByRole('textbox', { name: 'Description' }).fill(`${LONG_NAME}. `.repeat(4));
  await captureState('wizard-long-text');
  await page.getByRole('radio', { name: 'Tools' }).tap();
  await page.getByRole('textbox', { name: 'Namespace' }).fill('My Maze!');
  await captureState('wizard-locked-icons', page.getByRole('textbox', { name: 'Namespace' }));
  await tapButton(page, 'Close');
  await captureState('wizard-discard');
});

test('a project from its menu to Recently deleted', async ({ page, captureState }) => {
  await createProjects(page, 'Castle', 2);
  await createProjects(page, LONG_NAME, 1);
  await captureState('projects-full');
  await tapButton(page, `More for ${LONG_NAME}`);
  await captureState('projects-menu');
  await tapButton(page, 'Rename');
  await expect(page.getByRole('dialog', { name: 'Rename' })).toBeVisible();
  await captureState('projects-rename');
  await tapButton(page, 'Cancel');
  await runProjectAction(page, LONG_NAME, 'Delete');
  const deleteDialog = page.getByRole('dialog', { name: 'Delete' });
  await expect(deleteDialog).toBeVisible();
  await captureState('projects-delete');
  await tapButton(deleteDialog, 'Delete');
  await tapButton(page, 'Recently deleted');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await captureState('deleted-full');
  await tapButton(page, 'Restore');
  await captureState('deleted-empty');
});

test('locked and offline projects', async ({ page, captureState }) => {
  await grantPro(page);
  await tapButton(page, 'No');
  await createProjects(page, 'Castle', 6);
  await createProject(page, 'Bridge', { isInCloud: true });
  await tapButton(page, 'Back');
  await page.getByRole('textbox', { name: 'Search packs' }).fill('Dragon');
  await captureState('projects-no-match');
  await tapButton(page, 'Show all');
  await runPanelAction(page, 'Entitlement', 'Lapsed');
  await runPanelAction(page, 'Cloud drive', 'Unavailable');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getProjectCard(page, 'Bridge')).toContainText('Offline');
  await captureState('projects-offline-locked');
});

test('a failed launch', async ({ page, captureState }) => {
  await page.addInitScript(() => {
    IDBDatabase.prototype.transaction = () => {
      throw new Error('The file storage is unreadable');
    };
  });
  await page.reload();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureState('launch-failed');
});
