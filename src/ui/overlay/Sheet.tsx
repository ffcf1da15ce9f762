import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { radius, shadow, size, spacing } from '../theme/tokens';
import { useIsWide } from '../useIsWide';
import { Overlay } from './Overlay';
import { useOverlayTransition } from './useOverlayTransition';
import { WindowInsetsContext } from './WindowInsetsContext';

export interface SheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly onClose: () => void;
  /** Called after the closing animation, when a picker, a share sheet or the keyboard can be shown. */
  readonly onClosed?: () => void;
  /** `padded` and `rows` scroll and fit their content. `fill` gives a tall, fixed area for a virtualized list. */
  readonly layout?: 'padded' | 'rows' | 'fill';
  /** Buttons pinned below the content. */
  readonly footer?: ReactNode;
  readonly children?: ReactNode;
}

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const MAX_FILL_HEIGHT = 720;

/** A bottom sheet on a narrow window and a centred dialog on a wide one. Keep it mounted and toggle `isOpen`. */
export function Sheet(props: SheetProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top } = use(WindowInsetsContext);
  const transition = useOverlayTransition(props.isOpen, props.onClosed);
  return (
    <Overlay
      label={props.title}
      transition={transition}
      onClose={props.onClose}
      layoutStyle={[isWide ? styles.centredLayout : styles.bottomLayout, { paddingTop: top + spacing.lg }]}
    >
      <SheetPanel {...props} progress={transition.progress} />
    </Overlay>
  );
}

function SheetPanel({
  isOpen,
  title,
  onClose,
  layout = 'padded',
  footer,
  children,
  progress,
}: SheetProps & { readonly progress: SharedValue<number> }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = use(WindowInsetsContext);
  const { height: windowHeight } = useWindowDimensions();
  const closedOffset = isWide ? spacing.xl : windowHeight;
  const dragOffset = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isWide ? progress.get() : 1,
    transform: [{ translateY: (1 - progress.get()) * closedOffset + dragOffset.get() }],
  }));

  return (
    <Animated.View
      style={[
        styles.panel,
        isWide ? styles.centredPanel : { paddingBottom: bottom },
        layout === 'fill' && styles.tallPanel,
        !isOpen && styles.closingPanel,
        animatedStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          {!isWide && <View style={styles.handle} />}
          <View style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={5} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t`Close`} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles[layout]}
        >
          {children}
        </ScrollView>
      )}
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bottomLayout: { justifyContent: 'flex-end' },
  centredLayout: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadow.floating,
    overflow: 'hidden',
  },
  centredPanel: { width: size.sheetWidth, padding: spacing.sm, borderRadius: radius.sheet },
  tallPanel: { flexGrow: 1, maxHeight: MAX_FILL_HEIGHT },
  closingPanel: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: spacing.xs },
  fill: { flex: 1 },
  padded: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  rows: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
