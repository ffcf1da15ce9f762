import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { validatePack, ValidationCache, type PackDiagnostic } from '../../../core/language';
import { useTaskResult } from '../../../ui';
import { useDebouncedSource } from '../../preview';
import type { OpenProject } from '../../storage';

interface PackDiagnosticsProviderProps {
  readonly project: OpenProject;
  readonly children: ReactNode;
}

/** Longer than the gap between two keystrokes, and than the text area's start-up. */
const VALIDATION_DELAY_MS = 600;

const PackDiagnosticsContext = createContext<readonly PackDiagnostic[] | undefined>(undefined);

/** Validates the pack after each pause in typing. Only the callers of `usePackDiagnostics` re-render. */
export function PackDiagnosticsProvider({ project, children }: PackDiagnosticsProviderProps): ReactNode {
  const source = useDebouncedSource(project);
  const [cache] = useState(() => new ValidationCache());
  const createTask = useCallback(() => validatePack(source, cache), [source, cache]);
  const { result } = useTaskResult(createTask, VALIDATION_DELAY_MS);
  return <PackDiagnosticsContext value={result}>{children}</PackDiagnosticsContext>;
}

/** Returns undefined until the first validation completes. */
export function usePackDiagnostics(): readonly PackDiagnostic[] | undefined {
  return use(PackDiagnosticsContext);
}
