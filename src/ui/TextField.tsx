import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = Omit<TextInputProps, 'isInvalid'> & Pick<FieldProps, 'hint' | 'error'>;

export function TextField({ hint, error, style, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={inputProps.label} hint={hint} error={error} style={style}>
      <TextInput {...inputProps} isInvalid={error !== undefined} />
    </Field>
  );
}
