import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { clampValue } from '../core/math/clampValue';
import { createStyles } from './theme/createStyles';
import { radius, shadow, size } from './theme/tokens';

export interface SliderProps {
  /** The accessibility label. */
  readonly label: string;
  readonly value: number;
  readonly minimum: number;
  readonly maximum: number;
  /** Receives integers. */
  readonly onChange: (value: number) => void;
}

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 6;

export function Slider({ label, value, minimum, maximum, onChange }: SliderProps): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const thumbOffset = maximum > minimum ? (trackWidth * (value - minimum)) / (maximum - minimum) : 0;

  function changeValue(unclampedValue: number): void {
    const nextValue = clampValue(Math.round(unclampedValue), minimum, maximum);
    if (nextValue !== value) onChange(nextValue);
  }

  function moveThumb({ nativeEvent }: GestureResponderEvent): void {
    changeValue(minimum + ((nativeEvent.locationX - THUMB_SIZE / 2) / trackWidth) * (maximum - minimum));
  }

  /** Returning true keeps a ScrollView on Android from taking over the drag. */
  function startDrag(event: GestureResponderEvent): boolean {
    moveThumb(event);
    return true;
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={minimum}
      aria-valuemax={maximum}
      aria-valuenow={value}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
      onStartShouldSetResponder={() => trackWidth > 0}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={moveThumb}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: thumbOffset }]} />
      </View>
      <View style={[styles.thumb, { left: thumbOffset }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flexGrow: 1, height: size.touchTarget, maxHeight: size.touchTarget, justifyContent: 'center' },
  track: {
    pointerEvents: 'none',
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
  fill: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  thumb: {
    pointerEvents: 'none',
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    boxShadow: shadow.card,
  },
}));
