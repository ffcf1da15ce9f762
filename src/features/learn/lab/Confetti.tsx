import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createSeededRandom } from '../../../core/random/seededRandom';
import { spacing, useTheme, type ColorName } from '../../../ui';

interface Particle {
  readonly color: ColorName;
  /** Fractions of the window's width and height. */
  readonly left: number;
  readonly fallDistance: number;
  readonly rotationDegrees: number;
}

interface ParticleViewProps {
  readonly particle: Particle;
  readonly progress: SharedValue<number>;
}

const PARTICLE_COLORS: readonly ColorName[] = [
  'accent',
  'command',
  'selector',
  'coordinate',
  'identifier',
  'error',
];
const PARTICLES_PER_COLOR = 6;
const DURATION_MS = 2200;

/** Small blocks that fall once. Under Reduce Motion, reanimated skips to the end, where they are invisible. */
export function Confetti(): ReactNode {
  const [particles] = useState(createParticles);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  return (
    <View aria-hidden style={styles.layer}>
      {particles.map((particle, particleIndex) => (
        <ParticleView key={particleIndex} particle={particle} progress={progress} />
      ))}
    </View>
  );
}

function ParticleView({ particle, progress }: ParticleViewProps): ReactNode {
  const { color, left, fallDistance, rotationDegrees } = particle;
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [
      { translateY: progress.get() * fallDistance * height },
      { rotate: `${progress.get() * rotationDegrees}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.particle, { left: left * width, backgroundColor: colors[color] }, animatedStyle]}
    />
  );
}

function createParticles(): Particle[] {
  const getRandom = createSeededRandom(1);
  return PARTICLE_COLORS.flatMap((color) =>
    Array.from({ length: PARTICLES_PER_COLOR }, () => ({
      color,
      left: getRandom(),
      fallDistance: 0.2 + getRandom() * 0.6,
      rotationDegrees: (getRandom() - 0.5) * 1080,
    })),
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  particle: {
    position: 'absolute',
    top: -spacing.lg,
    width: spacing.md,
    height: spacing.md,
    borderRadius: spacing.xxs,
  },
});
