import { exportArchive } from './support/archives';
import { runPanelAction } from './support/developerPanel';
import { createProject, getProjectCard, runProjectAction } from './support/projects';
import { getPaywallHeading, grantPro } from './support/purchases';
import { expect, tapButton, test } from './support/test';

/** Creates Castle, and then copies named Castle 2, Castle 3 and so on. */
async function createProjects(page, projectCount) {
  await createProject(page, 'Castle');
  await tapButton(page, 'Back');
  for (let copyNumber = 2; copyNumber <= projectCount; copyNumber++) {
    await runProjectAction(page, 'Castle', 'Duplicate');
    await expect(getProjectCard(page, `Castle ${copyNumber}`)).toBeVisible();
  }
}

async function startTrial(page) {
  await tapButton(page, 'Start free trial');
  await tapButton(page, 'Continue');
}

test('acceptance 1: New pack opens the Paywall after three free projects', async ({ page }) => {
  for (const name of ['Castle', 'Tower', 'Bridge']) {
    await createProject(page, name);
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'New pack');
  await expect(getPaywallHeading(page)).toBeVisible();
});

test.describe('at the free limit', () => {
  test.beforeEach(({ page }) => createProjects(page, 3));

  test('Import opens the Paywall', async ({ page }) => {
    await tapButton(page, 'Import');
    await expect(getPaywallHeading(page)).toBeVisible();
  });

  test('a purchase resumes only the action that opened the Paywall last', async ({ page }) => {
    await tapButton(page, 'New pack');
    await tapButton(page, 'Close');
    await runProjectAction(page, 'Castle', 'Duplicate');
    await startTrial(page);
    await expect(getProjectCard(page, 'Castle 4')).toBeVisible();
  });
});

test('a purchase selects the world format that asked for it', async ({ page }) => {
  await createProjects(page, 1);
  await runProjectAction(page, 'Castle', 'Export');
  await page.getByRole('radio', { name: /^World/ }).tap();
  await startTrial(page);
  await expect(page.getByRole('radio', { name: /^World/ })).toBeChecked();
});

test.describe('after Pro lapses with four projects', () => {
  test.beforeEach(async ({ page }) => {
    await grantPro(page);
    await createProjects(page, 4);
    await runPanelAction(page, 'Entitlement', 'Lapsed');
  });

  test('the oldest project opens read-only', async ({ page }) => {
    await getProjectCard(page, 'Castle').tap();
    await expect(page.getByText('You can read and export this pack.')).toBeVisible();
  });

  test('the oldest project exports as a .mcpack', async ({ page }) => {
    await runProjectAction(page, 'Castle', 'Export');
    await expect(page.getByRole('radio', { name: /^Pack/ })).toBeChecked();
    expect((await exportArchive(page)).name).toBe('Castle.mcpack');
  });

  test('a deletion can be undone', async ({ page }) => {
    await runProjectAction(page, 'Castle', 'Delete');
    await tapButton(page.getByRole('dialog', { name: 'Delete “Castle”?' }), 'Delete');
    await tapButton(page, 'Undo');
    await expect(getProjectCard(page, 'Castle')).toHaveAccessibleName(/Read only$/);
  });
});
