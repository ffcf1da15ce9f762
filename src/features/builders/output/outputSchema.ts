import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { BUILD_NAME_PATTERN, isBuildNameAvailable, MAX_BUILD_NAME_LENGTH } from '../../../core/builders';
import type { PackReader } from '../../../core/editing/PackReader';

const fieldsSchema = z.object({
  /** `update` replaces the commands of a reopened run. */
  mode: z.enum(['update', 'new', 'append']),
  newFunction: z.string().trim(),
  existingFunction: z.string(),
});

export type OutputValues = z.infer<typeof fieldsSchema>;

export function createOutputSchema(i18n: I18n, pack: PackReader): z.ZodType<OutputValues, OutputValues> {
  function describeNameProblem(name: string): string | undefined {
    const maxLength = MAX_BUILD_NAME_LENGTH;
    if (name === '') return i18n._(msg`Enter a name.`);
    if (name.length > maxLength) return i18n._(msg`Use ${maxLength} characters or fewer.`);
    if (!BUILD_NAME_PATTERN.test(name))
      return i18n._(msg`Use only small letters a to z, numbers and _, with / between folders.`);
    if (!isBuildNameAvailable(pack, name))
      return i18n._(msg`“${name}” already exists there. Choose another name.`);
    return undefined;
  }

  return fieldsSchema.superRefine(({ mode, newFunction }, context) => {
    const message = mode === 'new' ? describeNameProblem(newFunction) : undefined;
    if (message !== undefined) context.addIssue({ code: 'custom', path: ['newFunction'], message });
  });
}
