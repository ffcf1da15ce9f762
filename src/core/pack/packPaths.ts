export const MANIFEST_PATH = 'manifest.json';
export const PACK_ICON_PATH = 'pack_icon.png';
export const FUNCTIONS_DIRECTORY = 'functions';
export const MAIN_FUNCTION_PATH = 'functions/main.mcfunction';
export const TICK_JSON_PATH = 'functions/tick.json';

const FUNCTION_PATH_PATTERN = /^functions\/(.+)\.mcfunction$/i;

/** Converts `a/b` to `functions/a/b.mcfunction`. */
export function getFunctionPath(functionName: string): string {
  return `functions/${functionName}.mcfunction`;
}

/** Converts `functions/a/b.mcfunction` to `a/b`. Returns undefined when `path` is not a function file. */
export function getFunctionName(path: string): string | undefined {
  return FUNCTION_PATH_PATTERN.exec(path)?.[1];
}
