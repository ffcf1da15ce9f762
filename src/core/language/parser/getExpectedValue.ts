import type { ExpectedValue } from '../diagnostic';
import type { ValueParameter } from '../syntaxTree';

/** Describes the first of the parameters that may stand at one offset, with the keywords of them all. */
export function getExpectedValue(parameters: readonly ValueParameter[]): ExpectedValue {
  const keywords = parameters.flatMap((parameter) => [...(parameter.keywords?.values() ?? [])]);
  // The sort is stable: it only moves the keywords of later releases to the end.
  keywords.sort((first, second) => Number(first.since !== undefined) - Number(second.since !== undefined));
  return {
    type: parameters[0]?.type ?? 'keyword',
    registry: parameters[0]?.registry,
    keywords: [...new Set(keywords.map(({ text }) => text))],
  };
}
