import type { ReactNode } from 'react';
import { spacing } from '../../../ui';
import type { Project } from '../../storage';
import { IconTile } from './IconTile';
import { useProjectImage } from './useProjectImage';

interface ProjectIconProps {
  readonly project: Project;
  readonly size?: number;
}

/** The project's pack_icon.png. */
export function ProjectIcon({ project, size = spacing.xxl }: ProjectIconProps): ReactNode {
  return <IconTile source={useProjectImage(project, 'icon')} style={{ height: size }} />;
}
