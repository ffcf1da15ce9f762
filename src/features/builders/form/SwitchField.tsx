import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../../../ui';

interface SwitchFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof SwitchRow>,
  'value' | 'onChange'
> {
  readonly control: Control<Values>;
  readonly name: FieldPathByValue<Values, boolean>;
}

/** A disabled switch shows as off, because its parameter then has no effect. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: SwitchFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value && !rowProps.isDisabled} onChange={field.onChange} />;
}
