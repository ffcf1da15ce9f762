import { useLingui } from '@lingui/react';
import { useMemo } from 'react';
import { listSnippets, type Snippet } from '../../commands';

export function useSnippets(): readonly Snippet[] {
  const { i18n } = useLingui();
  return useMemo(() => listSnippets(i18n), [i18n]);
}
