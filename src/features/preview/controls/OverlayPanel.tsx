import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radius } from '../../../ui';

/** The dark surface of anything that floats over the scene. */
export function OverlayPanel({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    borderRadius: radius.control,
    backgroundColor: colors.overlay,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
}));
