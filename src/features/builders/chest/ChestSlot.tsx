import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChestStack } from '../../../core/builders/chest/chestParameters';
import { formatItemName } from '../../../core/builders/chest/itemChoices';
import {
  CHEST_COLORS,
  createStyles,
  Icon,
  ItemThumbnail,
  opacity,
  radius,
  spacing,
  Text,
  Touchable,
} from '../../../ui';

interface ChestSlotProps {
  /** From 1. */
  readonly slotNumber: number;
  readonly stack: ChestStack | null;
  readonly itemSize: number;
  readonly isSelected: boolean;
  readonly isDragged: boolean;
  readonly onPress: () => void;
}

/** A phone's grid, the picker and the stack's card use one size, so each thumbnail is rendered once. */
export const ITEM_SIZE = 32;

const MAX_COUNT_FONT_SCALE = 1.4;

export function ChestSlot({
  slotNumber,
  stack,
  itemSize,
  isSelected,
  isDragged,
  onPress,
}: ChestSlotProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const contents = stack && `${formatItemName(stack)} × ${stack.count}`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={contents ? t`Slot ${slotNumber}: ${contents}` : t`Slot ${slotNumber}: empty`}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.slot, isSelected && styles.selectedSlot, isDragged && styles.draggedSlot]}>
        {stack && <ItemThumbnail {...stack} size={itemSize} />}
        {!stack && isSelected && <Icon icon={Plus} color="accent" />}
      </View>
      {stack && stack.count > 1 && (
        <View style={styles.count}>
          <Text variant="tab" color="onOverlay" maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}>
            {stack.count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flex: 1, padding: spacing.xxs },
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: CHEST_COLORS.edge,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  selectedSlot: {
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  draggedSlot: { opacity: opacity.disabled },
  count: {
    position: 'absolute',
    right: spacing.xxs,
    bottom: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.overlay,
  },
}));
