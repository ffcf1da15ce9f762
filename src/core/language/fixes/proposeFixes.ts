import { compareVersions, STATE_EQUALS_VERSION } from '../../catalog';
import type { Diagnostic } from '../diagnostic';
import type { Fix, LineFix } from '../fix';
import { convertJavaCommand } from '../java/javaCommands';
import type { JsonNode } from '../syntaxTree';
import { getRangeText } from '../textRange';
import { proposeArgumentFixes, proposeExtraArgumentFixes } from './argumentFixes';
import { proposeBedrockStates, proposeStateNames, proposeStateValues } from './blockStateFixes';
import { proposeJsonQuotes, proposeRawtext, proposeRawTitle } from './jsonFixes';
import {
  createEntryRemoval,
  createInsertion,
  createLineReplacement,
  createQuotation,
  createRemoval,
  createReplacement,
  type FixTarget,
  markAsManual,
  resolvesAllErrors,
} from './lineFixes';
import {
  proposeCommandNames,
  proposeFunctions,
  proposeIdentifiers,
  proposeJoinedWords,
  proposeObjective,
  proposeSimilarNames,
} from './nameFixes';
import { proposeCompletePosition, proposeUniformPosition } from './positionFixes';
import { proposeFillSplit } from './proposeFillSplit';
import {
  proposeClosingSymbols,
  proposeCommentMove,
  proposeEqualsForColon,
  proposePlainPunctuation,
  proposeSeparators,
} from './punctuationFixes';
import { proposeSwappedBounds } from './rangeFixes';
import { proposeSelectorFixes } from './selectorFixes';
import { upgradeLine } from './upgradeLine';

