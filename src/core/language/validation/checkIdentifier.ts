import { distance } from 'fastest-levenshtein';
import {
  acceptsNamespace,
  findBedrockIdentifier,
  getIdentifierVersion,
  hasIdentifier,
  isClosedRegistry,
  isCustomIdentifier,
  normalizeIdentifier,
  type RegistryName,
} from '../../catalog';
import { createError, createWarning } from '../diagnostic';
import type { TextRange } from '../textRange';
import { checkAvailability, type LineCheck } from './LineCheck';

const MAX_NAMESPACE_EDIT_COUNT = 2;

export function checkIdentifier(
  check: LineCheck,
  range: TextRange,
  name: string,
  registry: RegistryName,
): void {
  const { diagnostics } = check;
  if (lacksRequiredNamespace(name, registry)) {
    diagnostics.push(createWarning(range, { code: 'unknownIdentifier', registry, name }));
    return;
  }
  if (!isClosedRegistry(registry)) return;
  // The catalog's ids are normalized, so a name among them needs no conversion.
  const isExactId = hasIdentifier(registry, name);
  const id = isExactId ? name : normalizeIdentifier(name);
  const hasVanillaPrefix = id.length < name.length;

  if (!isExactId && !hasIdentifier(registry, id)) {
    const bedrockId = findBedrockIdentifier(registry, id);
    if (bedrockId !== undefined) {
      const bedrockName =
        hasVanillaPrefix && acceptsNamespace(registry) ? `minecraft:${bedrockId}` : bedrockId;
      diagnostics.push(createError(range, { code: 'javaIdentifier', name, bedrockName }));
    } else if (registry === 'block' && hasIdentifier('item', id)) {
      diagnostics.push(createError(range, { code: 'itemAsBlock', name }));
    } else if (!isCustomIdentifier(id) || /^[#:]|:$/.test(id)) {
      diagnostics.push(createError(range, { code: 'unknownIdentifier', registry, name }));
    } else if (isMistypedVanillaId(registry, id)) {
      diagnostics.push(createWarning(range, { code: 'unknownIdentifier', registry, name }));
    }
  } else if (hasVanillaPrefix && !acceptsNamespace(registry)) {
    diagnostics.push(createError(range, { code: 'javaIdentifier', name, bedrockName: id }));
  } else {
    checkAvailability(check, range, getIdentifierVersion(registry, id));
  }
}

/** The game does not add `minecraft:` to the name of a camera preset or a particle. */
function lacksRequiredNamespace(name: string, registry: RegistryName): boolean {
  return (
    (registry === 'cameraPreset' || registry === 'particle') && hasIdentifier(registry, name.toLowerCase())
  );
}

/** `minecaft:stone` and `wool:14` have the form of an add-on's id, but are unlikely to be one. */
function isMistypedVanillaId(registry: RegistryName, id: string): boolean {
  const [namespace = '', name = ''] = id.split(':');
  if (/^\d+$/.test(name)) return hasIdentifier(registry, namespace);
  return hasIdentifier(registry, name) && distance(namespace, 'minecraft') <= MAX_NAMESPACE_EDIT_COUNT;
}
