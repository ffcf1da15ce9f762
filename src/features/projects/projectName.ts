import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { stripFormatting } from '../../core/text';

const MAX_NAME_LENGTH = 40;

export function createProjectNameSchema(i18n: I18n): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .refine((name) => stripFormatting(name).trim() !== '', i18n._(msg`Enter a name.`))
    .refine((name) => [...name].length <= MAX_NAME_LENGTH, describeLengthLimit(i18n, MAX_NAME_LENGTH));
}

export function describeLengthLimit(i18n: I18n, maxLength: number): string {
  return i18n._(msg`Use ${maxLength} characters or fewer.`);
}

/** Converts `Castle` to `Castle 2`, with the lowest number that is free, within the length limit. */
export function getCopyName(name: string, existingNames: readonly string[]): string {
  const [, stem = name, number = '1'] = /^(.+) (\d{1,4})$/.exec(name) ?? [];
  for (let copyNumber = Number(number) + 1; ; copyNumber++) {
    const suffix = ` ${copyNumber}`;
    const copyName =
      [...stem]
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}
