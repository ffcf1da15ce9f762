import {
  acceptsNamespace,
  hasIdentifier,
  listCommands,
  listIdentifiers,
  MAX_FUNCTION_PERMISSION_LEVEL,
  normalizeIdentifier,
  type RegistryName,
} from '../../catalog';
import type { DiagnosticOf } from '../diagnostic';
import { findSimilarNames } from '../findSimilarNames';
import type { Fix, LineFix } from '../fix';
import { formatName } from '../symbols/formatName';
import type { TextRange } from '../textRange';
import {
  createRemoval,
  createReplacement,
  type FixTarget,
  markAsManual,
  resolvesAllErrors,
} from './lineFixes';
import { COMMAND_SYNONYMS, IDENTIFIER_SYNONYMS } from './synonyms';

/** Names that are safe as file paths on every platform. */
const CREATABLE_FUNCTION_PATTERN = /^[\p{L}\p{N}_-]+(?:[./][\p{L}\p{N}_-]+)*$/u;
const MAX_JOINED_WORD_COUNT = 5;
/** Two edits turn a shorter name into another word: `steak` into `stick`. */
const MIN_LENGTH_FOR_TWO_EDITS = 8;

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
  const maxEditCount = name.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return similarNames.map((similar) => {
    const fix = createReplacement(target, range, formatName(similar.name));
    const isClear = similar.editCount < runnerUpEditCount && similar.editCount <= maxEditCount;
    return isClear ? fix : markAsManual(fix);
  });
}

/** Joins the word at `from` with the next ones: `set block` gives `setblock`, and `oak log` gives `oak_log`. */
export function proposeJoinedWords(target: FixTarget, from: number): LineFix[] {
  const [phrase = ''] = /^[a-z_:]+(?: [a-z_]+)*/i.exec(target.text.slice(from)) ?? [];
  const words = phrase.split(' ', MAX_JOINED_WORD_COUNT);
  const fixes: LineFix[] = [];
  for (; words.length > 1; words.pop()) {
    const range = { from, to: from + words.join(' ').length };
    fixes.push(...['_', ''].map((separator) => createReplacement(target, range, words.join(separator))));
  }
  return fixes.filter((fix) => resolvesAllErrors(target, fix)).slice(0, 1);
}

export function proposeCommandNames(target: FixTarget, diagnostic: TextRange & { name: string }): LineFix[] {
  const { from, name } = diagnostic;
  if (name.startsWith('//')) return [createReplacement(target, { from, to: from + 2 }, '#')];
  if (name === 'run' && target.line.clauses.length > 0) return [createRemoval(target, diagnostic)];
  const synonym = COMMAND_SYNONYMS.get(name.toLowerCase());
  const fixes = proposeSimilarNames(target, diagnostic, name, listAllowedCommandNames());
  // The arguments tell equally similar commands apart.
  const [confirmedFix] = fixes.filter((fix) => resolvesAllErrors(target, fix));
  return [
    ...proposeJoinedWords(target, from),
    ...proposeSplitName(target, diagnostic),
    ...(synonym ? [markAsManual(createReplacement(target, diagnostic, synonym))] : []),
    ...(confirmedFix ? [confirmedFix] : []),
    ...fixes,
  ];
}

/** Separates a command's name from its first keyword: `timeset` gives `time set`. */
function proposeSplitName(target: FixTarget, diagnostic: TextRange & { name: string }): LineFix[] {
  const word = diagnostic.name.toLowerCase();
  return listCommands().flatMap(({ name, overloads }) => {
    const keyword = word.slice(name.length);
    const isSplit =
      word.startsWith(name) && overloads.some(({ parameters }) => parameters[0]?.keywords?.has(keyword));
    return isSplit ? [createReplacement(target, diagnostic, `${name} ${keyword}`)] : [];
  });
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
  const keepsPrefix = name.includes(':') && acceptsNamespace(registry);
  const formatId = (id: string): string => (keepsPrefix ? `minecraft:${id}` : (listedNames.get(id) ?? id));
  const typedId = name.slice(name.indexOf(':') + 1).toLowerCase();
  const knownId = [typedId, IDENTIFIER_SYNONYMS.get(typedId), `${typedId}_block`].find(
    (id) => id !== undefined && hasIdentifier(registry, id),
  );
  const fixes = [
    ...proposeJoinedWords(target, from),
    ...(knownId ? [createReplacement(target, diagnostic, formatId(knownId))] : []),
    ...proposeSimilarNames(target, diagnostic, typedId, [...listedNames.keys()], formatId),
  ];
  // A Java Edition tag, such as `#skeletons`, stands for several ids.
  return name.startsWith('#') ? fixes.map(markAsManual) : fixes;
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

/** Not automatic, since the world may have the objective as written. */
export function proposeObjective(target: FixTarget, diagnostic: DiagnosticOf<'unknownObjective'>): LineFix {
  const { from, similarName } = diagnostic;
  const isInJsonString = target.text[from - 1] === '"';
  return markAsManual(
    createReplacement(target, diagnostic, isInJsonString ? similarName : formatName(similarName)),
  );
}
