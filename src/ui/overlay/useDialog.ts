import { useCallback, useState } from 'react';

export interface DialogState<Value> {
  /** What the dialog is about. It stays during the closing animation. */
  readonly value: Value | undefined;
  readonly isOpen: boolean;
  readonly openDialog: (value: Value) => void;
  readonly closeDialog: () => void;
}

export function useDialog<Value>(): DialogState<Value> {
  const [state, setState] = useState<{ value?: Value; isOpen: boolean }>({ isOpen: false });
  const openDialog = useCallback((value: Value) => setState({ value, isOpen: true }), []);
  const closeDialog = useCallback(() => setState(({ value }) => ({ value, isOpen: false })), []);
  return { value: state.value, isOpen: state.isOpen, openDialog, closeDialog };
}
