import { Image, type ImageSource } from 'expo-image';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, Icon, radius, spacing } from '../../../ui';

interface IconTileProps {
  /** Null shows a generic icon, and undefined an empty tile. */
  readonly source: ImageSource | null | undefined;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconTile({ source, style }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      {source && (
        <Image key={source.cacheKey} source={source} cachePolicy="memory" alt="" style={styles.image} />
      )}
      {source === null && <Icon icon={Package} color="textMuted" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    height: spacing.xxl,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.surfaceRaised,
  },
  image: { width: '100%', height: '100%' },
}));
