import { memo, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Vector3 } from '../../../core/geometry/box';
import { AIR } from '../../../core/simulator';
import { stripFormatting } from '../../../core/text';
import { COLORS, radius, spacing, typography } from '../../../ui';
import type { CameraController } from '../camera/CameraController';
import { projectPosition, type Viewport } from '../camera/orbitCamera';
import { FormattedText } from '../hud/FormattedText';
import type { SceneContent } from './buildSceneContent';
import { describeEntityGroup } from './describeScene';
import { getFigureHeight } from './getFigureHeight';
import { getEntityBox, type EntityGroup } from './groupEntities';
import { placeLabels, type LabelFrame } from './placeLabels';

export interface EntityLabelsProps {
  readonly content: SceneContent;
  readonly controller: CameraController;
  readonly viewport: Viewport;
}

interface EntityLabel extends Pick<LabelFrame, 'width' | 'height'> {
  readonly entityId: number;
  readonly text: string;
  readonly position: Vector3;
}

/** In blocks above the figure. */
const LABEL_GAP = 0.35;
const ANCHOR_SIZE = { width: 160, height: 48 };
/** As a share of the font size. Labels are placed before their text is measured. */
const ESTIMATED_CHARACTER_WIDTH = 0.62;

/** Name tags above the figures. */
export function EntityLabels({ content, controller, viewport }: EntityLabelsProps): ReactNode {
  const camera = useSyncExternalStore(controller.subscribe, controller.getCamera);
  const { fontScale } = useWindowDimensions();
  const labels = useMemo(
    () => getLabelledGroups(content).map((group) => createLabel(group, fontScale)),
    [content, fontScale],
  );
  const projectedLabels = labels.map((label) => ({
    ...label,
    ...projectPosition(camera, viewport, label.position),
  }));
  return (
    <View style={styles.layer}>
      {placeLabels(projectedLabels, viewport).map(({ entityId, text, x, y }) => (
        <View key={entityId} style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}>
          <NameTag text={text} />
        </View>
      ))}
    </View>
  );
}

const NameTag = memo(function NameTag({ text }: { readonly text: string }): ReactNode {
  return (
    <View style={styles.nameTag}>
      <FormattedText variant="tab" numberOfLines={1} text={text} />
    </View>
  );
});

/** A player who is alone needs a label only when blocks hide the figure. */
function getLabelledGroups({ result, entityGroups }: SceneContent): readonly EntityGroup[] {
  const isPlayerAlone = entityGroups.every(({ entity }) => entity === result.player);
  const isPlayerHidden = result.world.getBlock(getEntityBox(result.player).max) !== AIR;
  return isPlayerAlone && !isPlayerHidden ? [] : entityGroups;
}

function createLabel(group: EntityGroup, fontScale: number): EntityLabel {
  const { id, position, type } = group.entity;
  const { fontSize, lineHeight } = typography.tab;
  const text = describeEntityGroup(group);
  const textWidth = stripFormatting(text).length * ESTIMATED_CHARACTER_WIDTH * fontSize * fontScale;
  return {
    entityId: id,
    text,
    position: { ...position, y: position.y + getFigureHeight(type) + LABEL_GAP },
    width: Math.min(ANCHOR_SIZE.width, textWidth + 2 * spacing.sm),
    height: lineHeight * fontScale + 3 * spacing.xxs,
  };
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  anchor: {
    ...ANCHOR_SIZE,
    position: 'absolute',
    left: -ANCHOR_SIZE.width / 2,
    top: -ANCHOR_SIZE.height,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  nameTag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small,
    backgroundColor: COLORS.dark.overlay,
  },
});
