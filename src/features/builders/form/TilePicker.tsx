import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, playHaptic, radius, spacing, Text, Touchable, useIsWide } from '../../../ui';

export interface TileOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly picture: ReactNode;
}

interface TilePickerProps<Value> {
  /** The accessibility label of the group. */
  readonly label: string;
  readonly options: readonly TileOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

const MAX_COLUMN_COUNTS = { narrowForm: 4, wideForm: 7 };

/** A grid of pictures, of which one is chosen. */
export function TilePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TilePickerProps<Value>): ReactNode {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const isFormWide = useIsWide() && height > width;
  const maxColumnCount = isFormWide ? MAX_COLUMN_COUNTS.wideForm : MAX_COLUMN_COUNTS.narrowForm;
  const columnCount = Math.min(options.length, Math.round(maxColumnCount / Math.max(1, fontScale)));

  function selectValue(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.tile, isSelected && styles.selectedTile, { width: `${100 / columnCount}%` }]}
          >
            <View aria-hidden>{option.picture}</View>
            <Text
              variant="caption"
              color={isSelected ? 'accent' : 'text'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: spacing.xxs,
    borderColor: 'transparent',
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  label: { maxWidth: '100%' },
}));
