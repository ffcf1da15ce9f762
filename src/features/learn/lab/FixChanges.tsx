import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StepFix } from '../../../core/labs';
import { createStyles, Icon, radius, size, spacing, Text } from '../../../ui';
import { HighlightedCode } from '../../editor';

/** The step's lines before and after "Fix for me". */
export function FixChanges({ fix }: { readonly fix: StepFix }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.changes}>
      {fix.removedLines.map((code, lineIndex) => (
        <View key={lineIndex} accessible role="group" aria-label={t`Removed: ${code}`} style={styles.line}>
          <Icon icon={Minus} color="textMuted" size={size.iconSmall} />
          <Text variant="codeSmall" color="textMuted" style={[styles.code, styles.removedCode]}>
            {code}
          </Text>
        </View>
      ))}
      {fix.addedLines.map((code, lineIndex) => (
        <View key={lineIndex} accessible role="group" aria-label={t`Added: ${code}`} style={styles.line}>
          <Icon icon={Plus} color="accent" size={size.iconSmall} />
          <View style={styles.code}>
            <HighlightedCode text={code} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  changes: {
    padding: spacing.sm,
    gap: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  code: { flex: 1 },
  removedCode: { textDecorationLine: 'line-through' },
}));
