import { useMemo, useState, type ReactNode } from 'react';
import {
  PixelRatio,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatColor, type Color } from '../../../core/art';
import type { Drawing, Rectangle } from '../../../core/art/icons';
import type { PixelSize } from '../../../core/geometry/pixelGeometry';

interface PixelArtProps {
  /** Runs again when its identity or the view's size changes. */
  readonly createDrawing: (size: PixelSize) => Drawing;
  /** Shown until the view has been measured. */
  readonly backgroundColor: Color;
  readonly style?: StyleProp<ViewStyle>;
}

/** Fills its view with a decorative drawing, made for the screen's own pixels. A scaled bitmap would blur. */
export function PixelArt({ createDrawing, backgroundColor, style }: PixelArtProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const svg = useMemo(
    () => width > 0 && renderSvg(createDrawing({ width, height })),
    [createDrawing, width, height],
  );

  function measureView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWidth(PixelRatio.getPixelSizeForLayoutSize(layout.width));
    setHeight(PixelRatio.getPixelSizeForLayoutSize(layout.height));
  }

  return (
    <View
      aria-hidden
      onLayout={measureView}
      style={[styles.frame, { backgroundColor: formatColor(backgroundColor) }, style]}
    >
      {svg}
    </View>
  );
}

function renderSvg({ width, height, layers }: Drawing): ReactNode {
  const pixelRatio = PixelRatio.get();
  // Svg truncates its size to whole points. The view box follows, so that one unit stays one pixel.
  const svgWidth = Math.ceil(width / pixelRatio);
  const svgHeight = Math.ceil(height / pixelRatio);
  const viewBox = `0 0 ${svgWidth * pixelRatio} ${svgHeight * pixelRatio}`;
  return (
    <Svg width={svgWidth} height={svgHeight} viewBox={viewBox} style={styles.svg}>
      {layers.map(({ color, rectangles }, layerIndex) => (
        <Path key={layerIndex} d={rectangles.map(formatRectangle).join('')} fill={formatColor(color)} />
      ))}
    </Svg>
  );
}

function formatRectangle({ x, y, width, height }: Rectangle): string {
  return `M${x} ${y}h${width}v${height}H${x}z`;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  svg: { position: 'absolute' },
});
