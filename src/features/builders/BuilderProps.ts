import type { OpenProject } from '../storage';
import type { BuilderRun } from './runs/BuilderRun';

export interface BuilderProps {
  readonly title: string;
  readonly project: OpenProject;
  /** The saved run that is being changed. */
  readonly run: BuilderRun | undefined;
}
