import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { clampValue } from '../../core/math/clampValue';
import { CardGrid, useIsWide, useTabContentWidth } from '../../ui';
import type { Project } from '../storage';
import { ProjectCard } from './card/ProjectCard';

const MIN_PHONE_COLUMN_WIDTH = 160;
const MIN_TABLET_COLUMN_WIDTH = 180;
const MIN_WIDE_CARD_WIDTH = 270;
const MAX_COLUMN_COUNT = 3;
const ESTIMATED_ROW_HEIGHT = 240;

interface ProjectGridProps {
  readonly projects: readonly Project[];
  readonly header: ReactElement;
  readonly footer: ReactElement;
  readonly onOpenMenu: (project: Project) => void;
}

export function ProjectGrid({ projects, header, footer, onOpenMenu }: ProjectGridProps): ReactNode {
  const { columnCount, hasWideCards } = useGridLayout();
  return (
    <CardGrid
      items={projects}
      columnCount={columnCount}
      estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
      header={header}
      footer={footer}
      renderCard={(project) => (
        <ProjectCard key={project.id} project={project} isWide={hasWideCards} onOpenMenu={onOpenMenu} />
      )}
    />
  );
}

/** Larger text gets wider cards. */
function useGridLayout(): { columnCount: number; hasWideCards: boolean } {
  const { fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  const scaledWidth = useTabContentWidth() / Math.max(1, fontScale);
  const minColumnWidth = isWide ? MIN_TABLET_COLUMN_WIDTH : MIN_PHONE_COLUMN_WIDTH;
  const columnCount = clampValue(Math.floor(scaledWidth / minColumnWidth), 1, MAX_COLUMN_COUNT);
  return { columnCount, hasWideCards: scaledWidth / columnCount >= MIN_WIDE_CARD_WIDTH };
}
