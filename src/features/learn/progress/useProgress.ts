import { useCallback } from 'react';
import { storeHooks, useAppStore } from '../../../store';
import type { LabSummary } from '../content/Lab';
import {
  applyProgressEvent,
  getProgress,
  type LabProgress,
  type ProgressEvent,
  type ProgressTable,
} from './labProgress';

export function useProgress(lab: LabSummary): LabProgress {
  return getProgress(useProgressTable(), lab);
}

export function useProgressTable(): ProgressTable {
  return storeHooks.useTable('labProgress');
}

export function useRecordProgress(lab: LabSummary): (event: ProgressEvent) => void {
  const store = useAppStore();
  return useCallback(
    (event) => {
      const progress = getProgress(store.getTable('labProgress'), lab);
      store.setRow('labProgress', lab.id, applyProgressEvent(lab, progress, event));
    },
    [store, lab],
  );
}
