import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useMemo, type ReactNode } from 'react';
import type { Manifest } from '../../core/pack/manifest';
import { DiscardGuard, FormTextField, Section, useTranslatedForm } from '../../ui';
import { useProject, useProjectValue, type OpenProject } from '../storage';
import { applyManifestChanges } from './applyManifestChanges';
import {
  createManifestFormSchema,
  getManifestFormValues,
  type ManifestFormValues,
} from './manifestFormSchema';
import { VersionField } from './VersionField';

interface ManifestFormProps {
  readonly project: OpenProject;
  readonly manifest: Manifest;
}

/** Saves each field as soon as its value is valid. */
export function ManifestForm({ project, manifest }: ManifestFormProps): ReactNode {
  const { t, i18n } = useLingui();
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const packName = useProject(project.id)?.name;
  const schema = useMemo(() => createManifestFormSchema(i18n, manifest), [i18n, manifest]);
  const { control, subscribe, formState } = useTranslatedForm<ManifestFormValues>({
    defaultValues: getManifestFormValues(manifest),
    resolver: zodResolver(schema, undefined, { raw: true }),
    mode: 'onChange',
  });

  useEffect(() => {
    function saveField(fieldName: keyof ManifestFormValues, values: ManifestFormValues): void {
      const { success, data } = schema.shape[fieldName].safeParse(values[fieldName]);
      if (success) applyManifestChanges(project, { [fieldName]: data });
    }
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && saveField(name as keyof ManifestFormValues, values),
    });
  }, [project, schema, subscribe]);

  const isTranslationKey = manifest.name.startsWith('pack.');
  return (
    <>
      <Section title={t`Shown in the game`} isPadded>
        <FormTextField
          control={control}
          name="name"
          label={t`Name`}
          readOnly={isReadOnly}
          hint={
            isTranslationKey
              ? t`The game looks this up in the pack’s language files and shows “${packName}”.`
              : undefined
          }
        />
        <FormTextField
          control={control}
          name="description"
          label={t`Description`}
          multiline
          readOnly={isReadOnly}
        />
      </Section>
      <Section title={t`Versions`} isPadded>
        <VersionField
          control={control}
          name="version"
          label={t`Pack version`}
          hint={t`The game only replaces a pack with a higher version.`}
          isReadOnly={isReadOnly}
        />
        <VersionField
          control={control}
          name="minEngineVersion"
          label={t`Oldest game version`}
          hint={t`This also decides which commands you can use.`}
          isReadOnly={isReadOnly}
        />
      </Section>
      <DiscardGuard isActive={Object.keys(formState.errors).length > 0} />
    </>
  );
}
