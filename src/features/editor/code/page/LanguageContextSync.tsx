import { useEffect } from 'react';
import { formatVersion } from '../../../../core/catalog/gameVersion';
import { createCompletionContext, createLineContext, type SymbolIndex } from '../../../../core/language';
import { type OpenProject, useProjectValue } from '../../../storage';
import { useSnippets } from '../useSnippets';
import { useSymbolIndex } from '../useSymbolIndex';
import type { PageConnection } from './PageConnection';

interface LanguageContextSyncProps {
  readonly connection: PageConnection;
  readonly project: OpenProject;
}

const EMPTY_INDEX: SymbolIndex = {
  function: new Map(),
  objective: new Map(),
  tag: new Map(),
  scoreHolder: new Map(),
};

/**
 * Tells the page about the rest of the pack: at once for new files, and after a pause in typing for new
 * names. It is a component, not a hook, so that an edit re-renders nothing else.
 */
export function LanguageContextSync({ connection, project }: LanguageContextSyncProps): null {
  const paths = useProjectValue(project, 'paths');
  const engineVersion = formatVersion(useProjectValue(project, 'source').engineVersion);
  const { result: symbolIndex = EMPTY_INDEX } = useSymbolIndex(project);
  const snippets = useSnippets();

  useEffect(() => {
    connection.configurePage({
      lineContext: createLineContext(project.source),
      completionContext: createCompletionContext(project.source, symbolIndex, snippets),
    });
  }, [connection, project, paths, engineVersion, symbolIndex, snippets]);
  return null;
}
