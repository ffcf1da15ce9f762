import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing, typography } from './theme/tokens';
import { TONE_COLORS, type Tone } from './theme/tones';
import { useTheme } from './theme/useTheme';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  readonly tone?: Tone;
  readonly icon?: LucideIcon;
  /** The message. */
  readonly children: ReactNode;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  /** Whether a screen reader speaks the message, which must then be a string. Errors are, by default. */
  readonly isAnnounced?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export const TONE_ICONS: Readonly<Record<Tone, LucideIcon>> = {
  neutral: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

/** Below this width of the message, the action wraps to its own row. */
const MIN_MESSAGE_WIDTH = 180;

/** An inline message with an optional action. */
export function Notice({
  tone = 'neutral',
  icon,
  children,
  action,
  isAnnounced = tone === 'error',
  style,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const { fontScale } = useWindowDimensions();
  useAnnouncement(isAnnounced && typeof children === 'string' ? children : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <View style={[styles.iconLine, { height: typography.bodySmall.lineHeight * fontScale }]}>
          <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} />
        </View>
        <Text variant="bodySmall" style={styles.text}>
          {children}
        </Text>
      </View>
      {action && (
        <Button variant="surface" onPress={action.onPress} style={styles.action}>
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderRadius: radius.card,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  iconLine: { justifyContent: 'center' },
  text: { flex: 1 },
  action: { flexShrink: 1 },
});
