import { decode } from 'fast-png';
import { exportArchive, readArchive } from './support/archives';
import { runPanelAction } from './support/developerPanel';
import { createProject, getProjectCard } from './support/projects';
import { expect, openTab, tapButton, test } from './support/test';
import { runMenuAction } from './support/workspace';

function getIconPackCard(page, name) {
  return page.getByRole('button', { name: `${name}, ` });
}

function getIconOption(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

async function giveHeartToNewProject(page) {
  await createProject(page, 'Garden');
  await tapButton(page, 'Back');
  await openTab(page, 'Icons');
  await getIconPackCard(page, 'Starter').tap();
  await getIconOption(page, 'Heart').tap();
  await tapButton(page, 'Use for a pack');
  await tapButton(page.getByRole('dialog'), 'Garden');
  await expect(page.getByText('Icon changed')).toBeVisible();
}

/** The heart is red, and the default icon has no red at all. */
async function getRedShareOfExportedIcon(page) {
  await openTab(page, 'Projects');
  await getProjectCard(page, 'Garden').tap();
  await runMenuAction(page, 'Export');
  const files = await readArchive(await exportArchive(page));
  const { data, palette } = decode(files['pack_icon.png']);
  const colors = Array.from(data, (paletteIndex) => palette[paletteIndex]);
  return colors.filter(([red, green]) => red > 220 && green < 90).length / colors.length;
}

test('an icon from the store becomes the exported pack_icon.png', async ({ page }) => {
  await giveHeartToNewProject(page);
  expect(await getRedShareOfExportedIcon(page)).toBeGreaterThan(0.1);
});

test('Undo brings the previous icon back', async ({ page }) => {
  await giveHeartToNewProject(page);
  await tapButton(page, 'Undo');
  expect(await getRedShareOfExportedIcon(page)).toBe(0);
});

test('a purchased icon pack is still owned after a relaunch', async ({ page }) => {
  await openTab(page, 'Icons');
  await getIconPackCard(page, 'Tools').tap();
  await tapButton(page, 'Buy for $0.99');
  await expect(page.getByText('These icons are yours now.')).toBeVisible();
  await page.reload();
  await openTab(page, 'Icons');
  await expect(getIconPackCard(page, 'Tools')).toContainText('Owned');
});

test('an icon found by search starts a new pack', async ({ page }) => {
  await openTab(page, 'Icons');
  await page.getByRole('textbox', { name: 'Search icons' }).fill('torch');
  await expect(getIconPackCard(page, 'Tools')).toBeHidden();
  await getIconPackCard(page, 'Starter').tap();
  await tapButton(page, 'Use for a pack');
  await tapButton(page.getByRole('dialog'), 'New pack');
  await expect(getIconOption(page, 'Torch')).toBeChecked();
});

test('prices load on a retry once the store is reachable', async ({ page }) => {
  await runPanelAction(page, 'Network', 'Offline');
  await openTab(page, 'Icons');
  await expect(page.getByText('Can’t reach the store.')).toBeVisible();
  await runPanelAction(page, 'Network', 'Online');
  await tapButton(page, 'Try again');
  await expect(getIconPackCard(page, 'Tools')).toContainText('$0.99');
});
