import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../../ui';
import type { LabSummary } from '../content/Lab';
import { useProgress } from './useProgress';

export function LabProgressBar({ lab }: { readonly lab: LabSummary }): ReactNode {
  const { t } = useLingui();
  const { passedStepCount } = useProgress(lab);
  const { stepCount } = lab;
  return <ProgressBar label={t`Steps`} progress={passedStepCount / stepCount} segmentCount={stepCount} />;
}
