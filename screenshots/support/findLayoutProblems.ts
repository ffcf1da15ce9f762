/**
 * Returns one line for each small touch target, and each text that is truncated, overflows or breaks inside a word.
 * Runs in the page, so it cannot refer to anything outside itself.
 */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1.5;
  const TARGET_SELECTOR =
    'button, textarea, input:not([role=switch]), div:is([role=radio], [role=tab], [role=switch], [role=checkbox], [role=slider], [role=link])';

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;

  function findVisibleElements(selector) {
    return [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
        !element.closest('[aria-hidden=true], [aria-label="Developer panel"]'),
    );
  }

  function getName(element) {
    return JSON.stringify((element.ariaLabel ?? element.textContent).slice(0, 40));
  }

  function isSmallTarget({ offsetWidth, offsetHeight }) {
    return Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE;
  }

  function isTruncated(element) {
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    const hasOverflow = scrollWidth > clientWidth || scrollHeight > clientHeight + 2 * TOLERANCE;
    return hasOverflow && getComputedStyle(element).overflow !== 'visible';
  }

  /** Whether an ancestor that does not scroll horizontally cuts off a side of `element`. */
  function isClipped(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside = left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE;
      if (overflowX === 'hidden' && isOutside) return true;
    }
    return false;
  }

  /** Chinese and Japanese wrap between any two characters, so only alphabetic words count. */
  function hasBrokenWord(element) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.some((node) =>
      [...node.data.matchAll(/[\p{Script=Latin}\p{Script=Cyrillic}]{2,}/gu)].some((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return range.getClientRects().length > 1;
      }),
    );
  }

  function getTextProblem(element) {
    if (isTruncated(element)) return 'truncated text';
    if (isClipped(element)) return 'clipped text';
    return hasBrokenWord(element) ? 'broken word' : undefined;
  }

  return [
    ...findVisibleElements(TARGET_SELECTOR)
      .filter(isSmallTarget)
      .map((element) => `small target: ${getName(element)}`),
    ...findVisibleElements('[dir=auto]:not(input, textarea)').flatMap((element) => {
      const problem = getTextProblem(element);
      return problem ? [`${problem}: ${getName(element)}`] : [];
    }),
  ];
}
