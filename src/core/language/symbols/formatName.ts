const PLAIN_NAME_PATTERN = /^(?![-+\d.]+$)[^\s[\]{},="@~^<>!\\]+$/;

/** Writes a name as a command argument, in quotes where it would otherwise not be read as one name. */
export function formatName(name: string): string {
  return PLAIN_NAME_PATTERN.test(name) ? name : JSON.stringify(name);
}
