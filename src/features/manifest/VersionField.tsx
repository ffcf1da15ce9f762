import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field, size, spacing, Text, TextInput } from '../../ui';
import type { ManifestFormValues, VersionFieldName } from './manifestFormSchema';

interface VersionFieldProps {
  readonly control: Control<ManifestFormValues>;
  readonly name: VersionFieldName;
  readonly label: string;
  readonly hint: string;
  readonly isReadOnly: boolean;
}

export function VersionField({ control, name, label, hint, isReadOnly }: VersionFieldProps): ReactNode {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name });
  const { value: parts, onChange } = field;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.row}>
        {parts.map((part, partIndex) => {
          const partNumber = partIndex + 1;
          return (
            <Fragment key={partIndex}>
              {partIndex > 0 && (
                <Text aria-hidden variant="title" color="textMuted">
                  .
                </Text>
              )}
              <TextInput
                label={t`${label}, number ${partNumber}`}
                value={part}
                onChangeText={(text) => onChange(parts.with(partIndex, text))}
                isInvalid={fieldState.invalid}
                readOnly={isReadOnly}
                keyboardType="number-pad"
                selectTextOnFocus
                textAlign="center"
                isCode
                style={styles.part}
              />
            </Fragment>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  part: { flex: 1, maxWidth: 2 * size.touchTarget },
});
