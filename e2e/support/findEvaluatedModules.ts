/** Returns the keys of `markersByModule` whose marker text lies in a Metro module that has been evaluated. */
export function findEvaluatedModules(scriptCoverages, markersByModule) {
  return Object.keys(markersByModule).filter((name) => isEvaluated(scriptCoverages, markersByModule[name]));
}

function isEvaluated(scriptCoverages, marker) {
  const script = scriptCoverages.findLast(({ source }) => source?.includes(marker));
  if (!script) throw new Error(`marker "${marker}" is not in the bundle`);
  const functionRanges = script.functions.map(({ ranges }) => ranges[0]);
  // Of the functions around a marker, the outermost is the script, and the next is the module's factory.
  return [...script.source.matchAll(RegExp.escape(marker))].some(({ index }) => {
    const [, factory] = functionRanges.filter(
      ({ startOffset, endOffset }) => startOffset <= index && index < endOffset,
    );
    return factory?.count > 0;
  });
}
