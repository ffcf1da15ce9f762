import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, ItemThumbnail, radius, spacing } from '../../../ui';
import { COVER_ASPECT_RATIO, getCover } from '../content/covers';
import type { LabSummary } from '../content/Lab';

interface LabCoverProps {
  readonly lab: LabSummary;
  /** Fills the top of a tile, instead of the start of a row. */
  readonly isTile: boolean;
}

/** Multiples of an icon's 16 texels. */
const ITEM_SIZES = { row: 48, tile: 64 };

/** A Lab's picture, or a drill's item. */
export function LabCover({ lab, isTile }: LabCoverProps): ReactNode {
  const styles = useStyles();
  if (lab.kind === 'lab') {
    return <Image source={getCover(lab)} alt="" style={isTile ? styles.tileImage : styles.rowImage} />;
  }
  return (
    <View style={[styles.item, isTile ? styles.tileItem : styles.rowItem]}>
      <ItemThumbnail id={lab.itemId} size={isTile ? ITEM_SIZES.tile : ITEM_SIZES.row} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tileImage: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
  rowImage: { width: 96, height: 76, borderRadius: radius.small },
  item: { alignItems: 'center', backgroundColor: colors.accentSurface },
  tileItem: { padding: spacing.lg },
  rowItem: { padding: spacing.sm, borderRadius: radius.small },
}));
