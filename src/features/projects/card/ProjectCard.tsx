import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/routes';
import { Card, Icon, IconButton, size, spacing, Text, Touchable, typography } from '../../../ui';
import { useIsProjectLocked, useStorageStatus, type Project } from '../../storage';
import { STORAGE_LOCATIONS } from '../storageLocations';
import { useCurrentTime } from '../useCurrentTime';
import { formatModifiedTime } from './formatModifiedTime';
import { COVER_ASPECT_RATIO } from './IconCover';
import { ProjectCover } from './ProjectCover';
import { ProjectIcon } from './ProjectIcon';

interface ProjectCardProps {
  readonly project: Project;
  /** Whether the icon fits beside the name, and the location and date on one line. */
  readonly isWide: boolean;
  readonly onOpenMenu: (project: Project) => void;
}

export function ProjectCard({ project, isWide, onOpenMenu }: ProjectCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const navigation = useRootNavigation();
  const isOffline = useStorageStatus().isCloudOffline && project.storage === 'cloud';
  const location = STORAGE_LOCATIONS[isOffline ? 'offline' : project.storage];
  const locationColor = isOffline ? 'warning' : 'textMuted';
  const modifiedTime = formatModifiedTime(i18n, project.modifiedAt, useCurrentTime());
  const lockLabels = useIsProjectLocked(project.id) ? [t`Read only`] : [];
  const { name } = project;

  return (
    <Card style={styles.fill}>
      <Touchable
        aria-label={[name, t(location.label), modifiedTime, ...lockLabels].join(', ')}
        onPress={() => navigation.navigate('Editor', { projectId: project.id })}
        onLongPress={() => onOpenMenu(project)}
        style={styles.grow}
      >
        <ProjectCover project={project} hasIconOverlay={!isWide} />
        <View style={[styles.caption, isWide ? styles.wideCaption : styles.grow]}>
          {isWide && <ProjectIcon project={project} />}
          <View style={styles.texts}>
            <Text
              variant={isWide ? 'heading' : 'label'}
              numberOfLines={2}
              style={isWide && styles.besideMenu}
            >
              {name}
            </Text>
            <View style={[styles.details, isWide && styles.inlineDetails]}>
              <View style={styles.location}>
                <Icon icon={location.icon} color={locationColor} size={typography.caption.fontSize} />
                <Text variant="caption" color={locationColor} style={styles.locationLabel}>
                  {t(location.label)}
                  {isWide && ' ·'}
                </Text>
              </View>
              <Text variant="caption" color="textMuted" style={!isWide && styles.besideMenu}>
                {modifiedTime}
              </Text>
            </View>
          </View>
        </View>
      </Touchable>
      <View style={[styles.menuLayer, !isWide && styles.bottomMenuLayer]}>
        <View style={styles.coverSpacer} />
        <IconButton icon={Ellipsis} label={t`More for ${name}`} onPress={() => onOpenMenu(project)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  caption: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  wideCaption: { alignItems: 'center' },
  texts: { flex: 1, justifyContent: 'space-between', gap: spacing.xxs },
  details: { gap: spacing.xxs },
  inlineDetails: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  locationLabel: { flexShrink: 1 },
  // The menu button is a sibling of the card's button, since a screen reader cannot reach a nested one.
  menuLayer: { position: 'absolute', inset: 0, alignItems: 'flex-end', pointerEvents: 'box-none' },
  bottomMenuLayer: { justifyContent: 'space-between' },
  coverSpacer: { width: '100%', aspectRatio: COVER_ASPECT_RATIO, pointerEvents: 'none' },
  besideMenu: { paddingRight: size.touchTarget - spacing.lg },
});
