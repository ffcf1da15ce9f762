import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ManifestChanges } from '../../core/pack/editManifest';
import type { Manifest } from '../../core/pack/manifest';
import { isUuid } from '../../core/pack/uuid';
import { ConfirmDialog, Field, IconButton, Section, spacing, Text, useDialog } from '../../ui';
import { useProjectRepository, useProjectValue, type OpenProject } from '../storage';
import { applyManifestChanges } from './applyManifestChanges';

interface UuidSectionProps {
  readonly project: OpenProject;
  readonly manifest: Manifest;
}

interface UuidRow {
  readonly label: string;
  readonly uuid: string;
  readonly consequence: string;
  readonly getChanges: (uuid: string) => ManifestChanges;
}

export function UuidSection({ project, manifest }: UuidSectionProps): ReactNode {
  const { t } = useLingui();
  const { createUuid } = useProjectRepository();
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const { value: selectedIndex, isOpen, openDialog, closeDialog } = useDialog<number>();

  const rows: UuidRow[] = [
    {
      label: t`Pack UUID`,
      uuid: manifest.headerUuid,
      consequence: t`The game will see this as a different pack. Worlds that use it now keep the old one and won’t get your updates.`,
      getChanges: (headerUuid) => ({ headerUuid }),
    },
    ...manifest.modules.map(({ type: moduleType, uuid }, moduleIndex): UuidRow => ({
      label: t`Module UUID (${moduleType})`,
      uuid,
      consequence: t`The game will still see the same pack. You only need this when another pack uses the same UUID.`,
      getChanges: (newUuid) => ({
        modules: manifest.modules.map((_, index) => (index === moduleIndex ? { uuid: newUuid } : {})),
      }),
    })),
  ];
  const selectedRow = selectedIndex === undefined ? undefined : rows[selectedIndex];

  function isUsable({ uuid }: UuidRow): boolean {
    return isUuid(uuid) && rows.filter((row) => row.uuid.toLowerCase() === uuid.toLowerCase()).length === 1;
  }

  function regenerateUuid(): void {
    if (selectedRow) applyManifestChanges(project, selectedRow.getChanges(createUuid()));
    closeDialog();
  }

  return (
    <Section
      title={t`Identity`}
      footnote={t`The game tells packs apart by these codes, not by their names.`}
      isPadded
    >
      {rows.map((row, rowIndex) => {
        const { label } = row;
        return (
          <View key={rowIndex} style={styles.row}>
            <Field
              label={label}
              error={isUsable(row) ? undefined : t`The game won’t accept this UUID. Make a new one.`}
              style={styles.field}
            >
              <Text selectable variant="codeSmall" color="textMuted">
                {row.uuid}
              </Text>
            </Field>
            <IconButton
              icon={RefreshCw}
              label={t`Regenerate ${label}`}
              variant="secondary"
              isDisabled={isReadOnly}
              onPress={() => openDialog(rowIndex)}
            />
          </View>
        );
      })}
      <ConfirmDialog
        isOpen={isOpen}
        title={t`Make a new UUID?`}
        message={selectedRow?.consequence}
        confirmLabel={t`Regenerate`}
        isDestructive
        onConfirm={regenerateUuid}
        onClose={closeDialog}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
