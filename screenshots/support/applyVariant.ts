import { setDeviceLanguage } from '../../e2e/support/language';

const IDLE_DURATION_MS = 150;
/** A spinner or a running preview never becomes idle. */
const IDLE_TIMEOUT_MS = 1500;
const MAX_TEXT_SIZE = 64;

/** Changes the emulated device without reloading the page, and waits for the new layout. */
export async function applyVariant(page, session, { viewport, insets, colorScheme, language, fontScale }) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setDeviceLanguage(page, language);
  await page.evaluate(setFontScale, fontScale);
  await waitUntilIdle(page);
  // The safe areas were measured while the window was still changing size.
  await page.evaluate(() => window.dispatchEvent(new Event('resize')));
  if (fontScale !== 1) await page.evaluate(applyFontScaleLimits);
  await waitUntilIdle(page);
}

/** Multiplies each inline font size and line height by the font scale, as a phone does. */
export function createFontScaleCss() {
  const scale = 'min(var(--fontScale, 1), var(--maxFontScale, 2))';
  const sizes = Array.from({ length: MAX_TEXT_SIZE }, (_, index) => `${index + 1}px`);
  return ['font-size', 'line-height']
    .flatMap((property) =>
      sizes.map(
        (size) =>
          `[data-scaled-text] [style*="${property}: ${size}"] { ${property}: calc(${size} * ${scale}) !important; }`,
      ),
    )
    .join('\n');
}

function waitUntilIdle(page) {
  return page.evaluate(
    async ([idleDurationMs, timeoutMs]) => {
      const startTime = performance.now();
      let changeTime = startTime;
      const observer = new MutationObserver(() => (changeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      do {
        for (let index = 0; index < 3; index++) await new Promise(requestAnimationFrame);
      } while (performance.now() - changeTime < idleDurationMs && performance.now() - startTime < timeoutMs);
      observer.disconnect();
    },
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  );
}

// The functions below run in the page.

/** dev/browser/reportFontScale.ts passes the value on to the app. */
function setFontScale(fontScale) {
  document.documentElement.style.setProperty('--fontScale', String(fontScale));
  document.documentElement.toggleAttribute('data-scaled-text', fontScale !== 1);
  window.visualViewport.dispatchEvent(new Event('resize'));
}

/** `allowFontScaling` and `maxFontSizeMultiplier` do not reach the DOM, so they are read from React's tree. */
function applyFontScaleLimits() {
  for (const element of document.querySelectorAll('[style*="font-size"]')) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
    if (!fiber) continue;
    const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps;
    element.style.setProperty('--maxFontScale', allowFontScaling ? maxFontSizeMultiplier : 1);
  }
}
