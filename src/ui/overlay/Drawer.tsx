import { use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';
import { radius, shadow, size } from '../theme/tokens';
import { Overlay } from './Overlay';
import { useOverlayTransition } from './useOverlayTransition';
import { WindowInsetsContext } from './WindowInsetsContext';

export interface DrawerProps {
  readonly isOpen: boolean;
  /** The accessibility label. */
  readonly label: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

const MAX_DRAWER_WIDTH = 340;

/** A panel that slides in from the left edge. */
export function Drawer({ isOpen, label, onClose, children }: DrawerProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left } = use(WindowInsetsContext);
  const width = Math.min(MAX_DRAWER_WIDTH + left, useWindowDimensions().width - size.touchTarget);
  const transition = useOverlayTransition(isOpen);
  const { progress } = transition;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }));
  return (
    <Overlay label={label} transition={transition} onClose={onClose} layoutStyle={styles.layout}>
      <Animated.View
        style={[
          styles.panel,
          { width, paddingTop: top, paddingBottom: bottom, paddingLeft: left },
          animatedStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flexDirection: 'row' },
  panel: {
    backgroundColor: colors.surface,
    borderTopRightRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    boxShadow: shadow.floating,
  },
}));
