import {
  listCommands,
  listIdentifiers,
  MAX_FUNCTION_PERMISSION_LEVEL,
  normalizeIdentifier,
  type RegistryName,
} from '../../catalog';
import type { DiagnosticOf } from '../diagnostic';
import { findSimilarNames } from '../findSimilarNames';
import type { Fix, LineFix } from '../fix';
import type { TextRange } from '../textRange';
import {
  createRemoval,
  createReplacement,
  type FixTarget,
  markAsManual,
  resolvesAllErrors,
} from './lineFixes';

/** Names that are safe as file paths on every platform. */
const CREATABLE_FUNCTION_PATTERN = /^[\p{L}\p{N}_-]+(?:[./][\p{L}\p{N}_-]+)*$/u;
const MAX_JOINED_WORD_COUNT = 3;
const MAX_AUTOMATIC_EDIT_COUNT = 2;

/** Replaces `range` with each of the `candidates` that resemble `name`. A clear winner is automatic. */
export function proposeSimilarNames(
  target: FixTarget,
  range: TextRange,
  name: string,
  candidates: readonly string[],
  formatName = (similarName: string): string => similarName,
): LineFix[] {
  const similarNames = findSimilarNames(name, candidates);
  const runnerUpEditCount = similarNames[1]?.editCount ?? Infinity;
  return similarNames.map((similar) => {
    const fix = createReplacement(target, range, formatName(similar.name));
    const isClear = similar.editCount < runnerUpEditCount && similar.editCount <= MAX_AUTOMATIC_EDIT_COUNT;
    return isClear ? fix : markAsManual(fix);
  });
}

/** Joins the word at `from` with the next ones: `set block` gives `setblock`, and `oak log` gives `oak_log`. */
export function proposeJoinedWords(target: FixTarget, from: number): LineFix[] {
  const words = target.text.slice(from).split(' ', MAX_JOINED_WORD_COUNT);
  const fixes: LineFix[] = [];
  for (; words.length > 1; words.pop()) {
    if (!words.every((word) => /^[a-z_:]+$/i.test(word))) continue;
    const range = { from, to: from + words.join(' ').length };
    fixes.push(...['_', ''].map((separator) => createReplacement(target, range, words.join(separator))));
  }
  return fixes.filter((fix) => resolvesAllErrors(target, fix)).slice(0, 1);
}

export function proposeCommandNames(target: FixTarget, diagnostic: TextRange & { name: string }): LineFix[] {
  const { from, name } = diagnostic;
  if (name.startsWith('//')) return [createReplacement(target, { from, to: from + 2 }, '#')];
  if (name === 'run' && target.line.clauses.length > 0) return [createRemoval(target, diagnostic)];
  const fixes = proposeSimilarNames(target, diagnostic, name, listAllowedCommandNames());
  // The arguments tell equally similar commands apart.
  const [confirmedFix] = fixes.filter((fix) => resolvesAllErrors(target, fix));
  return [...proposeJoinedWords(target, from), ...(confirmedFix ? [confirmedFix] : []), ...fixes];
}

export function listAllowedCommandNames(): string[] {
  return listCommands()
    .filter(({ permissionLevel }) => permissionLevel <= MAX_FUNCTION_PERMISSION_LEVEL)
    .flatMap(({ name, aliases }) => [name, ...aliases]);
}

export function proposeIdentifiers(
  target: FixTarget,
  diagnostic: TextRange & { registry: RegistryName; name: string },
): LineFix[] {
  const { registry, name, from } = diagnostic;
  const listedNames = new Map(
    listIdentifiers(registry).map((listedName) => [normalizeIdentifier(listedName), listedName]),
  );
  const formatId = (id: string): string => {
    const keepsPrefix = name.startsWith('minecraft:') && registry !== 'effect' && registry !== 'enchantment';
    return keepsPrefix ? `minecraft:${id}` : (listedNames.get(id) ?? id);
  };
  return [
    ...proposeJoinedWords(target, from),
    ...proposeSimilarNames(target, diagnostic, normalizeIdentifier(name), [...listedNames.keys()], formatId),
  ];
}

/** None is automatic, since the function may be in another pack. */
export function proposeFunctions(target: FixTarget, diagnostic: DiagnosticOf<'unknownFunction'>): Fix[] {
  const { name } = diagnostic;
  const plainName = name.replace(/[\\:]/g, '/').replace(/^\/?functions\/|^\/|\.mcfunction$/g, '');
  const renames = proposeSimilarNames(target, diagnostic, plainName, target.context.functionNames);
  if (plainName !== name)
    return [...renames, createReplacement(target, diagnostic, plainName)].map(markAsManual);
  const creations: Fix[] = CREATABLE_FUNCTION_PATTERN.test(name)
    ? [{ kind: 'createFunction', functionName: name }]
    : [];
  return [...renames.map(markAsManual), ...creations];
}
