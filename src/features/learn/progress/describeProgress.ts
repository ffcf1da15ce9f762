import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { getStep } from '../../../core/labs';
import type { Lab, LabSummary } from '../content/Lab';
import { listLabSummaries } from '../content/labCatalog';
import { countCompletedLabs, getProgress, type LabProgress, type ProgressTable } from './labProgress';

const SEPARATOR = ' · ';

/** Returns a line such as "Lab 3 · Step 2 of 6". */
export function describeProgress(i18n: I18n, lab: LabSummary, progress: LabProgress): string {
  const number = listLabSummaries(lab.kind).findIndex(({ id }) => id === lab.id) + 1;
  const name = i18n._(lab.kind === 'lab' ? msg`Lab ${number}` : msg`Drill ${number}`);
  const topic = typeof lab.topic === 'string' ? lab.topic : i18n._(lab.topic);
  if (progress.state === 'notStarted') return name + SEPARATOR + topic;
  const status = progress.state === 'completed' ? msg`Finished` : describeStepNumber(lab, progress.stepIndex);
  return (lab.kind === 'lab' ? name : topic) + SEPARATOR + i18n._(status);
}

export function describeStepNumber(lab: LabSummary, stepIndex: number): MessageDescriptor {
  const stepNumber = stepIndex + 1;
  const { stepCount } = lab;
  return msg`Step ${stepNumber} of ${stepCount}`;
}

export function describeNextStep(i18n: I18n, table: ProgressTable, lab: Lab): string {
  const title = i18n._(getStep(lab.steps, getProgress(table, lab).stepIndex).title);
  return i18n._(msg`Next: ${title}`);
}

export function describeTotal(table: ProgressTable, kind: LabSummary['kind']): MessageDescriptor {
  const totalCount = listLabSummaries(kind).length;
  const finishedCount = countCompletedLabs(table, listLabSummaries(kind));
  return kind === 'lab'
    ? msg`Labs · ${finishedCount} of ${totalCount}`
    : msg`Drills · ${finishedCount} of ${totalCount}`;
}

/** Returns the plain text that a learner sends to a teacher. */
export function formatProgressSummary(i18n: I18n, table: ProgressTable, learnerName: string): string {
  const heading = [i18n._(msg`My progress in Command Editor`), learnerName.trim()].filter(Boolean);
  const sections = (['lab', 'drill'] as const).map((kind) => [
    i18n._(describeTotal(table, kind)),
    ...listLabSummaries(kind).flatMap((lab) => formatSummaryLines(i18n, lab, getProgress(table, lab))),
  ]);
  return [heading, ...sections].map((lines) => lines.join('\n')).join('\n\n');
}

function formatSummaryLines(i18n: I18n, lab: LabSummary, progress: LabProgress): string[] {
  if (progress.state === 'notStarted') return [];
  const hintCount = progress.hintsUsed;
  const fixCount = progress.fixedStepIndexes.length;
  const usedHelp = msg`${plural(hintCount, { one: '# hint', other: '# hints' })}, ${plural(fixCount, { one: '# fix', other: '# fixes' })}`;
  return [
    `• ${i18n._(lab.title)}`,
    `  ${describeProgress(i18n, lab, progress)}${SEPARATOR}${i18n._(usedHelp)}`,
  ];
}
