import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import type { Builder } from '../../../core/builders';
import { useRootNavigation } from '../../../navigation/routes';
import { Button, DiscardGuard, Screen, ScreenHeader, TaskProgress, useToast } from '../../../ui';
import { SceneView, type SceneViewProps } from '../../preview';
import { SaveNotice, useProjectValue } from '../../storage';
import type { BuilderProps } from '../BuilderProps';
import { OutputFields } from '../output/OutputFields';
import { OverwriteDialog } from '../output/OverwriteDialog';
import { useBuildOutput } from '../output/useBuildOutput';
import { useSaveBuild } from '../output/useSaveBuild';
import { describeCounts } from '../preview/describeCounts';
import { useBuildPreview, type PreviewAdditions } from '../preview/useBuildPreview';
import { BuilderLayout } from './BuilderLayout';
import { CurrentSyntaxGate } from './CurrentSyntaxGate';
import { EngineVersionNotice } from './EngineVersionNotice';
import { useParametersForm } from './useParametersForm';

interface BuilderFormProps<Parameters extends FieldValues> extends BuilderProps {
  readonly builder: Builder<Parameters>;
  /** Override the builder's defaults on the first render. Defaults to the parameters of `run`. */
  readonly initialParameters?: object;
  /** Must keep its identity between renders. */
  readonly getPreviewAdditions?: (parameters: Parameters) => PreviewAdditions;
  readonly viewAngles?: SceneViewProps['viewAngles'];
  readonly previewHeightRatio?: number;
  readonly hasLayerSlider?: boolean;
  /** The fields. They reach the form through `useFormContext`. */
  readonly children: ReactNode;
}

/** The screen that all builders share: live preview, fields, choice of output, and saving. */
export function BuilderForm<Parameters extends FieldValues>({
  title,
  project,
  run,
  builder,
  initialParameters = run?.parameters,
  getPreviewAdditions,
  viewAngles,
  previewHeightRatio,
  hasLayerSlider = true,
  children,
}: BuilderFormProps<Parameters>): ReactNode {
  const { t, i18n } = useLingui();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const { form, validParameters } = useParametersForm(builder, initialParameters);
  const { result: content, progress } = useBuildPreview(builder, validParameters, getPreviewAdditions);
  const output = useBuildOutput(project, builder.kind, run);
  const { saveBuild, isSaving, generation, savedFunction, overwriteDialog } = useSaveBuild(project, builder);
  const hasUnsavedParameters = form.formState.isDirty || initialParameters !== run?.parameters;

  // Navigating from an effect lets DiscardGuard release the screen first.
  useEffect(() => {
    if (savedFunction) navigation.replace('Preview', { projectId: project.id, entryFunction: savedFunction });
  }, [navigation, project.id, savedFunction]);

  const reportInvalidFields = (): void =>
    showToast({ tone: 'warning', message: t`Fix the fields marked in red first.` });
  const submitForms = form.handleSubmit(
    (parameters) =>
      output.submitOutput((destination) => saveBuild(parameters, destination), reportInvalidFields),
    reportInvalidFields,
  );

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={content ? describeCounts(i18n, content) : t`Building…`}
        onBack={navigation.goBack}
      />
      <CurrentSyntaxGate project={project}>
        <BuilderLayout
          previewHeightRatio={previewHeightRatio}
          preview={
            <SceneView
              result={content?.result}
              progress={progress}
              highlightedBoxes={content?.highlightedBoxes}
              viewAngles={viewAngles}
              hasLayerSlider={hasLayerSlider}
            />
          }
          action={
            <>
              {content && <EngineVersionNotice project={project} program={content.program} />}
              {generation && <TaskProgress label={t`Building…`} {...generation} />}
              <Button
                variant="primary"
                icon={output.isUpdate ? undefined : Plus}
                isBusy={isSaving}
                isDisabled={isReadOnly || content?.program.commandCount === 0}
                onPress={submitForms}
              >
                {output.isUpdate ? t`Save changes` : t`Add to pack`}
              </Button>
            </>
          }
        >
          <SaveNotice project={project} />
          <FormProvider {...form}>{children}</FormProvider>
          <OutputFields project={project} output={output} />
        </BuilderLayout>
      </CurrentSyntaxGate>
      <OverwriteDialog {...overwriteDialog} />
      <DiscardGuard isActive={hasUnsavedParameters && !savedFunction} />
    </Screen>
  );
}
