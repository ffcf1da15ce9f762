import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceCard, Notice, spacing, Text } from '../../ui';
import type { Project } from '../storage';
import type { DuplicateResolution } from './useSavePack';

export interface DuplicateOptionsProps {
  /** The project that has the same UUID as the incoming pack. */
  readonly project: Project;
  readonly resolution: DuplicateResolution;
  readonly onChange: (resolution: DuplicateResolution) => void;
}

const RESOLUTION_OPTIONS = [
  { value: 'keepBoth', title: msg`Keep both`, description: msg`The game sees them as the same pack.` },
  {
    value: 'newUuids',
    title: msg`Import as a new pack`,
    description: msg`It gets new UUIDs, so the game can have both.`,
  },
  { value: 'replace', title: msg`Replace`, description: msg`The one you have moves to Recently deleted.` },
] as const;

export function DuplicateOptions({ project, resolution, onChange }: DuplicateOptionsProps): ReactNode {
  const { t } = useLingui();
  const { name, isLabPack } = project;
  const options = RESOLUTION_OPTIONS.filter(({ value }) => value !== 'replace' || !isLabPack);

  return (
    <View role="radiogroup" style={styles.options}>
      <Notice tone="warning">{t`You already have this pack, as “${name}”.`}</Notice>
      {options.map(({ value, title, description }) => (
        <ChoiceCard key={value} isSelected={value === resolution} onPress={() => onChange(value)}>
          <Text variant="label">{t(title)}</Text>
          <Text variant="caption" color="textMuted">
            {t(description)}
          </Text>
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
