import { useQuery } from '@tanstack/react-query';

/** Reads each asset once. Returns undefined while loading, and throws a failure to the error boundary. */
export function usePageHtml(
  htmlAsset: number,
  readAsset: (asset: number) => Promise<string>,
): string | undefined {
  const { data, error } = useQuery({
    queryKey: ['pageHtml', htmlAsset],
    queryFn: () => readAsset(htmlAsset),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  // Unlike `throwOnError`, this lets the boundary's retry read the asset again.
  if (error) throw error;
  return data;
}
