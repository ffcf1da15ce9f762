import { getTextArea } from './support/code';
import { createProject } from './support/projects';
import { expect, tapButton, test } from './support/test';
import { openFileTree, runMenuAction } from './support/workspace';

const UUID_PATTERN = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

test.beforeEach(({ page }) => createProject(page));

test('acceptance 2: a new manifest has two distinct UUIDs at version 1.0.0', async ({ page }) => {
  await runMenuAction(page, 'Manifest');
  await expect(page.getByText(UUID_PATTERN)).toHaveCount(2);
  expect(new Set(await page.getByText(UUID_PATTERN).allTextContents()).size).toBe(2);
  const versionInputs = page.getByRole('textbox', { name: 'Pack version' });
  expect(await versionInputs.evaluateAll((inputs) => inputs.map((input) => input.value))).toEqual([
    '1',
    '0',
    '0',
  ]);
});

test('writes a changed field to manifest.json', async ({ page }) => {
  await runMenuAction(page, 'Manifest');
  await page.getByRole('textbox', { name: 'Pack version, number 2' }).fill('7');
  await tapButton(page, 'Edit as text');
  await expect(getTextArea(page)).toContainText(/"version": \[\s*1,\s*7,\s*0/);
});

test('refuses an engine version with another syntax', async ({ page }) => {
  await runMenuAction(page, 'Manifest');
  await page.getByRole('textbox', { name: 'Oldest game version, number 2' }).fill('17');
  await expect(page.getByRole('alert')).toContainText('Update pack');
});

test('explains a new pack UUID before making it', async ({ page }) => {
  await runMenuAction(page, 'Manifest');
  await tapButton(page, 'Regenerate Pack UUID');
  await expect(page.getByRole('dialog')).toContainText('different pack');
});

test('adds a function to tick.json', async ({ page }) => {
  await tapButton(await openFileTree(page), 'Every tick');
  await tapButton(page, 'Add function');
  await tapButton(page.getByRole('dialog', { name: 'Add function' }), 'main');
  await tapButton(page, 'Edit as text');
  await expect(getTextArea(page)).toContainText(/"values": \[\s*"main"/);
});
