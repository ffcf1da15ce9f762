import { expect } from './test';

export function getEditorPage(page, paneIndex = 0) {
  return page.getByTitle('Code', { exact: true }).nth(paneIndex).contentFrame();
}

/** Its accessible name is the function's name, or the path of any other file. */
export function getTextArea(page, paneIndex = 0) {
  return getEditorPage(page, paneIndex).getByRole('textbox');
}

/** Types key by key at the end of the file. */
export async function typeCode(page, text, paneIndex = 0) {
  await getTextArea(page, paneIndex).press('Control+End');
  await page.keyboard.type(text);
}

/** Replaces the whole file in one step. */
export async function setCode(page, text, paneIndex = 0) {
  await getTextArea(page, paneIndex).press('Control+a');
  await getTextArea(page, paneIndex).evaluate((element, pastedText) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', pastedText);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, text);
}

export async function expectCode(page, text, paneIndex = 0) {
  await expect(getTextArea(page, paneIndex).locator('.cm-line')).toHaveText(text.split('\n'));
}
