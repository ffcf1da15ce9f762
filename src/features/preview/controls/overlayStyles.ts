import { StyleSheet } from 'react-native';
import { size, spacing } from '../../../ui';

/** The layout of controls over a scene. The containers let touches through to the 3D view. */
export const overlayStyles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, padding: spacing.md, gap: spacing.sm, pointerEvents: 'box-none' },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  chip: {
    minHeight: size.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  controlRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  slider: { flex: 1 },
  counter: { fontVariant: ['tabular-nums'], paddingHorizontal: spacing.sm },
  shrinking: { flexShrink: 1 },
});
