import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { Field, FormTextField } from '../../../ui';
import { IconPicker } from '../../icons';
import { suggestNamespace } from '../../storage';
import { StorageField } from './StorageField';
import type { WizardValues } from './wizardSchema';

export function WizardFields({ control }: { readonly control: Control<WizardValues> }): ReactNode {
  const { t } = useLingui();
  const name = useWatch({ control, name: 'name' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t`Name`}
        placeholder={t`My pack`}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        label={t`Description`}
        placeholder={t`What does your pack do?`}
        multiline
      />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => (
          <Field label={t`Icon`}>
            <IconPicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="storage"
        render={({ field }) => <StorageField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="namespace"
        label={t`Namespace`}
        hint={t`New functions go in a folder with this name.`}
        placeholder={suggestNamespace(name)}
        isCode
        returnKeyType="done"
      />
    </>
  );
}
