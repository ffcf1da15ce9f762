import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatItemName, type ItemChoice } from '../../../core/builders/chest/itemChoices';
import { formatVersion } from '../../../core/catalog';
import { createStyles, ItemThumbnail, radius, spacing, Text, Touchable } from '../../../ui';
import { ITEM_SIZE } from './ChestSlot';

interface ItemTileProps {
  readonly item: ItemChoice;
  readonly onPress: () => void;
}

export function ItemTile({ item, onPress }: ItemTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      <View style={styles.thumbnail}>
        <ItemThumbnail {...item} size={ITEM_SIZE} />
      </View>
      <Text variant="caption" align="center" style={styles.name}>
        {formatItemName(item)}
      </Text>
      {item.minEngineVersion && (
        <Text variant="tab" color="textMuted">
          {`${formatVersion(item.minEngineVersion)}+`}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  thumbnail: {
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  name: { maxWidth: '100%' },
}));
