import { findSeriousViolations } from './support/accessibility';
import { openBuilder } from './support/builders';
import { typeCode } from './support/code';
import { openLab } from './support/labs';
import { openPreview } from './support/preview';
import { createProject } from './support/projects';
import { grantPro } from './support/purchases';
import { expect, openTab, tapButton, test } from './support/test';
import { runMenuAction } from './support/workspace';

// A panel that is fading in would fail the contrast rule.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectNoSeriousViolation(page, screenName) {
  expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
}

test.describe('axe has no serious finding', () => {
  test('on the tabs and the Paywall', async ({ page }) => {
    for (const name of ['Projects', 'Learn', 'Icons', 'Settings']) {
      await openTab(page, name);
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      await expectNoSeriousViolation(page, name);
    }
    await tapButton(page, 'See Pro');
    await expect(page.getByRole('radio', { name: 'Yearly' })).toBeVisible();
    await expectNoSeriousViolation(page, 'Paywall');
  });

  test('on the screens of a project', async ({ page }) => {
    await tapButton(page, 'New pack');
    await expectNoSeriousViolation(page, 'New pack');
    await tapButton(page, 'Close');
    await createProject(page);
    await typeCode(page, 'setblock ~ ~ ~2 stone\n');
    await expectNoSeriousViolation(page, 'Editor');
    for (const name of ['Manifest', 'Export']) {
      await runMenuAction(page, name);
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      await expectNoSeriousViolation(page, name);
      await tapButton(page, 'Back');
    }
    await openPreview(page);
    await expectNoSeriousViolation(page, 'Preview');
  });

  for (const title of ['House', 'Chest']) {
    test(`in the ${title} builder`, async ({ page }) => {
      await grantPro(page);
      await createProject(page);
      await openBuilder(page, title);
      await expectNoSeriousViolation(page, title);
    });
  }

  test('in a Lab', async ({ page }) => {
    await openLab(page, 'Your first function');
    await tapButton(page, 'Check');
    await expectNoSeriousViolation(page, 'Lab');
  });
});
