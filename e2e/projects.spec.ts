import { disconnectCloudDrive, runPanelAction } from './support/developerPanel';
import { setDeviceLanguage } from './support/language';
import { createProject, getProjectCard, runProjectAction } from './support/projects';
import { expect, openTab, tapButton, test } from './support/test';

function getNameField(page) {
  return page.getByRole('textbox', { name: 'Name', exact: true });
}

async function addProjectCard(page, options?) {
  await createProject(page, 'Castle', options);
  await tapButton(page, 'Back');
}

async function deleteProject(page) {
  await runProjectAction(page, 'Castle', 'Delete');
  await tapButton(page.getByRole('dialog', { name: 'Delete “Castle”?' }), 'Delete');
  await expect(page.getByText('Create your first pack')).toBeVisible();
}

test('a pack without a name is refused at its field', async ({ page }) => {
  await tapButton(page, 'New pack');
  await tapButton(page, 'Create');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
});

test('a field error follows a change of the device language', async ({ page }) => {
  await tapButton(page, 'New pack');
  await tapButton(page, 'Create');
  await expect(page.getByRole('alert')).toBeVisible();
  await setDeviceLanguage(page, 'de');
  await expect(page.getByRole('alert')).toHaveText('Gib einen Namen ein.');
});

test('the form keeps what was typed when the disk is full', async ({ page }) => {
  await tapButton(page, 'New pack');
  await getNameField(page).fill('Castle');
  await runPanelAction(page, 'Disk', 'Full');
  await tapButton(page, 'Create');
  await expect(page.getByRole('alert')).toContainText('Free up some space');
  await expect(getNameField(page)).toHaveValue('Castle');
});

test('a new name survives a relaunch', async ({ page }) => {
  await addProjectCard(page);
  await runProjectAction(page, 'Castle', 'Rename');
  await getNameField(page).fill('Fort');
  await tapButton(page, 'Save');
  await expect(getProjectCard(page, 'Fort')).toBeVisible();
  await page.reload();
  await expect(getProjectCard(page, 'Fort')).toBeVisible();
});

test('a duplicate gets a numbered name', async ({ page }) => {
  await addProjectCard(page);
  await runProjectAction(page, 'Castle', 'Duplicate');
  await expect(getProjectCard(page, 'Castle 2')).toBeVisible();
});

test('a deleted pack can be restored after a relaunch', async ({ page }) => {
  await addProjectCard(page);
  await deleteProject(page);
  await page.reload();
  await tapButton(page, 'Recently deleted');
  await tapButton(page, 'Restore');
  await tapButton(page, 'Back to Projects');
  await expect(getProjectCard(page)).toBeVisible();
});

test('the full-disk toast keeps its pack after the menu of another was opened', async ({ page }) => {
  await addProjectCard(page);
  await runProjectAction(page, 'Castle', 'Duplicate');
  await expect(getProjectCard(page, 'Castle 2')).toBeVisible();
  await runPanelAction(page, 'Disk', 'Full');
  await runProjectAction(page, 'Castle', 'Delete');
  const dialog = page.getByRole('dialog', { name: 'Delete “Castle”?' });
  await tapButton(dialog, 'Delete');
  await runProjectAction(page, 'Castle 2', 'Close');
  await tapButton(page, 'Delete forever');
  await expect(dialog.getByText('You can’t undo this.')).toBeVisible();
});

test('a pack can be deleted forever when the disk is full', async ({ page }) => {
  await addProjectCard(page);
  await runPanelAction(page, 'Disk', 'Full');
  await runProjectAction(page, 'Castle', 'Delete');
  const dialog = page.getByRole('dialog', { name: 'Delete “Castle”?' });
  await tapButton(dialog, 'Delete');
  await tapButton(page, 'Delete forever');
  await tapButton(dialog, 'Delete forever');
  await expect(page.getByText('Create your first pack')).toBeVisible();
});

test('a setting that cannot be saved is reported', async ({ page }) => {
  await openTab(page, 'Settings');
  await runPanelAction(page, 'Disk', 'Full');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('alert')).toContainText('aren’t saved yet');
});

test('the notice of a failed save replaces its toast', async ({ page }) => {
  await openTab(page, 'Settings');
  await runPanelAction(page, 'Disk', 'Full');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await openTab(page, 'Projects');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  expect(await page.getByRole('alert').count()).toBe(1);
});

test('a pack moves to the cloud drive', async ({ page }) => {
  await addProjectCard(page);
  await runProjectAction(page, 'Castle', 'Move to cloud drive');
  await expect(getProjectCard(page)).toContainText('Cloud drive');
});

test('a cloud pack opens read-only while the drive is unavailable', async ({ page }) => {
  await addProjectCard(page, { isInCloud: true });
  await disconnectCloudDrive(page);
  await expect(getProjectCard(page)).toContainText('Offline');
  await getProjectCard(page).tap();
  await expect(page.getByText('you can read this pack but not change it')).toBeVisible();
});
