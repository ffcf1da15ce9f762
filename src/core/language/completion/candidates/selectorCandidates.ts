import { SELECTOR_VARIABLES } from '../../parser/selectorParameters';
import type { ValueParameter } from '../../syntaxTree';
import { type Candidate, splitAtCaret } from '../candidate';

/** Lists `@s`, `@a` and the other variables. */
export function listSelectorCandidates(): Candidate[] {
  return [...SELECTOR_VARIABLES]
    .filter(([, { isEducationOnly }]) => !isEducationOnly)
    .map(([variable, { since }]) => ({ label: `@${variable}`, kind: 'selector', since }));
}

/** Lists each variable alone, and then with brackets for its filters. */
export function listTargetCandidates(): Candidate[] {
  const selectors = listSelectorCandidates();
  const filteredSelectors = selectors.map((selector) => ({
    ...selector,
    label: `${selector.label}[…]`,
    text: selector.label,
    ...splitAtCaret('[|]'),
  }));
  return [...selectors, ...filteredSelectors];
}

export function createFilterKeyCandidate({ name, type }: ValueParameter): Candidate {
  const hasBraces = type === 'filterGroup' || type === 'filterList';
  return { label: name, kind: 'selectorKey', ...splitAtCaret(hasBraces ? '={|}' : '=') };
}
