import { useLingui } from '@lingui/react/macro';
import FileCode from 'lucide-react-native/icons/file-code';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  Button,
  Field,
  FormTextField,
  SearchSheet,
  Section,
  SegmentedControl,
  type SegmentOption,
} from '../../../ui';
import type { OpenProject } from '../../storage';
import type { OutputValues } from './outputSchema';
import type { BuildOutput } from './useBuildOutput';

interface OutputFieldsProps {
  readonly project: OpenProject;
  readonly output: BuildOutput;
}

export function OutputFields({ project, output: { control, runFunction } }: OutputFieldsProps): ReactNode {
  const { t } = useLingui();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: existingFunction } = useController({ control, name: 'existingFunction' });
  const newFunction = useWatch({ control, name: 'newFunction' });

  const modeOptions: SegmentOption<OutputValues['mode']>[] = [
    ...(runFunction ? [{ value: 'update' as const, label: t`Replace` }] : []),
    { value: 'new', label: t({ message: 'New', context: 'function' }) },
    { value: 'append', label: t({ message: 'Existing', context: 'function' }) },
  ];
  const functionNames = { update: runFunction, new: newFunction.trim(), append: existingFunction.value };
  const command = `/function ${functionNames[mode.value]}`;

  return (
    <Section title={t`Save to a function`} footnote={t`In the game, type ${command}`} isPadded>
      <SegmentedControl
        label={t`Save to a function`}
        options={modeOptions}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === 'new' && <FormTextField control={control} name="newFunction" label={t`Name`} isCode />}
      {mode.value === 'append' && (
        <Field label={t`Choose a function`} hint={t`The commands go at the end of it.`}>
          <Button icon={FileCode} onPress={() => setIsPickerOpen(true)}>
            {existingFunction.value}
          </Button>
        </Field>
      )}
      <SearchSheet
        isOpen={isPickerOpen}
        title={t`Choose a function`}
        names={[...project.source.functions.keys()]}
        getRowProps={(name) => ({ icon: FileCode, isSelected: name === existingFunction.value })}
        onSelect={existingFunction.onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
