import { LegendList } from '@legendapp/list/react-native';
import { plural } from '@lingui/core/macro';
import { Trans, useLingui } from '@lingui/react/macro';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { compareVersions, formatVersion } from '../../../core/catalog/gameVersion';
import {
  getPackUpdateChanges,
  planPackUpdate,
  type LineChange,
  type PackUpdatePlan,
} from '../../../core/language';
import {
  ARTWORK,
  Button,
  createStyles,
  EmptyState,
  LoadingState,
  Notice,
  radius,
  Sheet,
  spacing,
  Text,
  useTaskWithProgress,
  useToast,
} from '../../../ui';
import { describeLocation } from '../../preview';
import { useProjectValue, useUndoableChanges, type OpenProject } from '../../storage';

interface UpdatePackSheetProps {
  readonly project: OpenProject;
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Shows how the pack's lines change in the current syntax, and applies that with the new engine version. */
export function UpdatePackSheet(props: UpdatePackSheetProps): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t`Update pack`} layout="fill">
      <UpdatePlan {...props} />
    </Sheet>
  );
}

function UpdatePlan({ project, onClose }: UpdatePackSheetProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const showToast = useToast();
  const applyUndoableChanges = useUndoableChanges(project);
  const source = useProjectValue(project, 'source');
  const {
    result: plan,
    isRunning,
    progress,
  } = useTaskWithProgress(useCallback(() => planPackUpdate(source), [source]));
  if (!plan || isRunning)
    return <LoadingState label={t`Checking your pack…`} progress={progress} onCancel={onClose} />;

  const lineCount = plan.lineChanges.length;
  if (lineCount === 0 && compareVersions(plan.engineVersion, source.engineVersion) === 0) {
    return <EmptyState artwork={ARTWORK.success} title={t`This pack is up to date`} />;
  }

  function applyPlan(completedPlan: PackUpdatePlan): void {
    const changes = getPackUpdateChanges(completedPlan, project.readFiles());
    onClose();
    if (changes.length === 0)
      showToast({ tone: 'error', message: t`Fix the manifest first, then update the pack.` });
    else applyUndoableChanges(changes, t`Pack updated`);
  }

  const version = formatVersion(plan.engineVersion);
  const errorCount = plan.remainingErrorCount;
  const summary = (
    <View style={styles.block}>
      <Text color="textMuted">
        {t`The pack will need game version ${version} or newer.`}{' '}
        {t`${plural(lineCount, { one: '# line will change.', other: '# lines will change.' })}`}
      </Text>
      {errorCount > 0 && (
        <Notice tone="warning">{t`${plural(errorCount, { one: '# line will still have a mistake.', other: '# lines will still have a mistake.' })}`}</Notice>
      )}
    </View>
  );
  return (
    <>
      <LegendList
        data={plan.lineChanges}
        keyExtractor={({ path, line }) => `${path}:${line}`}
        renderItem={({ item }) => <LineDifference {...item} />}
        ListHeaderComponent={summary}
        recycleItems
        style={styles.fill}
      />
      <View style={styles.block}>
        <Button variant="primary" onPress={() => applyPlan(plan)}>
          <Trans>Update pack</Trans>
        </Button>
      </View>
    </>
  );
}

function LineDifference({ path, line, before, after }: LineChange): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text variant="captionStrong">{t(describeLocation({ path, line }))}</Text>
      <View style={styles.difference}>
        <View accessible style={[styles.line, styles.removedLine]}>
          <Text variant="codeSmall">−</Text>
          <Text variant="codeSmall" style={styles.fill}>
            {before}
          </Text>
        </View>
        <View accessible style={[styles.line, styles.addedLine]}>
          <Text variant="codeSmall">+</Text>
          <Text variant="codeSmall" style={styles.fill}>
            {after}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  block: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  difference: { borderRadius: radius.small, overflow: 'hidden' },
  line: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  removedLine: { backgroundColor: colors.errorSurface },
  addedLine: { backgroundColor: colors.accentSurface },
}));
