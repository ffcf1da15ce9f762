import { createWarning, type Diagnostic, sortDiagnostics } from '../diagnostic';
import { findSimilarNames } from '../findSimilarNames';
import type { LineContext } from '../lineContext';
import type { LineAnalysis } from './analyzeLine';
import type { NameReference } from './LineCheck';
import { MisspellingIndex } from './MisspellingIndex';

const MIN_MISSPELLED_OBJECTIVE_LENGTH = 4;

/** Checks the functions and objectives that lines name against those that the pack has. */
export class ReferenceChecker {
  private readonly functionNames: ReadonlySet<string>;
  /** The created objective that each name seen so far stands for. A name without a near match maps to itself. */
  private readonly intendedObjectives: Map<string, string>;
  private objectiveIndex?: MisspellingIndex;

  constructor(private readonly context: LineContext) {
    this.functionNames = new Set(context.functionNames);
    this.intendedObjectives = new Map(context.objectiveNames.map((name) => [name, name]));
  }

  /** Returns the diagnostics of `analysis`, with those of its references, in text order. */
  getDiagnostics({ diagnostics, references }: LineAnalysis): readonly Diagnostic[] {
    if (references.length === 0) return diagnostics;
    const unresolved: Diagnostic[] = [];
    for (let index = 0, reference = references[0]; reference; reference = references[++index]) {
      const diagnostic = this.checkReference(reference);
      if (diagnostic) unresolved.push(diagnostic);
    }
    return unresolved.length === 0 ? diagnostics : sortDiagnostics([...diagnostics, ...unresolved]);
  }

  checkReference(reference: NameReference): Diagnostic | undefined {
    const { kind, name } = reference;
    if (kind === 'function') {
      return this.functionNames.has(name)
        ? undefined
        : createWarning(reference, { code: 'unknownFunction', name });
    }
    // The world or a script may create an objective, so only a likely misspelling is reported.
    const similarName = this.intendedObjectives.get(name) ?? this.findIntendedObjective(name);
    return similarName === name
      ? undefined
      : createWarning(reference, { code: 'unknownObjective', name, similarName });
  }

  private findIntendedObjective(name: string): string {
    this.objectiveIndex ??= new MisspellingIndex(this.context.objectiveNames);
    const misspelled = findSimilarNames(name, this.objectiveIndex.listCandidates(name)).find(
      (similar) => similar.editCount <= 1 && !isSameSeries(name, similar.name),
    );
    const intendedName =
      misspelled && name.length >= MIN_MISSPELLED_OBJECTIVE_LENGTH ? misspelled.name : name;
    this.intendedObjectives.set(name, intendedName);
    return intendedName;
  }
}

const checkers = new WeakMap<LineContext, ReferenceChecker>();

export function getReferenceChecker(context: LineContext): ReferenceChecker {
  const checker = checkers.get(context) ?? new ReferenceChecker(context);
  checkers.set(context, checker);
  return checker;
}

/** Names such as `lap1` and `lap2`, or `pos_x` and `pos_y`, differ on purpose. */
function isSameSeries(first: string, second: string): boolean {
  const seriesMarkPattern = /\d+|_[a-z]$/gi;
  return first.replace(seriesMarkPattern, '') === second.replace(seriesMarkPattern, '');
}
