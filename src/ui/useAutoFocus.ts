import { useEffect, useImperativeHandle, useRef, useState, type ComponentRef, type Ref } from 'react';
import { Platform, type TextInput } from 'react-native';
import { durationMs } from './theme/tokens';

type InputHandle = ComponentRef<typeof TextInput>;

interface AutoFocusProps {
  readonly ref: Ref<InputHandle>;
  readonly autoFocus: boolean;
}

/**
 * Android's own `autoFocus` asks for the keyboard before a Modal's window has the focus, and the request is dropped.
 * There, the input is focused once its sheet has opened.
 */
export function useAutoFocus(autoFocus: boolean, forwardedRef: Ref<InputHandle> | undefined): AutoFocusProps {
  const inputRef = useRef<InputHandle>(null);
  const [isDelayed] = useState(autoFocus && Platform.OS === 'android');
  useImperativeHandle(forwardedRef, () => inputRef.current!, []);

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setTimeout(() => inputRef.current?.focus(), durationMs.panel);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  return { ref: inputRef, autoFocus: autoFocus && !isDelayed };
}
