import type { Task } from '../../scheduler';
import type { BlueprintSection, Operation } from '../Blueprint';

/** Blocks that the game breaks when the block that they hang or stand on is missing. */
const ATTACHED_BLOCK_PATTERN = /^(ladder|(soul_)?lantern)$|(torch|_door|_carpet|_button|_sign)$/;

const OPERATIONS_PER_STEP = 1000;

/** Moves attached blocks after all other operations. They keep their order and their section's comment. */
export function* orderSupportsFirst(sections: readonly BlueprintSection[]): Task<BlueprintSection[]> {
  const supportSections: BlueprintSection[] = [];
  const attachmentSections: BlueprintSection[] = [];
  for (const { comment, operations } of sections) {
    const supports: Operation[] = [];
    const attachments: Operation[] = [];
    for (const operation of operations) {
      if (isAttachment(operation)) attachments.push(operation);
      else supports.push(operation);
      if ((supports.length + attachments.length) % OPERATIONS_PER_STEP === 0) yield;
    }
    if (supports.length > 0) supportSections.push({ comment, operations: supports });
    if (attachments.length > 0) attachmentSections.push({ comment, operations: attachments });
  }
  return [...supportSections, ...attachmentSections];
}

function isAttachment(operation: Operation): boolean {
  return operation.kind === 'fill' && ATTACHED_BLOCK_PATTERN.test(operation.block.id);
}
