import { useCallback } from 'react';
import { indexPackSymbols, type SymbolCache, type SymbolIndex } from '../../../core/language';
import { type TaskResultState, useTaskResult } from '../../../ui/useTaskResult';
import { useDebouncedSource } from '../../preview';
import type { OpenProject } from '../../storage';

const INDEXING_DELAY_MS = 400;

const cacheByProject = new WeakMap<OpenProject, SymbolCache>();

/** Indexes the pack after each pause in typing. All callers share one cache for each project. */
export function useSymbolIndex(project: OpenProject): TaskResultState<SymbolIndex> {
  const source = useDebouncedSource(project);
  const createTask = useCallback(() => indexPackSymbols(source, getSymbolCache(project)), [project, source]);
  return useTaskResult(createTask, INDEXING_DELAY_MS);
}

export function getSymbolCache(project: OpenProject): SymbolCache {
  const cache = cacheByProject.get(project) ?? new Map();
  cacheByProject.set(project, cache);
  return cache;
}
