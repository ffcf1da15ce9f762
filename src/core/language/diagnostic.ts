import type { GameVersion, RegistryName } from '../catalog';
import type { ValueType } from './syntaxTree';
import type { TextRange } from './textRange';

/** A problem in one line. It is plain data. The range is empty where something is missing. */
export type Diagnostic = Problem & TextRange & { readonly severity: Severity };

/** An error stops the game from loading the file. A warning fails when it runs, or rests on an uncertain rule. */
export type Severity = 'error' | 'warning';

export type DiagnosticCode = Problem['code'];

export type DiagnosticOf<Code extends DiagnosticCode> = Diagnostic & { readonly code: Code };

export type Problem = Readonly<SyntaxProblem | VersionProblem | ValueProblem | PackProblem>;

type SyntaxProblem =
  | { code: 'unknownCommand' | 'javaCommand'; name: string }
  | { code: 'missingArgument' | 'invalidArgument'; expected: ExpectedValue }
  | { code: 'badSelector'; reason: SelectorReason; name: string }
  | { code: 'unbalancedBrace'; opening: string; closing: string; insertionOffset: number }
  | { code: 'missingSymbol'; symbol: string }
  | { code: 'smartPunctuation'; character: string }
  | { code: 'lineTooLong' | 'jsonTooDeep'; limit: number }
  | { code: 'extraArgument' | 'incompletePosition' | 'missingRun' | 'missingQuotes' | 'invalidJson' }
  | { code: 'leadingSlash' | 'trailingComment' | 'trailingComma' | 'javaSyntax' | 'javaData' };

type VersionProblem =
  | { code: 'oldExecute' | 'oldBlockData' | 'oldStateSeparator' | 'oldOverload' }
  | { code: 'newSyntax'; version: GameVersion }
  | { code: 'newFeature'; name: string; version: GameVersion };

type ValueProblem =
  | { code: 'unknownIdentifier'; registry: RegistryName; name: string }
  | { code: 'javaIdentifier'; name: string; bedrockName: string }
  | { code: 'unknownBlockState'; block: string; name: string; choices: readonly string[] }
  | { code: 'invalidBlockState'; name: string; choices: readonly string[] }
  | { code: 'unknownKey'; name: string; choices: readonly string[] }
  | {
      code: 'repeatedKey' | 'missingKey' | 'forbiddenCommand' | 'unsummonableEntity' | 'itemAsBlock';
      name: string;
    }
  | { code: 'invalidJsonValue'; example: string }
  | { code: 'numberTooSmall' | 'numberTooLarge' | 'structureTooWide' | 'tickingAreaTooLarge'; limit: number }
  | { code: 'volumeTooLarge'; volume: number; limit: number }
  | { code: 'outsideWorld'; min: number; max: number }
  | { code: 'mixedCoordinates' | 'reversedRange' | 'playersOnly' | 'tooManyTargets' | 'negativeExperience' }
  | { code: 'missingRawtext' | 'jsonInTitle' | 'missingNamespace' | 'cloneOverlap' };

type PackProblem =
  | { code: 'unknownFunction'; name: string }
  | { code: 'unknownObjective'; name: string; similarName: string }
  | { code: 'tooManyCommands'; limit: number }
  | { code: 'invalidTickJson' };

export type SelectorReason =
  'unknownVariable' | 'unknownKey' | 'javaKey' | 'negatedKey' | 'typeOnPlayers' | 'emptyBrackets';

export interface ExpectedValue {
  readonly type: ValueType | 'key' | 'stateValue';
  readonly registry?: RegistryName;
  /** The fixed words that any overload accepts at this offset. */
  readonly keywords?: readonly string[];
}

export function createError(range: TextRange, problem: Problem): Diagnostic {
  return { ...problem, from: range.from, to: range.to, severity: 'error' };
}

export function createWarning(range: TextRange, problem: Problem): Diagnostic {
  return { ...problem, from: range.from, to: range.to, severity: 'warning' };
}

export function hasError(diagnostics: readonly Diagnostic[]): boolean {
  return diagnostics.some(({ severity }) => severity === 'error');
}

/** Sorts `diagnostics` into text order, in place. */
export function sortDiagnostics(diagnostics: Diagnostic[]): Diagnostic[] {
  return diagnostics.sort((first, second) => first.from - second.from);
}

export function isUnclosedString(diagnostic: Diagnostic): boolean {
  return diagnostic.code === 'unbalancedBrace' && diagnostic.opening === '"';
}
