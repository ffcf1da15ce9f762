import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BlockThumbnail, createStyles } from '../../ui';
import { COVERS } from './content/covers';
import type { Lab } from './content/Lab';

interface LabCoverProps {
  readonly lab: Lab;
  /** The size of the block that a drill shows in place of a picture. */
  readonly blockSize?: number;
  readonly style: StyleProp<ViewStyle>;
}

const DEFAULT_BLOCK_SIZE = 96;

export function LabCover({ lab, blockSize = DEFAULT_BLOCK_SIZE, style }: LabCoverProps): ReactNode {
  const styles = useStyles();
  const cover = COVERS[lab.id];
  return (
    <View aria-hidden style={[styles.cover, style]}>
      {cover === undefined ? (
        <BlockThumbnail id={lab.blockId} size={blockSize} />
      ) : (
        <Image source={cover} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentSurface,
  },
}));
