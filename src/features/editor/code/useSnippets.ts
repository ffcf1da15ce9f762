import { useLingui } from '@lingui/react';
import { useMemo } from 'react';
import { listSnippets, type Snippet } from '../../commands';

export function useSnippets(): readonly Snippet[] {
  // The context value changes with the language, whereas `i18n` keeps its identity.
  const linguiContext = useLingui();
  return useMemo(() => listSnippets(linguiContext.i18n), [linguiContext]);
}
