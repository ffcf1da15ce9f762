import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import { useToast } from './ToastProvider';

/** Returns a function that copies text to the clipboard and confirms it in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useLingui();
  const showToast = useToast();
  return async function copyText(text) {
    if (await setStringAsync(text)) showToast({ tone: 'accent', message: t`Copied` });
  };
}
