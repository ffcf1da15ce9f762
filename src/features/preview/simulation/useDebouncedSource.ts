import { useEffect, useState } from 'react';
import type { PackSource } from '../../../core/pack/packSource';
import type { OpenProject } from '../../storage';

const DEBOUNCE_MS = 200;

/** Returns the project's source as of the last pause in typing. A keystroke alone re-renders nothing. */
export function useDebouncedSource(project: OpenProject): PackSource {
  const [source, setSource] = useState(project.source);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleUpdate = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => setSource(project.source), DEBOUNCE_MS);
    };
    scheduleUpdate();
    const unsubscribe = project.subscribe(scheduleUpdate);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [project]);
  return source;
}
