import { Trans, useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import FileCode from 'lucide-react-native/icons/file-code';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { findBuildRegion } from '../../../core/builders/demolition/findBuildRegion';
import {
  fitSpacing,
  type DemolitionParameters,
} from '../../../core/builders/demolition/demolitionParameters';
import { runTask } from '../../../core/scheduler';
import { Button, SearchSheet, TaskProgress, useTaskControl, useToast } from '../../../ui';
import type { OpenProject } from '../../storage';
import { useBuilderRuns } from '../runs/useBuilderRuns';

/** Fills in the region from what one of the pack's functions builds. */
export function RegionPicker({ project }: { readonly project: OpenProject }): ReactNode {
  const { t } = useLingui();
  const showToast = useToast();
  const { getValues, reset } = useFormContext<DemolitionParameters>();
  const { progress, createTaskOptions, cancelTask } = useTaskControl();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: applyRegionOf, throwOnError: true });
  const runs = useBuilderRuns(project.id);
  const isHelper = (name: string): boolean => runs.some(({ buildName }) => name.startsWith(`${buildName}/`));

  async function applyRegionOf(functionName: string): Promise<void> {
    const outcome = await runTask(findBuildRegion(project.source, functionName), createTaskOptions());
    if (outcome.kind === 'cancelled') return;
    if (!outcome.result) {
      showToast({
        tone: 'warning',
        message: t`“${functionName}” places no blocks. Choose another function.`,
      });
      return;
    }
    const parameters = { ...getValues(), from: outcome.result.min, to: outcome.result.max };
    reset({ ...parameters, spacing: fitSpacing(parameters) }, { keepDefaultValues: true });
  }

  return (
    <>
      <Button variant="tonal" icon={Scan} isBusy={isPending} onPress={() => setIsOpen(true)}>
        <Trans>Use a build from this pack</Trans>
      </Button>
      {isPending && <TaskProgress label={t`Building…`} progress={progress} onCancel={cancelTask} />}
      <SearchSheet
        isOpen={isOpen}
        title={t`Choose a function`}
        names={[...project.source.functions.keys()].filter((name) => !isHelper(name))}
        getRowProps={() => ({ icon: FileCode })}
        onSelect={mutate}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
