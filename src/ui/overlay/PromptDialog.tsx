import { useEffect, type ReactNode } from 'react';
import type { ResolverResult } from 'react-hook-form';
import { FormTextField } from '../FormTextField';
import type { TextFieldProps } from '../TextField';
import { useTranslatedForm } from '../useTranslatedForm';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

export interface PromptDialogProps
  extends Omit<ConfirmDialogProps, 'onConfirm'>, Pick<TextFieldProps, 'label' | 'hint' | 'isCode'> {
  readonly initialValue: string;
  /** Returns the translated reason why `value` is refused. */
  readonly getError: (value: string) => string | undefined;
  /** Receives the trimmed value. The caller closes the dialog. */
  readonly onSubmit: (value: string) => void;
}

/** A dialog with one text field. */
export function PromptDialog({
  label,
  hint,
  isCode,
  initialValue,
  getError,
  onSubmit,
  children,
  ...dialogProps
}: PromptDialogProps): ReactNode {
  const { control, handleSubmit, reset } = useTranslatedForm<{ text: string }>({
    defaultValues: { text: initialValue },
    resolver: (values): ResolverResult<{ text: string }> => {
      const message = getError(values.text.trim());
      return message === undefined
        ? { values, errors: {} }
        : { values: {}, errors: { text: { type: 'validate', message } } };
    },
  });
  const submitForm = handleSubmit(({ text }) => onSubmit(text.trim()));

  const { isOpen } = dialogProps;
  useEffect(() => {
    if (isOpen) reset({ text: initialValue });
  }, [isOpen, initialValue, reset]);

  return (
    <ConfirmDialog {...dialogProps} onConfirm={submitForm}>
      <FormTextField
        control={control}
        name="text"
        label={label}
        hint={hint}
        isCode={isCode}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      {children}
    </ConfirmDialog>
  );
}
