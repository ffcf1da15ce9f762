import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../../store';
import { Divider, IconButton, ListRow, radius, Section, size, spacing, useToast } from '../../../ui';
import { useProjectValue, type OpenProject } from '../../storage';
import { getBuilderEntry } from '../builderEntries';
import type { BuilderRun } from '../runs/BuilderRun';
import { findRunFunction } from '../runs/findRunFunction';
import { useBuilderRuns } from '../runs/useBuilderRuns';

interface RunListProps {
  readonly project: OpenProject;
  readonly onOpenRun: (run: BuilderRun) => void;
}

export function RunList({ project, onOpenRun }: RunListProps): ReactNode {
  const { t } = useLingui();
  const runs = useBuilderRuns(project.id);
  const source = useProjectValue(project, 'source');
  if (runs.length === 0) return null;
  return (
    <Section title={t`In this pack`} footnote={t`Tap a build to change it.`}>
      {runs.map((run, index) => (
        <Fragment key={run.id}>
          {index > 0 && <Divider />}
          <RunRow run={run} functionName={findRunFunction(source, run)} onPress={() => onOpenRun(run)} />
        </Fragment>
      ))}
    </Section>
  );
}

interface RunRowProps {
  readonly run: BuilderRun;
  readonly functionName: string;
  readonly onPress: () => void;
}

function RunRow({ run, functionName, onPress }: RunRowProps): ReactNode {
  const { t } = useLingui();
  const store = useAppStore();
  const showToast = useToast();
  const { title, cover } = getBuilderEntry(run.kind);

  function removeRun(): void {
    const row = store.getRow('builderRuns', run.id);
    store.delRow('builderRuns', run.id);
    showToast({
      message: t`Removed from the list. Its commands stay in the pack.`,
      action: { label: t`Undo`, onPress: () => store.setRow('builderRuns', run.id, row) },
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          title={t(title)}
          subtitle={functionName}
          leading={<Image source={cover} alt="" contentFit="cover" style={styles.cover} />}
          onPress={onPress}
        />
      </View>
      <IconButton icon={X} label={t`Remove ${functionName}`} onPress={removeRun} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  link: { flex: 1 },
  cover: { width: size.touchTarget, height: size.touchTarget, borderRadius: radius.small },
});
