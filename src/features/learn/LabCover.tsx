import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BlockThumbnail, createStyles } from '../../ui';
import { COVERS } from './content/covers';
import type { LabSummary } from './content/Lab';

interface LabCoverProps {
  readonly lab: LabSummary;
  readonly style: StyleProp<ViewStyle>;
}

const BLOCK_SIZE = 40;

/** A Lab's picture, or a drill's block. */
export function LabCover({ lab, style }: LabCoverProps): ReactNode {
  const styles = useStyles();
  const cover = COVERS[lab.id];
  return (
    <View aria-hidden style={[styles.cover, style]}>
      {cover === undefined ? (
        <BlockThumbnail id={lab.blockId} size={BLOCK_SIZE} />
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
