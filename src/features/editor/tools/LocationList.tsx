import { LegendList } from '@legendapp/list/react-native';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createLineReader } from '../../../core/editing/createLineReader';
import { getLineExcerpt } from '../../../core/editing/getLineExcerpt';
import { getFileTitle } from '../../../core/editing/packEntry';
import { createStyles, fontFamily, size, spacing, Text, Touchable, useHasLargeText } from '../../../ui';
import { useWorkspace, type CodeLocation } from '../workspace/useWorkspace';

interface LocationListProps<Location> {
  /** Grouped by path. */
  readonly locations: readonly Location[];
  /** Shown above the line's text. */
  readonly renderCaption?: (location: Location) => ReactNode;
}

/** Lines of the pack under their files' names. A tap closes the sheet and selects the range in the editor. */
export function LocationList<Location extends Required<CodeLocation>>({
  locations,
  renderCaption,
}: LocationListProps<Location>): ReactNode {
  const styles = useStyles();
  const excerptLineCount = useHasLargeText() ? 3 : 1;
  const { project, showLocation, toolDialog } = useWorkspace();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- New locations refer to newer text.
  const readLine = useMemo(() => createLineReader(project), [project, locations]);

  function renderLocation({ item: location, index }: { item: Location; index: number }): ReactNode {
    const { path, line } = location;
    const { before, match, after } = getLineExcerpt(readLine(path, line), location);
    return (
      <>
        {locations[index - 1]?.path !== path && (
          <Text
            role="heading"
            variant="captionStrong"
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.fileTitle}
          >
            {getFileTitle(path)}
          </Text>
        )}
        <Touchable
          onPress={() => {
            toolDialog.closeDialog();
            showLocation(location);
          }}
          style={styles.row}
        >
          <Text variant="codeSmall" color="textMuted" align="right" style={styles.lineNumber}>
            {line}
          </Text>
          <View style={styles.details}>
            {renderCaption?.(location)}
            <Text variant="codeSmall" color="textMuted" numberOfLines={excerptLineCount}>
              {before}
              <Text variant="codeSmall" style={styles.match}>
                {match}
              </Text>
              {after}
            </Text>
          </View>
        </Touchable>
      </>
    );
  }

  return (
    <LegendList
      data={locations}
      extraData={renderLocation}
      renderItem={renderLocation}
      keyExtractor={(_, index) => String(index)}
      keyboardShouldPersistTaps="handled"
      recycleItems
      style={styles.list}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flex: 1 },
  fileTitle: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
  },
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lineNumber: { minWidth: spacing.xl },
  details: { flex: 1, gap: spacing.xxs },
  match: { fontFamily: fontFamily.monoSemibold, backgroundColor: colors.warningSurface },
}));
