import type { CommandNode } from '../../language/syntaxTree';
import type { Task } from '../../scheduler';
import { MAX_PENDING_BRANCH_COUNT } from '../previewLimits';
import { applyModifier } from './applyModifier';
import { findKeyword } from './commandArguments';
import type { CommandContext, CommandOutcome } from './CommandContext';
import { testCondition } from './testCondition';

const WORK_UNITS_PER_BRANCH = 5;

/**
 * Calls `runBranch` for each context that `clauses` produce, and returns the total success count.
 * Branches run depth first: one finishes before the clauses of the next are evaluated.
 */
export function* runExecuteChain(
  clauses: readonly CommandNode[],
  initialContext: CommandContext,
  runBranch: (context: CommandContext) => CommandOutcome,
): Task<number> {
  const { simulation } = initialContext;
  const pendingBranches = [{ clauseIndex: 0, context: initialContext }];
  let successCount = 0;

  while (pendingBranches.length > 0 && !simulation.isHalted) {
    const { clauseIndex, context } = pendingBranches.pop()!;
    const clause = clauses[clauseIndex];
    if (clause === undefined) {
      const outcome = runBranch(context);
      successCount += typeof outcome === 'number' ? outcome : yield* outcome;
    } else {
      const nextContexts = yield* applyClause(clause, context);
      for (const nextContext of nextContexts.reverse()) {
        pendingBranches.push({ clauseIndex: clauseIndex + 1, context: nextContext });
      }
      simulation.spendWork(WORK_UNITS_PER_BRANCH * (nextContexts.length + 1));
      if (pendingBranches.length > MAX_PENDING_BRANCH_COUNT) simulation.haltAtWorkLimit();
    }
    if (simulation.shouldYield()) yield;
  }
  return successCount;
}

function* applyClause(clause: CommandNode, context: CommandContext): Task<CommandContext[]> {
  const action = findKeyword(clause, 'action');
  if (action !== 'if' && action !== 'unless') return applyModifier(action, clause, context);
  const outcome = testCondition(clause, context);
  const isTrue = (typeof outcome === 'number' ? outcome : yield* outcome) > 0;
  return isTrue === (action === 'if') ? [context] : [];
}
