/** Returns a function's text as it is on disk, for a `fileStorage` that holds one project. */
export function readSavedFunction({ fileStorage }, functionName) {
  const pathPattern = new RegExp(`^projects/[^/]+/pack/functions/${functionName}\\.mcfunction$`);
  const [, bytes] = [...fileStorage.files].find(([path]) => pathPattern.test(path)) ?? [];
  return bytes && new TextDecoder().decode(bytes);
}
