import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice, type NoticeProps } from './Notice';
import { durationMs, shadow, size, spacing } from './theme/tokens';
import { TONE_COLORS } from './theme/tones';
import { useTheme } from './theme/useTheme';

export interface Toast extends Pick<NoticeProps, 'tone' | 'action'> {
  readonly message: string;
}

const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 8000;

const SetToastContext = createContext<Dispatch<SetStateAction<Toast | undefined>>>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Shows one toast at a time, below the screen header, where no keyboard covers it. */
export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { colors } = useTheme();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs = toast.action || toast.tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(undefined), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <SetToastContext value={setToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.layer,
            { top: top + size.touchTarget + spacing.xl },
            !toast.action && styles.inertLayer,
          ]}
        >
          <Animated.View entering={FadeIn.duration(durationMs.panel)} style={styles.frame}>
            <Notice
              tone={toast.tone}
              isAnnounced={false}
              action={toast.action && { label: toast.action.label, onPress: runAction }}
              style={[styles.toast, { borderColor: colors[TONE_COLORS[toast.tone ?? 'neutral'].foreground] }]}
            >
              {toast.message}
            </Notice>
          </Animated.View>
        </View>
      )}
    </SetToastContext>
  );
}

/** Returns `showToast`. */
export function useToast(): (toast: Toast) => void {
  return use(SetToastContext);
}

/** Returns `dismissToast`, which hides the current toast only if it shows `message`. */
export function useDismissToast(): (message: string) => void {
  const setToast = use(SetToastContext);
  return useCallback(
    (message) => setToast((toast) => (toast?.message === message ? undefined : toast)),
    [setToast],
  );
}

const styles = StyleSheet.create({
  layer: {
    pointerEvents: 'box-none',
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
  },
  inertLayer: { pointerEvents: 'none' },
  frame: { width: '100%', maxWidth: size.dialogWidth },
  toast: { borderWidth: 1, boxShadow: shadow.floating },
});
