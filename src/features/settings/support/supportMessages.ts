import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { z } from 'zod';
import { MAX_SUPPORT_MESSAGE_LENGTH } from '../../../core/api/supportEndpoint';
import type { SupportResult } from '../../../services/support/SupportClient';

type SupportFailureKind = Exclude<SupportResult['kind'], 'sent'>;

export const SUPPORT_FAILURE_MESSAGES: Readonly<Record<SupportFailureKind, MessageDescriptor>> = {
  offline: msg`Your message wasn’t sent. Check your connection and try again.`,
  rateLimited: msg`Too many messages came from your network. Try again later.`,
  refused: msg`Your message wasn’t sent. Update the app, or try again later.`,
};

/** Translates an issue of `supportFormSchema`, which the server shares and which holds no user text. */
export function describeFormIssue({ path, code }: z.core.$ZodRawIssue): MessageDescriptor {
  if (path?.[0] === 'email') return msg`Enter an email address, like name@example.com.`;
  const maxLength = MAX_SUPPORT_MESSAGE_LENGTH;
  return code === 'too_big' ? msg`Use ${maxLength} characters or fewer.` : msg`Write a message.`;
}
