import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import type { IconChoice } from '../../icons';
import { MAX_NAMESPACE_LENGTH, type StorageLocation } from '../../storage';
import { createProjectNameSchema, describeLengthLimit } from '../projectName';

const MAX_DESCRIPTION_LENGTH = 200;

export interface WizardValues {
  name: string;
  description: string;
  namespace: string;
  storage: StorageLocation;
  icon: IconChoice;
}

export function createWizardSchema(i18n: I18n): z.ZodType<WizardValues, WizardValues> {
  return z.object({
    name: createProjectNameSchema(i18n),
    description: z
      .string()
      .trim()
      .max(MAX_DESCRIPTION_LENGTH, describeLengthLimit(i18n, MAX_DESCRIPTION_LENGTH)),
    // An empty namespace takes the suggestion that its placeholder shows.
    namespace: z
      .string()
      .trim()
      .regex(/^[a-z0-9_]*$/, i18n._(msg`Use only small letters a to z, numbers and _.`))
      .max(MAX_NAMESPACE_LENGTH, describeLengthLimit(i18n, MAX_NAMESPACE_LENGTH)),
    storage: z.enum(['device', 'cloud']),
    icon: z.object({ iconPackId: z.string(), iconKey: z.string() }),
  });
}
