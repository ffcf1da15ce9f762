import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AIR } from '../../../core/simulator';
import { COLORS, radius, spacing } from '../../../ui';
import type { CameraController } from '../camera/CameraController';
import { projectPosition, type Viewport } from '../camera/orbitCamera';
import { FormattedText } from '../hud/FormattedText';
import { getEntityName } from '../inspector/displayNames';
import type { SceneContent } from './buildSceneContent';
import { getFigureHeight } from './getFigureHeight';
import { getEntityBox, type EntityGroup } from './groupEntities';

interface ViewProps {
  readonly controller: CameraController;
  readonly viewport: Viewport;
}

/** Each label is a native view that moves on every frame of a gesture. */
const MAX_LABEL_COUNT = 12;
/** In blocks above the figure. */
const LABEL_GAP = 0.35;
const ANCHOR_SIZE = { width: 160, height: 48 };

/** Name tags above the figures. */
export function EntityLabels({
  content,
  ...viewProps
}: ViewProps & { readonly content: SceneContent }): ReactNode {
  return (
    <View style={styles.layer}>
      {getLabelledGroups(content).map((group) => (
        <LabelAnchor key={group.entity.id} group={group} {...viewProps}>
          <View style={styles.label}>
            <FormattedText variant="tab" numberOfLines={1} text={getLabelText(group)} />
          </View>
        </LabelAnchor>
      ))}
    </View>
  );
}

/** A player who is alone needs a label only when blocks hide the figure. */
function getLabelledGroups({ result, entityGroups }: SceneContent): readonly EntityGroup[] {
  const isPlayerHidden = result.world.getBlock(getEntityBox(result.player).max) !== AIR;
  return entityGroups.length > 1 || isPlayerHidden ? entityGroups.slice(0, MAX_LABEL_COUNT) : [];
}

function getLabelText({ entity, count }: EntityGroup): string {
  return count > 1 ? `${getEntityName(entity)} ×${count}` : getEntityName(entity);
}

function LabelAnchor({
  group,
  controller,
  viewport,
  children,
}: ViewProps & { readonly group: EntityGroup; readonly children: ReactNode }): ReactNode {
  const camera = useSyncExternalStore(controller.subscribe, controller.getCamera);
  const { position, type } = group.entity;
  const labelPosition = { ...position, y: position.y + getFigureHeight(type) + LABEL_GAP };
  const { x, y } = projectPosition(camera, viewport, labelPosition);
  return (
    <View style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}>{children}</View>
  );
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
  label: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small,
    backgroundColor: COLORS.dark.overlay,
  },
});
