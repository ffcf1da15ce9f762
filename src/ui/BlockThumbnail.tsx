import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { drawBlockThumbnail } from './drawBlockThumbnail';

export interface BlockThumbnailProps {
  /** A current block identifier, without `minecraft:`. */
  readonly id: string;
  /** In points. */
  readonly size: number;
}

const PIXELS_PER_POINT = 2;

/** A small, decorative picture of a block. It keeps its space while it is being drawn. */
export function BlockThumbnail({ id, size }: BlockThumbnailProps): ReactNode {
  const { data: uri } = useQuery({
    queryKey: ['blockThumbnail', id, size],
    queryFn: ({ signal }) => drawBlockThumbnail(id, Math.round(size * PIXELS_PER_POINT), signal),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return (
    <Image source={uri} recyclingKey={id} alt="" cachePolicy="memory" style={{ width: size, height: size }} />
  );
}
