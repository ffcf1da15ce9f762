import type { OpenProject } from '../storage';
import type { LoadedRun } from './runs/BuilderRun';

export interface BuilderProps {
  readonly title: string;
  readonly project: OpenProject;
  /** The saved run that is being changed. */
  readonly run: LoadedRun | undefined;
}
