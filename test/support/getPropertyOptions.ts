/** Options for `fc.assert`. For a longer search with other inputs, set the SEED and RUN_COUNT variables. */
export function getPropertyOptions(defaultRunCount: number) {
  return { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUN_COUNT ?? defaultRunCount) };
}
