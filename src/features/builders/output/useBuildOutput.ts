import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { suggestBuildName, type BuilderKind, type BuildTarget } from '../../../core/builders';
import { useTranslatedForm } from '../../../ui';
import { suggestNamespace, useProject, type OpenProject } from '../../storage';
import type { BuilderRun } from '../runs/BuilderRun';
import { findRunFunction } from '../runs/findRunFunction';
import { createOutputSchema, type OutputValues } from './outputSchema';

export interface BuildDestination extends BuildTarget {
  readonly namespace: string;
}

export interface BuildOutput {
  readonly control: Control<OutputValues>;
  /** The function that holds the reopened run. */
  readonly runFunction: string | undefined;
  readonly isUpdate: boolean;
  readonly submitOutput: (
    onValid: (destination: BuildDestination) => void,
    onInvalid: () => void,
  ) => Promise<void>;
}

/** The form that chooses where a build's commands go. */
export function useBuildOutput(
  project: OpenProject,
  kind: BuilderKind,
  run: BuilderRun | undefined,
): BuildOutput {
  const { i18n } = useLingui();
  const namespace = useProject(project.id)?.namespace || suggestNamespace('');
  const [suggestedName] = useState(() => suggestBuildName(project, namespace, kind));
  const [runFunction] = useState(() => run && findRunFunction(project.source, run));
  const { control, handleSubmit } = useTranslatedForm<OutputValues>({
    defaultValues: {
      mode: run ? 'update' : 'new',
      newFunction: suggestedName,
      existingFunction: suggestExistingFunction(project),
    },
    resolver: zodResolver(createOutputSchema(i18n, project)),
    mode: 'onChange',
  });

  function getTarget({ mode, newFunction, existingFunction }: OutputValues): BuildTarget {
    if (mode === 'update' && run && runFunction)
      return { buildName: run.buildName, functionName: runFunction, previousChecksums: run.checksums };
    if (mode === 'append') return { buildName: suggestedName, functionName: existingFunction };
    return { buildName: newFunction, functionName: newFunction };
  }

  return {
    control,
    runFunction,
    isUpdate: useWatch({ control, name: 'mode' }) === 'update',
    submitOutput: (onValid, onInvalid) =>
      handleSubmit((values) => onValid({ ...getTarget(values), namespace }), onInvalid)(),
  };
}

function suggestExistingFunction({ source: { functions } }: OpenProject): string {
  const [firstName = 'main'] = functions.keys();
  return functions.has('main') ? 'main' : firstName;
}
