import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ARTWORK, createStyles, radius, spacing } from '../../../ui';

interface IconTileProps {
  /** Null shows the app's logo, and undefined an empty tile. */
  readonly source: ImageSource | null | undefined;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconTile({ source, style }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      {source && (
        <Image key={source.cacheKey} source={source} cachePolicy="none" alt="" style={styles.image} />
      )}
      {source === null && <Image source={ARTWORK.logo} alt="" contentFit="contain" style={styles.logo} />}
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
  logo: { width: '72%', height: '72%' },
  image: { width: '100%', height: '100%' },
}));
