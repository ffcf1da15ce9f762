import { DRILLS } from './drills';
import type { Lab, LabSummary } from './Lab';
import { LABS } from './labs';
import { LAB_SUMMARIES } from './labSummaries';

export function listLabSummaries(kind: Lab['kind']): readonly LabSummary[] {
  return kind === 'lab' ? Object.values(LAB_SUMMARIES) : DRILLS;
}

export function listLabs(kind: Lab['kind']): readonly Lab[] {
  return kind === 'lab' ? LABS : DRILLS;
}

export function getLab(labId: string): Lab {
  const lab = [...LABS, ...DRILLS].find(({ id }) => id === labId);
  if (lab === undefined) throw new RangeError(`labId must name a Lab or a drill, got "${labId}"`);
  return lab;
}
