import type { Expectation } from '../expectation';
import type { CandidateGroup } from './candidate';
import { getStateNameGroup, getStateValueGroup } from './candidates/blockStateCandidates';
import { getCommandGroup } from './candidates/commandCandidates';
import { getJsonGroup } from './candidates/jsonCandidates';
import { createFilterKeyCandidate } from './candidates/selectorCandidates';
import { getValueGroup } from './candidates/valueCandidates';
import type { CompletionRequest } from './completionRequest';

/** Lists everything that satisfies one expectation of the parser. */
export function getCandidateGroup(expectation: Expectation, request: CompletionRequest): CandidateGroup {
  switch (expectation.kind) {
    case 'command':
      return getCommandGroup(expectation.from, request);
    case 'value':
      return getValueGroup(expectation, request);
    case 'filterKey':
      return { from: expectation.from, candidates: expectation.parameters.map(createFilterKeyCandidate) };
    case 'stateName':
      return getStateNameGroup(expectation, request.context.engineVersion);
    case 'stateValue':
      return getStateValueGroup(expectation);
    case 'json':
      return getJsonGroup(expectation, request);
  }
}
