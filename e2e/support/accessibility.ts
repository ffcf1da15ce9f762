import AxeBuilder from '@axe-core/playwright';

/** The browser build of expo-image drops `alt`, which the phone builds honour. */
const EXPO_IMAGE_SELECTOR = '[data-expoimage] img';

/** Returns one line for each element that breaks a serious or critical axe rule. */
export async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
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
