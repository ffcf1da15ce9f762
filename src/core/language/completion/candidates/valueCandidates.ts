import { canSummonEntity } from '../../../catalog';
import type { ActiveParameter, Expectation } from '../../expectation';
import type { ValueParameter, ValueType } from '../../syntaxTree';
import { type Candidate, type CandidateGroup, splitAtCaret } from '../candidate';
import type { CompletionContext } from '../completion';
import type { CompletionRequest } from '../completionRequest';
import { listStateListCandidates } from './blockStateCandidates';
import { listIdentifierCandidates, listStructureCandidates } from './identifierCandidates';
import { listItemComponentTemplates, listRawtextTemplates } from './jsonTemplates';
import { listTargetCandidates } from './selectorCandidates';
import { listSymbolCandidates } from './symbolCandidates';

type ValueExpectation = Extract<Expectation, { kind: 'value' }>;

const WILDCARD: Candidate = { label: '*', kind: 'keyword' };
const POSITION_EXAMPLES = ['~ ~ ~', '~ ~-1 ~', '~ ~1 ~', '^ ^ ^1'];

/** These show the form of a value, and give way as soon as the user types one. */
const EXAMPLES_BY_TYPE: Partial<Record<ValueType, readonly string[]>> = {
  integer: ['1', '0', '10'],
  float: ['1', '5', '10'],
  relativeFloat: ['~', '0'],
  wildcardInteger: ['1', '*'],
  integerRange: ['1', '1..', '..10', '1..10', '!0'],
  duration: ['1s', '10t', '1d'],
  experience: ['10', '1L', '-1L'],
  axes: ['xyz', 'xz', 'y'],
};

export function getValueGroup(expectation: ValueExpectation, request: CompletionRequest): CandidateGroup {
  const { from, parameter, axisIndex } = expectation;
  // A value inside a selector has no active parameter of its own.
  const active = request.activeParameters.find((candidate) => candidate.parameter === parameter);
  const suffix = active && hasNextParameter(active) ? ' ' : '';
  if (axisIndex !== undefined) {
    return {
      from,
      suffix,
      candidates: createValues(listPositionExamples(request.lineText.slice(0, from), axisIndex)),
    };
  }
  const examples = EXAMPLES_BY_TYPE[parameter.type]?.filter((example) => isWithinBounds(example, parameter));
  if (examples) return { from, suffix, candidates: from === request.offset ? createValues(examples) : [] };
  return { from, suffix, candidates: listNamedValues(parameter, active, request.context) };
}

function listNamedValues(
  parameter: ValueParameter,
  active: ActiveParameter | undefined,
  context: CompletionContext,
): readonly Candidate[] {
  const { keywords, registry } = parameter;
  if (keywords)
    return [...keywords.values()].map(({ text, since }) => ({ label: text, kind: 'keyword', since }));
  if (registry) {
    const candidates = listIdentifierCandidates(registry, context.customIdentifiers);
    const isSummoned = registry === 'entity' && active !== undefined;
    return isSummoned ? candidates.filter(({ label }) => canSummonEntity(label)) : candidates;
  }
  switch (parameter.type) {
    case 'target':
    case 'playerTarget':
      return listTargetCandidates();
    case 'wildcardTarget':
      return [...listTargetCandidates(), WILDCARD];
    case 'scoreHolder':
      return [
        ...listTargetCandidates(),
        ...listSymbolCandidates(context.scoreHolders, 'identifier'),
        WILDCARD,
      ];
    case 'string':
      return parameter.name === 'structure' ? listStructureCandidates(context.customIdentifiers) : [];
    case 'functionPath':
      return listSymbolCandidates(context.functionNames, 'function');
    case 'objective':
      return listSymbolCandidates(context.objectives, 'objective');
    case 'tag':
      return listSymbolCandidates(context.tags, 'tag');
    case 'filterGroup':
    case 'filterList':
      return [{ label: '{…}', kind: 'property', text: '', ...splitAtCaret('{|}') }];
    case 'blockStates':
      return listStateListCandidates(active?.previousArguments.at(-1)?.value);
    case 'rawtext':
      return listRawtextTemplates();
    case 'itemComponents':
      return listItemComponentTemplates();
    default:
      return [];
  }
}

function hasNextParameter({ overloads, previousArguments }: ActiveParameter): boolean {
  return overloads.some(({ parameters }) => parameters.length > previousArguments.length + 1);
}

/** After the first axis, offers the remaining axes. `^` cannot be mixed with other coordinates. */
function listPositionExamples(precedingText: string, axisIndex: number): readonly string[] {
  if (axisIndex === 0) return POSITION_EXAMPLES;
  const previousCoordinate = precedingText.trimEnd().split(' ').at(-1);
  const coordinate = previousCoordinate?.includes('^') ? '^' : '~';
  return [axisIndex === 1 ? `${coordinate} ${coordinate}` : coordinate];
}

function isWithinBounds(example: string, { min = -Infinity, max = Infinity }: ValueParameter): boolean {
  const value = Number(example);
  return Number.isNaN(value) || (value >= min && value <= max);
}

function createValues(labels: readonly string[]): Candidate[] {
  return labels.map((label) => ({ label, kind: 'value' }));
}
