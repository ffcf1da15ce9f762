import { useRef } from 'react';

interface DeferredSelection<Value> {
  /** Stores `value` and closes the sheet. */
  readonly selectValue: (value: Value) => void;
  /** The sheet's `onClosed`. */
  readonly onClosed: () => void;
}

/** Calls `onSelect` only once a sheet has closed, so that it may navigate, move the focus or open a picker. */
export function useDeferredSelection<Value>(
  onSelect: (value: Value) => void,
  closeSheet: () => void,
): DeferredSelection<Value> {
  const selectedValueRef = useRef<Value>(undefined);
  return {
    selectValue: (value) => {
      selectedValueRef.current = value;
      closeSheet();
    },
    onClosed: () => {
      if (selectedValueRef.current !== undefined) onSelect(selectedValueRef.current);
      selectedValueRef.current = undefined;
    },
  };
}
