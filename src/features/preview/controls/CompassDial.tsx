import { useLingui } from '@lingui/react/macro';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, size, spacing, Text } from '../../../ui';
import type { CameraController } from '../camera/CameraController';

interface CompassDialProps {
  readonly controller: CameraController;
  readonly isHighlighted?: boolean;
}

const NEEDLE_SIZE = 5;

/** Points north. */
export function CompassDial({ controller, isHighlighted }: CompassDialProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const yaw = useSyncExternalStore(controller.subscribe, () => controller.getCamera().yaw);
  return (
    <View style={[styles.face, isHighlighted && styles.highlightedFace]}>
      <View style={[styles.dial, { transform: [{ rotate: `${yaw}rad` }] }]}>
        <View style={styles.northNeedle} />
        <View style={styles.southMark} />
      </View>
      <Text variant="captionStrong" allowFontScaling={false}>
        {t({ message: 'N', context: 'North on a compass, one character' })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  face: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.overlay,
  },
  highlightedFace: { backgroundColor: colors.accentSurface, boxShadow: `0 0 0 2px ${colors.accent}` },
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
