import { normalizeIdentifier } from '../../../catalog';
import type { Expectation } from '../../expectation';
import type { Candidate, CandidateGroup } from '../candidate';
import type { CompletionContext } from '../completion';
import type { CompletionRequest } from '../completionRequest';
import { findJsonCaret } from './findJsonCaret';
import { listIdentifierCandidates } from './identifierCandidates';
import {
  ITEM_COMPONENTS,
  type JsonTemplates,
  listKeyTemplates,
  listObjectTemplates,
  RAWTEXT_COMPONENTS,
  RAWTEXT_ROOT,
} from './jsonTemplates';
import { listSelectorCandidates } from './selectorCandidates';
import { listSymbolCandidates } from './symbolCandidates';

const TEMPLATES_BY_PARENT_KEY = new Map<string, JsonTemplates>([
  ['rawtext', { ...RAWTEXT_COMPONENTS, with: '["|"]' }],
  ['with', RAWTEXT_ROOT],
  ['score', { name: '"|"', objective: '"|"' }],
  ['can_destroy', { blocks: '["|"]' }],
  ['can_place_on', { blocks: '["|"]' }],
  ['item_lock', { mode: '"|"' }],
]);

/** Offers the keys and values of rawtext and of item components. */
export function getJsonGroup(
  expectation: Extract<Expectation, { kind: 'json' }>,
  { lineText, offset, context }: CompletionRequest,
): CandidateGroup {
  const caret = findJsonCaret(lineText.slice(expectation.from, offset));
  if (caret === undefined) return { from: offset, candidates: [] };

  const from = expectation.from + caret.from;
  const { role, parentKey } = caret;
  if (role === 'element' && parentKey === 'rawtext')
    return { from, candidates: listObjectTemplates(RAWTEXT_COMPONENTS) };
  if (role !== 'key') return { from, candidates: listStringValues(parentKey, context), isQuoted: true };

  const rootTemplates = expectation.parameter.type === 'rawtext' ? RAWTEXT_ROOT : ITEM_COMPONENTS;
  const templates =
    parentKey === undefined ? rootTemplates : TEMPLATES_BY_PARENT_KEY.get(normalizeIdentifier(parentKey));
  return { from, candidates: listKeyTemplates(templates ?? {}), isQuoted: true };
}

function listStringValues(key: string | undefined, context: CompletionContext): readonly Candidate[] {
  switch (key) {
    case 'selector':
      return listSelectorCandidates();
    case 'name':
      // `*` shows each reader their own score.
      return [
        { label: '*', kind: 'keyword' },
        ...listSelectorCandidates(),
        ...listSymbolCandidates(context.scoreHolders, 'identifier'),
      ];
    case 'objective':
      return listSymbolCandidates(context.objectives, 'objective');
    case 'blocks':
      return listIdentifierCandidates('block', context.customIdentifiers);
    case 'mode':
      return ['lock_in_inventory', 'lock_in_slot'].map((label) => ({ label, kind: 'keyword' }));
    default:
      return [];
  }
}
