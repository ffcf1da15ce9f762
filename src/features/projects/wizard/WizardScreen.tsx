import { zodResolver } from '@hookform/resolvers/zod';
import { Trans, useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPackFiles } from '../../../core/pack/createPackFiles';
import type { ScreenProps } from '../../../navigation/routes';
import {
  Button,
  DiscardGuard,
  Screen,
  ScreenHeader,
  ScrollPage,
  size,
  spacing,
  useIsWide,
  useToast,
  useTranslatedForm,
} from '../../../ui';
import { DEFAULT_ICON_CHOICE, renderPackIcon } from '../../icons';
import { useProjectGate } from '../../purchases';
import {
  DISK_FAILURE_MESSAGE,
  suggestNamespace,
  useProjectRepository,
  type Project,
  type ProjectRepository,
} from '../../storage';
import { useRecordEvent } from '../../telemetry';
import { PackPreviewCard } from './PackPreviewCard';
import { WizardFields } from './WizardFields';
import { createWizardSchema, type WizardValues } from './wizardSchema';

export function WizardScreen({ navigation, route }: ScreenProps<'Wizard'>): ReactNode {
  const { t, i18n } = useLingui();
  const isWide = useIsWide();
  const repository = useProjectRepository();
  const { requestProjectSlot } = useProjectGate();
  const showToast = useToast();
  const recordEvent = useRecordEvent();
  const icon = route.params?.icon ?? DEFAULT_ICON_CHOICE;
  const { control, formState, handleSubmit } = useTranslatedForm<WizardValues>({
    defaultValues: { name: '', description: '', namespace: '', storage: 'device', icon },
    resolver: zodResolver(createWizardSchema(i18n)),
    mode: 'onChange',
  });
  const {
    data: project,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: (values: WizardValues) => createProject(repository, values),
    onSuccess: () => recordEvent({ name: 'project_created' }),
    onError: () => showToast({ tone: 'error', message: t(DISK_FAILURE_MESSAGE) }),
  });

  /** Pro can lapse, or a cloud project arrive, while the form is open. */
  async function submitForm(values: WizardValues): Promise<void> {
    if (await requestProjectSlot()) mutate(values);
  }

  // Navigating from an effect lets DiscardGuard release the screen first.
  useEffect(() => {
    if (project) navigation.replace('Editor', { projectId: project.id });
  }, [navigation, project]);

  return (
    <Screen>
      <ScreenHeader title={t`New pack`} isModal onBack={navigation.goBack}>
        <Button
          variant="primary"
          isBusy={isPending || project !== undefined}
          onPress={handleSubmit(submitForm)}
          style={styles.createButton}
        >
          <Trans>Create</Trans>
        </Button>
      </ScreenHeader>
      <ScrollPage isFullWidth>
        <View style={[styles.layout, isWide && styles.wideLayout]}>
          <View style={isWide && styles.previewColumn}>
            <PackPreviewCard control={control} />
          </View>
          <View style={[styles.fields, isWide && styles.fieldsColumn]}>
            <WizardFields control={control} />
          </View>
        </View>
      </ScrollPage>
      <DiscardGuard isActive={formState.isDirty && !project} />
    </Screen>
  );
}

function createProject(repository: ProjectRepository, values: WizardValues): Promise<Project> {
  const { name, description, namespace, storage, icon } = values;
  const { createUuid } = repository;
  const files = createPackFiles({ name, description, iconBytes: renderPackIcon(icon), createUuid });
  return repository.createProject({
    files,
    namespace: namespace || suggestNamespace(name),
    storage,
    ...icon,
  });
}

const styles = StyleSheet.create({
  createButton: { marginRight: spacing.sm },
  layout: { gap: spacing.lg, paddingTop: spacing.xs },
  wideLayout: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.dialogWidth + size.sheetWidth,
    alignSelf: 'center',
    gap: spacing.xxxl,
    paddingTop: spacing.xl,
  },
  previewColumn: { flex: 2 },
  fieldsColumn: { flex: 3 },
  fields: { gap: spacing.lg },
});
