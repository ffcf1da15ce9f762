import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRootNavigation } from '../../../navigation/routes';
import {
  ActionSheet,
  createStyles,
  Icon,
  radius,
  spacing,
  type DialogState,
  type SheetAction,
} from '../../../ui';
import { useProjectGate } from '../../purchases';
import { useProjects, type Project } from '../../storage';
import type { IconChoice } from '../iconChoice';
import { useChangeProjectIcon } from '../useChangeProjectIcon';

export type ProjectIconRenderer = (project: Project) => ReactNode;

interface ProjectChooserSheetProps {
  /** Its value is the icon to use. */
  readonly sheet: DialogState<IconChoice>;
  readonly renderProjectIcon: ProjectIconRenderer;
}

/** Gives an icon to one of the user's projects, or starts a new project with it. */
export function ProjectChooserSheet({ sheet, renderProjectIcon }: ProjectChooserSheetProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const projects = useProjects();
  const { requestProjectSlot } = useProjectGate();
  const changeProjectIcon = useChangeProjectIcon();
  const choice = sheet.value;
  if (!choice) return null;

  async function openWizard(): Promise<void> {
    if (await requestProjectSlot()) navigation.navigate('Wizard', { icon: choice });
  }

  const plusTile = (
    <View style={styles.plusTile}>
      <Icon icon={Plus} color="accent" />
    </View>
  );
  const actions: SheetAction[] = [
    { title: t`New pack`, leading: plusTile, onPress: openWizard },
    ...projects.map((project) => ({
      title: project.name,
      leading: renderProjectIcon(project),
      onPress: () => changeProjectIcon(project.id, choice),
    })),
  ];
  return (
    <ActionSheet
      isOpen={sheet.isOpen}
      title={t`Which pack gets this icon?`}
      actions={actions}
      onClose={sheet.closeDialog}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  plusTile: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.accentSurface,
  },
}));
