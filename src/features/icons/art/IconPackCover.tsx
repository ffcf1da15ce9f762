import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { drawCover } from '../../../core/art/icons';
import type { PixelSize } from '../../../core/geometry/pixelGeometry';
import type { ResolvedIcon } from '../iconChoice';
import { PixelArt } from './PixelArt';

/** Shows `icon` between two others of `iconPack`. */
export function IconPackCover({ iconPack, icon }: ResolvedIcon): ReactNode {
  const createDrawing = useCallback(
    (size: PixelSize) => {
      const otherIcons = iconPack.icons.filter((candidate) => candidate !== icon);
      const grids = [icon, ...otherIcons].map(({ grid }) => grid);
      return drawCover(grids, iconPack.backgroundColor, size);
    },
    [iconPack, icon],
  );
  return (
    <PixelArt createDrawing={createDrawing} backgroundColor={iconPack.backgroundColor} style={styles.cover} />
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 5 / 3 } });
