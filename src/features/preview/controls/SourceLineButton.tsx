import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getFunctionName } from '../../../core/pack/packPaths';
import type { PackSource } from '../../../core/pack/packSource';
import type { SourceLocation } from '../../../core/simulator';
import { createStyles, Icon, radius, size, spacing, Text, Touchable } from '../../../ui';
import { describeLocation } from '../warnings/describeLocation';

export interface SourceLineButtonProps {
  readonly source: PackSource;
  readonly location: SourceLocation;
  readonly onPress: (location: SourceLocation) => void;
}

/** A command with its file and line number. A tap opens it in the editor. */
export function SourceLineButton({
  source,
  location: { path, line },
  onPress,
}: SourceLineButtonProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const file = source.functions.get(getFunctionName(path) ?? path);
  const lines = useMemo(() => file?.text.split('\n'), [file]);
  return (
    <Touchable onPress={() => onPress({ path, line })} style={styles.button}>
      <View style={styles.texts}>
        <Text variant="captionStrong" color="accent" numberOfLines={1} ellipsizeMode="head">
          {t(describeLocation({ path, line }))}
        </Text>
        <Text variant="codeSmall" numberOfLines={1}>
          {lines?.[line - 1]?.trim()}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="accent" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
}));
