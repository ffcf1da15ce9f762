import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clampValue } from '../core/math/clampValue';
import type { ColorName } from './theme/colors';
import { size as sizeTokens } from './theme/tokens';
import { useTheme } from './theme/useTheme';

export interface IconProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: number;
}

/** Icons grow with the user's text size, but must still fit their buttons and marks. */
const MAX_ICON_SCALE = 1.3;

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'text', size = sizeTokens.icon }: IconProps): ReactNode {
  const { colors } = useTheme();
  const scale = clampValue(useWindowDimensions().fontScale, 1, MAX_ICON_SCALE);
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size * scale} />
    </View>
  );
}
