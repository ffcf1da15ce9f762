import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../../ui';
import type { Lab } from '../content/Lab';
import { useProgress } from './useProgress';

export function LabProgressBar({ lab }: { readonly lab: Lab }): ReactNode {
  const { t } = useLingui();
  const { passedStepCount } = useProgress(lab);
  const stepCount = lab.steps.length;
  return <ProgressBar label={t`Steps`} progress={passedStepCount / stepCount} segmentCount={stepCount} />;
}
