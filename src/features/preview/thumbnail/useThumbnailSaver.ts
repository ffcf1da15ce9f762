import { useEffect, useMemo } from 'react';
import { useProjectRepository } from '../../storage';
import { useAppearance } from '../appearance/useAppearance';
import type { SceneContent } from '../scene/buildSceneContent';
import { renderThumbnail } from './renderThumbnail';
import { ThumbnailSaver } from './ThumbnailSaver';

/** Puts the last `content` that has blocks on the project's card. */
export function useThumbnailSaver(projectId: string, content: SceneContent | undefined): void {
  const repository = useProjectRepository();
  const { look } = useAppearance();
  const saver = useMemo(
    () => new ThumbnailSaver((pngBytes) => repository.saveThumbnail(projectId, pngBytes)),
    [repository, projectId],
  );

  useEffect(() => {
    if (content?.result.bounds) saver.schedule(() => renderThumbnail(content, look));
  }, [saver, content, look]);

  useEffect(() => () => void saver.flush(), [saver]);
}
