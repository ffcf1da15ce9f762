import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useProjectRepository, type Project } from '../../storage';

/** Returns undefined while loading, and null when the project has no such image. */
export function useProjectImage(
  project: Project,
  kind: 'icon' | 'thumbnail',
): ImageSource | null | undefined {
  const repository = useProjectRepository();
  // The URI outlives a change of content, so views turn off expo-image's cache and remount on this key.
  const cacheKey = `${project.id}/${kind}/${kind === 'icon' ? project.modifiedAt : project.thumbnailSavedAt}`;
  const { data, isError } = useQuery({
    queryKey: ['projectImage', cacheKey],
    queryFn: async () => {
      const uri = await (kind === 'icon'
        ? repository.getIconUri(project.id)
        : repository.getThumbnailUri(project.id));
      return uri === undefined ? null : { uri, cacheKey };
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return isError ? null : data;
}
