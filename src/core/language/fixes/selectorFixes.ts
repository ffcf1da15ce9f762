import type { DiagnosticOf } from '../diagnostic';
import type { LineFix } from '../fix';
import { convertJavaFilters } from '../java/javaSelectors';
import { findClosingBracket } from '../parser/brackets';
import { SELECTOR_SCHEMA, SELECTOR_VARIABLES } from '../parser/selectorParameters';
import {
  createEntryRemoval,
  createRemoval,
  createReplacement,
  type FixTarget,
  markAsManual,
} from './lineFixes';
import { proposeSimilarNames } from './nameFixes';
import { SELECTOR_KEY_SYNONYMS } from './synonyms';

const COMMON_VARIABLES = ['s', 'a', 'p', 'e'];

export function proposeSelectorFixes(target: FixTarget, diagnostic: DiagnosticOf<'badSelector'>): LineFix[] {
  const { reason, name } = diagnostic;
  switch (reason) {
    case 'unknownVariable': {
      // `@all`, `@self` and `@A` start with the letter of the variable that they stand for.
      const intended = [...SELECTOR_VARIABLES].find(
        ([variable, { isEducationOnly }]) => !isEducationOnly && variable[0] === name.charAt(1).toLowerCase(),
      );
      if (intended && intended[0] === name.slice(1).toLowerCase())
        return [createReplacement(target, diagnostic, name.toLowerCase())];
      const variables = intended ? [intended[0], ...COMMON_VARIABLES] : COMMON_VARIABLES;
      return variables.map((variable) => markAsManual(createReplacement(target, diagnostic, `@${variable}`)));
    }
    case 'unknownKey': {
      const synonym = SELECTOR_KEY_SYNONYMS.get(name);
      if (synonym) return [createReplacement(target, diagnostic, synonym)];
      return proposeSimilarNames(target, diagnostic, name, [...SELECTOR_SCHEMA.parameters.keys()]);
    }
    case 'javaKey':
      return proposeBedrockFilters(target, diagnostic.from);
    case 'typeOnPlayers':
      return [...proposeEntityVariable(target, diagnostic), createEntryRemoval(target, diagnostic)].map(
        markAsManual,
      );
    case 'negatedKey':
      return [markAsManual(createRemoval(target, diagnostic))];
    case 'emptyBrackets':
      return name === '[]' ? [createRemoval(target, diagnostic)] : [];
  }
}

function proposeEntityVariable(target: FixTarget, { name, from }: DiagnosticOf<'badSelector'>): LineFix[] {
  if (name !== '@a') return [];
  const variableOffset = target.text.lastIndexOf(name, from);
  return [createReplacement(target, { from: variableOffset, to: variableOffset + name.length }, '@e')];
}

function proposeBedrockFilters(target: FixTarget, keyOffset: number): LineFix[] {
  const { text } = target;
  const from = text.indexOf('[', text.lastIndexOf('@', keyOffset));
  const closingOffset = findClosingBracket(text, from);
  if (from === -1 || closingOffset === undefined) return [];
  const filters = convertJavaFilters(text.slice(from + 1, closingOffset));
  const replacement = filters === '' ? '' : `[${filters}]`;
  return [
    createReplacement(target, { from, to: closingOffset + 1 }, replacement, { action: 'useBedrockSyntax' }),
  ];
}
