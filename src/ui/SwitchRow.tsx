import type { ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme/useTheme';

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the touch target, because the platform's switch is under 44 points tall. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={rowProps.isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            aria-label={rowProps.title}
            value={value}
            disabled={rowProps.isDisabled}
            onValueChange={onChange}
            trackColor={{ false: colors.textMuted, true: colors.accent }}
            thumbColor={colors.onOverlay}
          />
        }
      />
    </Pressable>
  );
}
