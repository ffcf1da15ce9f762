import { getBlockStates, normalizeIdentifier } from '../../catalog';
import { createWarning } from '../diagnostic';
import type { BlockNode } from '../syntaxTree';
import type { LineCheck } from './LineCheck';

/** These are warnings because the states of a block differ between releases. */
export function checkBlockStates({ diagnostics }: LineCheck, { name: block, states }: BlockNode): void {
  const definitions = states && getBlockStates(normalizeIdentifier(block));
  if (!states || !definitions) return;

  const seenNames = new Set<string>();
  for (const { name: key, value } of states.entries) {
    // The parser has reported a name without quotes, and that fix also translates Java Edition's states.
    if (!key.isQuoted) continue;
    const name = key.value;
    const definition = definitions.get(name);
    if (!definition) {
      const choices = [...definitions.values()].filter((state) => !state.isLegacy).map((state) => state.name);
      diagnostics.push(createWarning(key, { code: 'unknownBlockState', block, name, choices }));
    } else if (seenNames.has(name)) {
      diagnostics.push(createWarning({ from: key.from, to: value.to }, { code: 'repeatedKey', name }));
    } else if (!definition.values.includes(value.value)) {
      const choices = definition.values.map((choice) => JSON.stringify(choice));
      diagnostics.push(createWarning(value, { code: 'invalidBlockState', name, choices }));
    }
    seenNames.add(name);
  }
}
