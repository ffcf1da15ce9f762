import { getEntityFamilies, normalizeIdentifier } from '../../catalog';
import type { Filter } from '../../language/syntaxTree';
import { PLAYER_TYPE } from '../entities/EntityRegistry';
import { parseGameMode } from '../entities/gameModes';
import { createItemPredicate } from './createItemPredicate';
import type { EntityPredicate } from './filterValues';
import { isInRange } from './isInRange';

/** Returns undefined for the keys that are not a test of their own, such as `x`, `c` and `r`. */
export function createFilterPredicate({ parameter, value, isNegated }: Filter): EntityPredicate | undefined {
  if (value.kind === 'filterList') return combinePredicates(value.groups.map(createItemPredicate));
  if (value.kind === 'filterGroup') return createGroupPredicate(parameter.name, value.filters);
  if (value.kind !== 'string' && value.kind !== 'keyword') return undefined;

  const text = value.value;
  const id = normalizeIdentifier(text);
  switch (parameter.name) {
    case 'type':
      return ({ type }) => (type === id) !== isNegated;
    case 'name':
      return ({ name = '' }) => (name === text) !== isNegated;
    case 'tag':
      return ({ tags }) => (text === '' ? tags.size === 0 : tags.has(text)) !== isNegated;
    case 'family':
      return ({ type }) => getEntityFamilies(type).includes(id) !== isNegated;
    case 'm':
      return ({ gameMode }) => gameMode !== undefined && (gameMode === parseGameMode(text)) !== isNegated;
    default:
      return undefined;
  }
}

function createGroupPredicate(key: string, filters: readonly Filter[]): EntityPredicate {
  if (key === 'scores') return combinePredicates(filters.map(createScorePredicate));
  if (key === 'haspermission') {
    // `inputpermission` is not simulated, so every permission stays enabled.
    const expectsEnabled = filters.every(
      ({ value }) => value.kind === 'keyword' && value.value === 'enabled',
    );
    return ({ type }) => type === PLAYER_TYPE && expectsEnabled;
  }
  return (_entity, _origin, { simulation }) => {
    simulation.trace.addWarning({ code: 'unsupportedSelectorKey', key });
    return false;
  };
}

/** An unset score matches no range, not even a negated one. */
function createScorePredicate({ key, value: range }: Filter): EntityPredicate {
  return (entity, _origin, { simulation }) => {
    const objective = simulation.scoreboard.objectives.get(key.value);
    if (objective === undefined)
      simulation.trace.addWarning({ code: 'missingObjective', objective: key.value });
    const score = objective?.scores.get(entity);
    return score !== undefined && range.kind === 'range' && isInRange(score, range);
  };
}

function combinePredicates(predicates: readonly EntityPredicate[]): EntityPredicate {
  return (entity, origin, context) => predicates.every((isMatch) => isMatch(entity, origin, context));
}
