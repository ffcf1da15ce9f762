import { useCallback, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { drawIcon } from '../../../core/art/icons';
import type { PixelSize } from '../../../core/geometry/pixelGeometry';
import { getBackgroundColor, getIcon, type IconChoice } from '../iconChoice';
import { PixelArt } from './PixelArt';

interface IconImageProps {
  readonly choice: IconChoice;
  /** Must give the view a size. One wider than a square shows more background. */
  readonly style: StyleProp<ViewStyle>;
}

export function IconImage({ choice, style }: IconImageProps): ReactNode {
  const resolvedIcon = getIcon(choice);
  const { grid } = resolvedIcon.icon;
  const backgroundColor = getBackgroundColor(resolvedIcon);
  const createDrawing = useCallback(
    (size: PixelSize) => drawIcon(grid, backgroundColor, size),
    [grid, backgroundColor],
  );
  return <PixelArt createDrawing={createDrawing} backgroundColor={backgroundColor} style={style} />;
}
