import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Chip } from './Chip';
import { spacing } from './theme/tokens';

export interface FilterChipsProps<Option extends string> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly Option[];
  readonly titles: Readonly<Record<Option, MessageDescriptor>>;
  /** Undefined selects the leading "All" chip. */
  readonly value: Option | undefined;
  readonly onChange: (value: Option | undefined) => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** A scrolling row of chips that filters a list by one option. */
export function FilterChips<Option extends string>({
  label,
  options,
  titles,
  value,
  onChange,
  style,
}: FilterChipsProps<Option>): ReactNode {
  const { t } = useLingui();
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip label={t`All`} isSelected={value === undefined} onPress={() => onChange(undefined)} />
        {options.map((option) => (
          <Chip
            key={option}
            label={t(titles[option])}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