/** Lists the candidate fixes for a diagnostic, best first. `getFixes` drops those that do not remove it. */
export function proposeFixes(target: FixTarget, diagnostic: Diagnostic): Fix[] {
  const { text } = target;
  const { engineVersion } = target.context;
  switch (diagnostic.code) {
    case 'unknownCommand':
      return proposeCommandNames(target, diagnostic);
    case 'unknownIdentifier':
      return proposeIdentifiers(target, diagnostic);
    case 'itemAsBlock':
      return proposeIdentifiers(target, { ...diagnostic, registry: 'block' }).map(markAsManual);
    case 'unknownFunction':
      return proposeFunctions(target, diagnostic);
    case 'unknownObjective':
      return [proposeObjective(target, diagnostic)];
    case 'unknownKey':
      return [
        ...proposeEqualsForColon(target, diagnostic),
        ...proposeSimilarNames(target, diagnostic, diagnostic.name, diagnostic.choices),
        ...proposeRawtextRepair(target, diagnostic),
      ];
    case 'unknownBlockState':
      return proposeStateNames(target, diagnostic);
    case 'invalidBlockState':
      return proposeStateValues(target, diagnostic);
    case 'badSelector':
      return [...proposeEqualsForColon(target, diagnostic), ...proposeSelectorFixes(target, diagnostic)];
    case 'repeatedKey':
      return [markAsManual(createEntryRemoval(target, diagnostic))];

    case 'missingArgument':
    case 'invalidArgument':
      return proposeArgumentFixes(target, diagnostic, diagnostic.expected);
    case 'extraArgument':
      return proposeExtraArgumentFixes(target, diagnostic);
    case 'missingRun':
      return [createInsertion(target, diagnostic.from, 'run ')];
    case 'incompletePosition':
      return proposeCompletePosition(target, diagnostic);
    case 'mixedCoordinates':
      return proposeUniformPosition(target, diagnostic);
    case 'numberTooSmall':
    case 'numberTooLarge':
      return [markAsManual(createReplacement(target, diagnostic, String(diagnostic.limit)))];
    case 'reversedRange':
      return proposeSwappedBounds(target, diagnostic);
    case 'negativeExperience':
      return [markAsManual(createInsertion(target, diagnostic.to, 'L'))];
    case 'volumeTooLarge':
      return proposeFillSplit(target);
    case 'jsonInTitle':
      return proposeRawTitle(target, diagnostic.from);
    case 'missingRawtext':
    case 'invalidJsonValue':
      return proposeRawtextRepair(target, diagnostic);

    case 'leadingSlash':
      return [createLineReplacement(text.replace(/\/ */, ''), { action: 'remove', text: '/' })];
    case 'trailingComma':
      return [createRemoval(target, diagnostic)];
    case 'trailingComment':
      return proposeCommentMove(target, diagnostic);
    case 'smartPunctuation':
      return proposePlainPunctuation(target, diagnostic);
    case 'unbalancedBrace':
      return proposeClosingSymbols(target, diagnostic);
    case 'missingSymbol': {
      const fixes = proposeSeparators(target, diagnostic);
      return findJson(target, diagnostic) ? confirmJsonFixes(target, fixes) : fixes;
    }
    case 'invalidJson':
    case 'missingQuotes': {
      if (diagnostic.severity === 'warning') return [createQuotation(target, diagnostic)];
      const json = findJson(target, diagnostic);
      return json
        ? confirmJsonFixes(target, proposeJsonQuotes(target, json))
        : proposeBedrockStates(target, diagnostic.from);
    }

    case 'javaIdentifier':
      return [
        ...proposeJoinedWords(target, diagnostic.from),
        createReplacement(target, diagnostic, diagnostic.bedrockName),
      ];
    case 'javaSyntax': {
      const bedrockText = convertJavaCommand(getRangeText(text, diagnostic));
      return bedrockText
        ? [createReplacement(target, diagnostic, bedrockText, { action: 'useBedrockSyntax' })]
        : [];
    }
    case 'javaData':
      return [markAsManual(createRemoval(target, diagnostic))];

    case 'oldExecute':
      return [createUpgrade(target), ...proposeMissingAs(target, diagnostic)];
    case 'oldBlockData':
    case 'oldStateSeparator':
    case 'oldOverload':
      return [createUpgrade(target)];
    case 'newSyntax':
      return [{ kind: 'updatePack' }];
    case 'newFeature':
      // Raising the version of an older pack would change which syntax its other lines must use.
      return compareVersions(engineVersion, STATE_EQUALS_VERSION) < 0
        ? [{ kind: 'updatePack' }]
        : [{ kind: 'raiseEngineVersion', version: diagnostic.version }];
    default:
      return [];
  }
}

function createUpgrade({ text, context: { engineVersion } }: FixTarget): LineFix {
  return createLineReplacement(upgradeLine(text, engineVersion, engineVersion), {
    action: 'useCurrentSyntax',
  });
}

/** `execute @a run …` is not the old form: it only lacks `as`. */
function proposeMissingAs(target: FixTarget, diagnostic: Diagnostic): LineFix[] {
  const fix = createInsertion(target, target.text.indexOf('@', diagnostic.from), 'as ');
  return resolvesAllErrors(target, fix) ? [fix] : [];
}

function proposeRawtextRepair(target: FixTarget, diagnostic: Diagnostic): LineFix[] {
  const json = findJson(target, diagnostic);
  const isRawtext = target.line.command?.arguments.at(-1)?.parameter.type === 'rawtext';
  return json && isRawtext ? proposeRawtext(target, json.from) : [];
}

/** After a stray quote, strings and syntax swap places, and repeated fixes would scramble the text. */
function confirmJsonFixes(target: FixTarget, fixes: readonly LineFix[]): LineFix[] {
  return fixes.map((fix) => (resolvesAllErrors(target, fix) ? fix : markAsManual(fix)));
}

/** Finds the JSON argument that contains the diagnostic. It is always a command's last. */
function findJson({ line }: FixTarget, diagnostic: Diagnostic): JsonNode | undefined {
  const value = line.command?.arguments.at(-1)?.value;
  return value?.kind === 'json' && value.from <= diagnostic.from ? value : undefined;
}
