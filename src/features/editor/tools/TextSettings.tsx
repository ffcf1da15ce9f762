import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePreference } from '../../../store';
import { createStyles, radius, Slider, spacing, SwitchRow, Text, typography } from '../../../ui';

const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 28;
const SAMPLE_COMMAND = 'fill ~ ~ ~ ~4 ~ ~4 stone';

export function TextSettings(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [fontSize, setFontSize] = usePreference('editorFontSize');
  const [softWrap, setSoftWrap] = usePreference('softWrap');
  return (
    <>
      <View style={styles.sizeControl}>
        <View style={styles.sample}>
          <Text
            variant="code"
            numberOfLines={1}
            style={{ fontSize, lineHeight: typography.display.lineHeight }}
          >
            {SAMPLE_COMMAND}
          </Text>
        </View>
        <View style={styles.sliderRow}>
          <Slider
            label={t`Text size`}
            value={fontSize}
            minimum={MIN_FONT_SIZE}
            maximum={MAX_FONT_SIZE}
            onChange={setFontSize}
          />
          <Text variant="code">{fontSize}</Text>
        </View>
      </View>
      <SwitchRow title={t`Wrap long lines`} value={softWrap} onChange={setSoftWrap} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sizeControl: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, gap: spacing.xs },
  sample: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
