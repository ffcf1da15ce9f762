import type { ImageSource } from 'expo-image';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { formatColor, getBackdrop } from '../../../core/art';
import { createSeededRandom } from '../../../core/random/seededRandom';
import { radius, shadow } from '../../../ui';
import { IconTile } from './IconTile';

const CANVAS_SIZE = { width: 150, height: 100 };
export const COVER_ASPECT_RATIO = CANVAS_SIZE.width / CANVAS_SIZE.height;

interface IconCoverProps {
  readonly iconSource: ImageSource | null | undefined;
  readonly backdropId: number;
}

/** The cover of a project that has not been previewed yet: its icon on a backdrop. Fills its parent. */
export function IconCover({ iconSource, backdropId }: IconCoverProps): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
      <VectorBackdrop backdropId={backdropId} />
      <IconTile source={iconSource} style={styles.icon} />
    </View>
  );
}

const VectorBackdrop = memo(function VectorBackdrop({
  backdropId,
}: {
  readonly backdropId: number;
}): ReactNode {
  const gradientId = useId();
  const { skyColors, layers } = getBackdrop(backdropId);
  const canvas = { ...CANVAS_SIZE, getRandom: createSeededRandom(backdropId) };
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${canvas.width} ${canvas.height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {skyColors.map((color, index) => (
            <Stop key={index} offset={index / (skyColors.length - 1)} stopColor={formatColor(color)} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...CANVAS_SIZE} fill={`url(#${gradientId})`} />
      {layers.map(({ motif, color, strength }, index) => {
        const outlines = motif(canvas).map(([x, y, width, height]) => `M${x} ${y}h${width}v${height}H${x}z`);
        return <Path key={index} d={outlines.join('')} fill={formatColor(color)} fillOpacity={strength} />;
      })}
    </Svg>
  );
});

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
  icon: { height: '48%', borderRadius: radius.card, boxShadow: shadow.floating },
});
