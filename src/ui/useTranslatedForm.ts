import { useLingui } from '@lingui/react';
import { useEffect } from 'react';
import { useForm, type FieldValues, type Path, type UseFormProps, type UseFormReturn } from 'react-hook-form';

/** `useForm` for a resolver that returns translated messages. A change of locale revalidates the invalid fields. */
export function useTranslatedForm<Values extends FieldValues>(
  options: UseFormProps<Values>,
): UseFormReturn<Values> {
  const { locale } = useLingui().i18n;
  const form = useForm(options);

  const { getFieldState, getValues, trigger } = form;
  useEffect(() => {
    const fieldNames = Object.keys(getValues()) as Path<Values>[];
    const invalidFieldNames = fieldNames.filter((name) => getFieldState(name).invalid);
    if (invalidFieldNames.length > 0) void trigger(invalidFieldNames);
  }, [locale, getFieldState, getValues, trigger]);
  return form;
}
