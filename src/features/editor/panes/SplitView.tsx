import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles, Icon, radius, size, spacing } from '../../../ui';

interface SplitViewProps {
  /** The accessibility label of the divider. */
  readonly label: string;
  readonly isStacked: boolean;
  /** The share of `first`. */
  readonly ratio: number;
  readonly onRatioChange: (ratio: number) => void;
  readonly first: ReactNode;
  /** When false, `first` fills the view. It stays mounted either way. */
  readonly second: ReactNode | false;
}

const MIN_RATIO = 0.25;
const MAX_RATIO = 0.75;
const RATIO_STEP = 0.05;
/** A tap on the divider cycles through these. */
const PRESET_RATIOS = [MIN_RATIO, 0.5, MAX_RATIO];
const DIVIDER_THICKNESS = spacing.md;
const GRIP_THICKNESS = DIVIDER_THICKNESS + spacing.sm;

export function SplitView({
  label,
  isStacked,
  ratio,
  onRatioChange,
  first,
  second,
}: SplitViewProps): ReactNode {
  const styles = useStyles();
  const isSplit = second !== false;
  const draggedRatio = useSharedValue(ratio);
  const containerSize = useSharedValue({ width: 1, height: 1 });
  useEffect(() => draggedRatio.set(ratio), [draggedRatio, ratio]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const { width, height } = containerSize.get();
      const ratioChange = isStacked ? translationY / height : translationX / width;
      draggedRatio.set(clamp(ratio + ratioChange, MIN_RATIO, MAX_RATIO));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onRatioChange, draggedRatio.get());
    },
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: () => onRatioChange(PRESET_RATIOS.find((presetRatio) => presetRatio > ratio) ?? MIN_RATIO),
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);
  const firstStyle = useAnimatedStyle(() => ({ flexGrow: isSplit ? draggedRatio.get() : 1 }));
  const secondStyle = useAnimatedStyle(() => ({ flexGrow: 1 - draggedRatio.get() }));

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        containerSize.set({ width: layout.width, height: layout.height })
      }
      style={[styles.container, !isStacked && styles.row]}
    >
      <Animated.View style={[styles.pane, firstStyle]}>{first}</Animated.View>
      {isSplit && (
        <>
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="slider"
              aria-label={label}
              aria-valuemin={MIN_RATIO * 100}
              aria-valuemax={MAX_RATIO * 100}
              aria-valuenow={Math.round(ratio * 100)}
              accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
              onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                onRatioChange(
                  clamp(
                    ratio + (actionName === 'increment' ? RATIO_STEP : -RATIO_STEP),
                    MIN_RATIO,
                    MAX_RATIO,
                  ),
                )
              }
              style={[styles.handle, isStacked ? styles.horizontalHandle : styles.verticalHandle]}
            >
              <View style={[styles.grip, isStacked && styles.horizontalGrip]}>
                <Icon
                  icon={isStacked ? ChevronsUpDown : ChevronsLeftRight}
                  color="textMuted"
                  size={size.iconSmall}
                />
              </View>
            </View>
          </GestureDetector>
          <Animated.View style={[styles.pane, secondStyle]}>{second}</Animated.View>
        </>
      )}
    </View>
  );
}

/** Negative margins let the handle's touch target overlap both panes. */
const HANDLE_MARGIN = (DIVIDER_THICKNESS - size.touchTarget) / 2;

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  pane: { flexBasis: 0, flexShrink: 1, overflow: 'hidden' },
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
  },
  verticalHandle: { height: 2 * size.touchTarget, marginHorizontal: HANDLE_MARGIN },
  horizontalHandle: { width: 2 * size.touchTarget, marginVertical: HANDLE_MARGIN },
  grip: {
    alignItems: 'center',
    justifyContent: 'center',
    width: GRIP_THICKNESS,
    height: size.touchTarget,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
  },
  horizontalGrip: { width: size.touchTarget, height: GRIP_THICKNESS },
}));
