import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findSeriousViolations } from '../../e2e/support/accessibility';
import { test as baseTest } from '../../e2e/support/test';
import { applyVariant, createFontScaleCss } from './applyVariant';
import { findLayoutProblems } from './findLayoutProblems';
import { BASE_VARIANT, getSelectedVariants } from './variants';
import { writeContactSheet } from './writeContactSheet';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const HIDE_DEVELOPER_HANDLE_CSS = '[aria-label="Developer panel"] { opacity: 0 !important; }';
const STATE_PATTERN = new RegExp(process.env.STATES ?? '');

/**
 * Adds `captureState(stateName, scrollTarget)`, which captures and inspects the page in each selected variant.
 * The optional locator `scrollTarget` is scrolled to the center of each capture.
 */
export const test = baseTest.extend({
  captureState: async ({ context, page }, runTest) => {
    const session = await context.newCDPSession(page);
    await addCaptureStyles(page);
    page.on('load', addCaptureStyles);
    await applyVariant(page, session, BASE_VARIANT);
    await runTest(async (stateName, scrollTarget?) => {
      if (!STATE_PATTERN.test(stateName)) return;
      const captures = await captureVariants(page, session, stateName, scrollTarget);
      await applyVariant(page, session, BASE_VARIANT);
      const imagePaths = captures.map(({ imagePath }) => imagePath);
      await writeContactSheet(imagePaths, path.join(OUTPUT_DIRECTORY, `${stateName}.png`));
      await reportFindings(stateName, captures);
    });
  },
});

export { expect, tapButton } from '../../e2e/support/test';

function addCaptureStyles(page) {
  return page.addStyleTag({ content: HIDE_DEVELOPER_HANDLE_CSS + createFontScaleCss() });
}

async function captureVariants(page, session, stateName, scrollTarget) {
  const captures = [];
  const uncheckedSchemes = new Set(process.env.AXE === '0' ? [] : ['light', 'dark']);
  for (const variant of getSelectedVariants()) {
    const scrollHandle = scrollTarget && (await resolveInEnglish(scrollTarget, session, variant));
    await applyVariant(page, session, variant);
    await scrollHandle?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const imagePath = path.join(OUTPUT_DIRECTORY, stateName, `${variant.name}.png`);
    await page.screenshot({ path: imagePath });
    const findings = await page.evaluate(findLayoutProblems);
    if (uncheckedSchemes.delete(variant.colorScheme)) findings.push(...(await findSeriousViolations(page)));
    captures.push({ variantName: variant.name, imagePath, findings });
  }
  return captures;
}

/** A locator names English text, and another layout may have replaced its element. */
async function resolveInEnglish(locator, session, variant) {
  await applyVariant(locator.page(), session, { ...variant, language: BASE_VARIANT.language });
  return locator.elementHandle();
}

async function reportFindings(stateName, captures) {
  const distinctFindings = new Set(captures.flatMap(({ findings }) => findings));
  const lines = [...distinctFindings].map((finding) => {
    const affectedCaptures = captures.filter(({ findings }) => findings.includes(finding));
    return `${stateName}: ${finding} (${affectedCaptures.map(({ variantName }) => variantName).join(', ')})\n`;
  });
  await writeFile(path.join(OUTPUT_DIRECTORY, stateName, 'findings.txt'), lines.join(''));
  process.stdout.write(lines.join(''));
}
