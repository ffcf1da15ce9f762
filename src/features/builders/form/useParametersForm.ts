import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { Builder } from '../../../core/builders';

interface ParametersForm<Parameters extends FieldValues> {
  readonly form: UseFormReturn<Parameters>;
  /** The last values that passed the schema, so that the preview stays while a field is being typed. */
  readonly validParameters: Parameters | undefined;
}

export function useParametersForm<Parameters extends FieldValues>(
  { schema, defaultParameters }: Builder<Parameters>,
  overrides: object | undefined,
): ParametersForm<Parameters> {
  const [initialParameters] = useState(
    () => schema.safeParse({ ...defaultParameters, ...overrides }).data ?? defaultParameters,
  );
  const [validParameters, setValidParameters] = useState(() => schema.safeParse(initialParameters).data);
  const form = useForm<Parameters>({
    defaultValues: initialParameters as DefaultValues<Parameters>,
    resolver: zodResolver(schema),
    shouldFocusError: false,
  });

  const { subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          // One field can invalidate another, so each change validates the whole form.
          void trigger();
          const { data } = schema.safeParse(values);
          if (data) setValidParameters(data);
        },
      }),
    [subscribe, trigger, schema],
  );
  return { form, validParameters };
}
