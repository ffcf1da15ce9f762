import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { IntegerRange } from '../../../core/builders';
import { NumberField } from '../../../ui';

interface IntegerFieldProps<Values extends FieldValues> {
  readonly control: Control<Values>;
  readonly name: FieldPathByValue<Values, number>;
  readonly label: string;
  readonly range: IntegerRange;
  readonly step?: number;
  readonly hint?: string;
  /** Shown when the value is in range, but a refinement of the schema rejects it. */
  readonly refinementError?: string;
}

export function IntegerField<Values extends FieldValues>({
  control,
  name,
  range: { minimum, maximum },
  refinementError,
  ...fieldProps
}: IntegerFieldProps<Values>): ReactNode {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name });
  const error =
    fieldState.error?.type === 'custom'
      ? refinementError
      : t`Use a whole number from ${minimum} to ${maximum}.`;
  return (
    <NumberField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      minimum={minimum}
      maximum={maximum}
      error={fieldState.invalid ? error : undefined}
    />
  );
}
