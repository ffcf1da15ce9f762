import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme/createStyles';
import { radius, shadow, size, spacing } from './theme/tokens';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly isDisabled?: boolean;
}

export interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

const SEGMENT_INSET = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, hasLargeText && styles.wrappingTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.icon && <Icon icon={option.icon} color={color} size={size.iconSmall} />}
              <Text variant="label" color={color} align="center" style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.surfaceRaised },
  wrappingTrack: { flexWrap: 'wrap' },
  target: { flexGrow: 1, flexShrink: 1, minHeight: size.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - SEGMENT_INSET,
  },
  selectedSegment: {
    backgroundColor: colorScheme === 'dark' ? colors.border : colors.surface,
    boxShadow: shadow.card,
  },
  label: { flexShrink: 1 },
}));
