import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Lab, LabStep } from './Lab';

type DrillTask = Omit<LabStep, 'title' | 'functionName'>;

interface DrillDefinition {
  /** The canonical name, such as `teleport`. Every answer must use this command. */
  readonly commandName: string;
  readonly title: MessageDescriptor;
  readonly itemId: string;
  /** In order of rising difficulty. Each has a function of its own. */
  readonly tasks: readonly [DrillTask, DrillTask, DrillTask];
}

export function defineDrill({ commandName, title, itemId, tasks }: DrillDefinition): Lab {
  const taskTitles = [msg`Warm-up`, msg`Step it up`, msg`Challenge`];
  return {
    id: `drill-${commandName}`,
    kind: 'drill',
    title,
    topic: commandName,
    itemId,
    stepCount: tasks.length,
    entryFunction: `${commandName}_1`,
    outcome: msg`Each task is a function of its own. Change the <code>1</code> to <code>2</code> or <code>3</code> to run the others.`,
    steps: tasks.map((task, taskIndex) => ({
      title: taskTitles[taskIndex]!,
      functionName: `${commandName}_${taskIndex + 1}`,
      requiredCommand: commandName,
      ...task,
    })),
  };
}
