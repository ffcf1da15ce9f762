import { expectCode, getEditorPage, getTextArea, setCode, typeCode } from './support/code';
import { createProject } from './support/projects';
import { expect, tapButton, test } from './support/test';
import { getFileTab } from './support/workspace';

function getSuggestion(page, name) {
  return page.getByRole('menuitem', { name, exact: true });
}

test.beforeEach(({ page }) => createProject(page));

test('acceptance 3: Tab completes fil to fill, whose signature shows coordinates', async ({ page }) => {
  await typeCode(page, 'fil');
  await expect(getSuggestion(page, 'fill')).toBeVisible();
  await page.keyboard.press('Tab');
  await expectCode(page, 'fill');
  await expect(page.getByRole('group', { name: 'Command help' })).toContainText('<from: x y z>');
});

test('acceptance 4: an unbalanced brace is an error at its line', async ({ page }) => {
  await typeCode(page, 'say fine\nsay {hello');
  await expect(page.getByRole('alert')).toContainText('}');
  const lineWithError = getTextArea(page).locator('.cm-line:has(.cm-lintRange-error)');
  await expect(lineWithError).toHaveText('say {hello');
});

test('acceptance 5: tp @x reports a malformed selector', async ({ page }) => {
  await typeCode(page, 'tp @x');
  await expect(page.getByRole('alert')).toContainText(/@x.*selector/);
});

test('acceptance 6: tapping a function call opens it in a new tab', async ({ page }) => {
  await setCode(page, 'function a/b');
  await page.getByRole('group', { name: 'Problem' }).getByRole('button', { name: 'Create' }).tap();
  await expect(getTextArea(page)).toHaveAccessibleName('a/b');
  await getTextArea(page).press('Control+w');
  await expect(getFileTab(page, 'b')).toBeHidden();

  await getTextArea(page).getByText('a/b').tap();
  await expect(getTextArea(page)).toHaveAccessibleName('a/b');
  await expect(getFileTab(page, 'b')).toBeChecked();
  await expect(getFileTab(page, 'main')).toBeVisible();
});

test('a selector can be written with the key row and the suggestions', async ({ page }) => {
  await typeCode(page, 'kill @e');
  await tapButton(page.getByRole('toolbar', { name: 'Extra keys' }), '[');
  await getSuggestion(page, 'type').tap();
  await expectCode(page, 'kill @e[type=]');
  await page.keyboard.type('cree');
  await getSuggestion(page, 'creeper').tap();
  await expectCode(page, 'kill @e[type=creeper]');
});

test('one tap fixes a misspelled item', async ({ page }) => {
  await setCode(page, 'give @p torche 16');
  await tapButton(page, 'Change to torch');
  await expectCode(page, 'give @p torch 16');
});

test(
  'the problem card sits between its line and the next on a tablet',
  { tag: '@tablet' },
  async ({ page }) => {
    await setCode(page, 'give @p torche 16\nsay next');
    await page.keyboard.press('ArrowUp');
    await expect(async () => {
      const card = await page.getByRole('group', { name: 'Problem' }).boundingBox();
      const lines = await getTextArea(page).locator('.cm-line').all();
      const [problemLine, nextLine] = await Promise.all(lines.map((line) => line.boundingBox()));
      expect(card.y).toBeGreaterThanOrEqual(problemLine.y + problemLine.height);
      expect(card.y + card.height).toBeLessThanOrEqual(nextLine.y);
    }).toPass();
  },
);

test('the suggestions do not cover the last line of a long file', async ({ page }) => {
  await setCode(page, 'say hello\n'.repeat(80));
  await typeCode(page, 'setblock ~ ~ ~ gl');
  await expect(getSuggestion(page, 'glass')).toBeVisible();
  await expect(async () => {
    const line = await getTextArea(page).locator('.cm-activeLine').boundingBox();
    const list = await page.getByRole('menu', { name: 'Suggestions' }).boundingBox();
    expect(Math.max(list.y - line.y - line.height, line.y - list.y - list.height)).toBeGreaterThanOrEqual(0);
  }).toPass();
});

test('a very short window still shows the caret line', async ({ page }) => {
  await typeCode(page, 'give @s dia');
  await page.setViewportSize({ width: 844, height: 200 });
  await expect(page.getByRole('menu', { name: 'Suggestions' })).toBeHidden();
  await expect(getTextArea(page).locator('.cm-activeLine')).toBeInViewport({ ratio: 1 });
});

test('Japanese composition commits its text once', async ({ page, context }) => {
  await typeCode(page, 'say ');
  const session = await context.newCDPSession(page);
  for (const text of ['に', 'にほ', 'にほん']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await session.send('Input.insertText', { text: '日本' });
  await expectCode(page, 'say 日本');
});

test('a picked colour shows in the message preview', async ({ page }) => {
  await typeCode(page, 'say You ');
  await page.getByRole('switch', { name: 'Text colours' }).tap();
  await tapButton(page, 'Gold');
  await expectCode(page, 'say You §6');
  await page.keyboard.type('win');
  const preview = page.getByRole('group', { name: 'Message preview' });
  await expect(preview.getByText('win')).toHaveCSS('color', 'rgb(255, 170, 0)');
});

test('a snippet from the picker is inserted', async ({ page }) => {
  await tapButton(page, 'Snippets');
  const sheet = page.getByRole('dialog', { name: 'Snippets' });
  await sheet.getByRole('textbox', { name: 'Search' }).fill('hollow');
  await sheet.getByRole('button').filter({ hasText: 'hollow' }).first().tap();
  await expect(getTextArea(page)).toContainText('hollow');
});

test('Replace all changes every match', async ({ page }) => {
  await setCode(page, 'say red\nsay Red');
  await page.keyboard.press('Control+f');
  await page.getByRole('textbox', { name: 'Find', exact: true }).fill('red');
  await expect(getEditorPage(page).locator('.cm-searchMatch')).toHaveCount(2);
  await page.getByRole('switch', { name: 'Replace' }).tap();
  await page.getByRole('textbox', { name: 'Replace with' }).fill('blue');
  await tapButton(page, 'Replace all');
  await expectCode(page, 'say blue\nsay blue');
});

test('markup typed just before the page process ends comes back as text', async ({ page }) => {
  await typeCode(page, 'say </script><b>hi');
  await expect(page.getByRole('group', { name: 'Command help' })).toBeVisible();
  const frameDetachment = page.waitForEvent('framedetached');
  await page.evaluate(() => window.dispatchEvent(new Event('terminatepage')));
  await frameDetachment;
  await expectCode(page, 'say </script><b>hi');
});
