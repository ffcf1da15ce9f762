import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from './theme/colors';
import { size as sizeTokens } from './theme/tokens';
import { useTheme } from './theme/useTheme';

export interface IconProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: number;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'text', size = sizeTokens.icon }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
