import { useLingui } from '@lingui/react/macro';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, size, spacing, Text, Touchable } from '../../../ui';
import type { SceneCamera } from '../camera/useSceneCamera';

const EIGHTH_TURN = Math.PI / 4;
const NEEDLE_SIZE = 5;

/** Points north. A tap turns the view by an eighth. */
export function Compass({
  scene: { controller, animateCamera },
}: {
  readonly scene: SceneCamera;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const yaw = useSyncExternalStore(controller.subscribe, () => controller.getCamera().yaw);

  function turnView(): void {
    controller.markUserMoved();
    animateCamera({ ...controller.getCamera(), yaw: (Math.round(yaw / EIGHTH_TURN) - 1) * EIGHTH_TURN });
  }

  return (
    <Touchable aria-label={t`Turn the view`} onPress={turnView} style={styles.button}>
      <View style={[styles.dial, { transform: [{ rotate: `${yaw}rad` }] }]}>
        <View style={styles.northNeedle} />
        <View style={styles.southMark} />
      </View>
      <Text variant="captionStrong" allowFontScaling={false}>
        {t({ message: 'N', context: 'North on a compass, one character' })}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.overlay,
  },
  dial: { position: 'absolute', inset: spacing.xs, alignItems: 'center', justifyContent: 'space-between' },
  northNeedle: {
    borderLeftWidth: NEEDLE_SIZE,
    borderRightWidth: NEEDLE_SIZE,
    borderBottomWidth: spacing.sm,
    borderColor: 'transparent',
    borderBottomColor: colors.error,
  },
  southMark: {
    width: spacing.xxs,
    height: NEEDLE_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.textMuted,
  },
}));
