import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/routes';
import {
  Button,
  IconButton,
  ScreenHeader,
  spacing,
  useHasLargeText,
  useIsWide,
  type ButtonProps,
} from '../../../ui';
import { SaveStatusText, useProject } from '../../storage';
import { PackIcon } from './PackIcon';
import { useWorkspace } from './useWorkspace';
import { useWorkspaceActions, type WorkspaceAction } from './useWorkspaceActions';
import { useWorkspaceLayout } from './useWorkspaceLayout';

export function WorkspaceHeader(): ReactNode {
  const navigation = useRootNavigation();
  const { project } = useWorkspace();
  const actions = useWorkspaceActions();
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const hasButtonLabels = isWide && !hasLargeText;
  const { hasSidebar } = useWorkspaceLayout();
  const hasPinButton = actions.preview.isChecked && (hasSidebar || actions.pinPreview.isChecked);
  const projectName = useProject(project.id)?.name ?? '';
  return (
    <ScreenHeader
      title={projectName}
      subtitle={<SaveStatusText project={project} />}
      leading={isWide && <PackIcon project={project} />}
      onBack={navigation.goBack}
    >
      <View style={styles.iconButtons}>
        {!hasSidebar && <IconButton {...actions.files} />}
        {hasSidebar && <IconButton {...actions.openFind} />}
        {isWide && <IconButton {...actions.split} />}
        {isWide && !hasSidebar && <IconButton {...actions.builders} />}
        {hasSidebar && <IconButton {...actions.theme} />}
        {hasPinButton && <IconButton {...actions.pinPreview} />}
        {!hasButtonLabels && <IconButton {...actions.preview} variant="link" />}
        {isWide && !hasButtonLabels && <IconButton {...actions.export} />}
        <IconButton {...actions.menu} />
      </View>
      {hasButtonLabels && (
        <View style={styles.buttons}>
          {hasSidebar && <ActionButton action={actions.builders} variant="secondary" />}
          <ActionButton
            action={actions.preview}
            variant={actions.preview.isChecked === false ? 'secondary' : 'tonal'}
          />
          <ActionButton action={actions.export} variant="primary" />
        </View>
      )}
    </ScreenHeader>
  );
}

function ActionButton({
  action,
  variant,
}: { readonly action: WorkspaceAction } & Pick<ButtonProps, 'variant'>): ReactNode {
  return (
    <Button variant={variant} icon={action.icon} isDisabled={action.isDisabled} onPress={action.onPress}>
      {action.label}
    </Button>
  );
}

const styles = StyleSheet.create({
  iconButtons: { flexDirection: 'row' },
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.xs },
});
