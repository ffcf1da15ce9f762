import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactNode } from 'react';
import { Divider, EmptyState, Section } from '../../../ui';
import { useProjectValue, type OpenProject } from '../../storage';
import type { BuilderRun } from '../runs/BuilderRun';
import { findRunFunction } from '../runs/findRunFunction';
import { useBuilderRuns } from '../runs/useBuilderRuns';
import { RunRow } from './RunRow';

interface RunListProps {
  readonly project: OpenProject;
  readonly onOpenRun: (run: BuilderRun) => void;
}

export function RunList({ project, onOpenRun }: RunListProps): ReactNode {
  const { t } = useLingui();
  const runs = useBuilderRuns(project.id);
  const source = useProjectValue(project, 'source');
  if (runs.length === 0) {
    return (
      <EmptyState
        title={t`No builds yet`}
        description={t`Builds you add are listed here, so you can change them later.`}
      />
    );
  }
  return (
    <Section title={t`In this pack`} footnote={t`Tap a build to change it.`}>
      {runs.map((run, index) => (
        <Fragment key={run.id}>
          {index > 0 && <Divider />}
          <RunRow run={run} functionName={findRunFunction(source, run)} onPress={() => onOpenRun(run)} />
        </Fragment>
      ))}
    </Section>
  );
}
