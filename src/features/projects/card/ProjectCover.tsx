import { Trans } from '@lingui/react/macro';
import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BACKDROPS } from '../../../core/art';
import { Badge, createStyles, shadow, spacing } from '../../../ui';
import { useIsProjectLocked, type Project } from '../../storage';
import { COVER_ASPECT_RATIO, IconCover } from './IconCover';
import { IconTile } from './IconTile';
import { useProjectImage } from './useProjectImage';

interface ProjectCoverProps {
  readonly project: Project;
  /** Whether to lay the pack's icon over the picture of its last preview. */
  readonly hasIconOverlay?: boolean;
}

export function ProjectCover({ project, hasIconOverlay }: ProjectCoverProps): ReactNode {
  const styles = useStyles();
  const thumbnail = useProjectImage(project, 'thumbnail');
  const icon = useProjectImage(project, 'icon');
  const isLocked = useIsProjectLocked(project.id);
  // Varies between projects, and never changes for one.
  const backdropId = (project.createdAt % BACKDROPS.length) + 1;
  return (
    <View style={styles.cover}>
      {thumbnail === null && <IconCover iconSource={icon} backdropId={backdropId} />}
      {thumbnail && (
        <Image
          key={thumbnail.cacheKey}
          source={thumbnail}
          cachePolicy="none"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {thumbnail && hasIconOverlay && <IconTile source={icon} style={styles.icon} />}
      {isLocked && (
        <Badge icon={Lock}>
          <Trans>Read only</Trans>
        </Badge>
      )}
      {project.conflictCopyCount > 0 && (
        <Badge tone="warning" icon={TriangleAlert}>
          <Trans>Two versions</Trans>
        </Badge>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  icon: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, boxShadow: shadow.card },
}));
