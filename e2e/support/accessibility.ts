import AxeBuilder from '@axe-core/playwright';

/** The browser build of expo-image drops `alt`, which the phone builds honour. */
const EXPO_IMAGE_SELECTOR = '[data-expoimage] img';
const SHEET_SELECTOR = '[aria-modal=true]';

/** Returns one line for each element that breaks a serious or critical axe rule, in the open sheet if any. */
export async function findSeriousViolations(page) {
  const hasOpenSheet = (await page.locator(SHEET_SELECTOR).count()) > 0;
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .include(hasOpenSheet ? SHEET_SELECTOR : 'html')
    .exclude(EXPO_IMAGE_SELECTOR)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${abbreviateHtml(html)}`));
}

function abbreviateHtml(html) {
  return html.replaceAll(/ (class|style|dir)="[^"]*"/g, '').slice(0, 140);
}
