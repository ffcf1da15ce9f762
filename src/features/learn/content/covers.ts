import building from '../../../../assets/artwork/labs/building.webp';
import coordinates from '../../../../assets/artwork/labs/coordinates.webp';
import drills from '../../../../assets/artwork/labs/drills.webp';
import execute from '../../../../assets/artwork/labs/execute.webp';
import firstFunction from '../../../../assets/artwork/labs/firstFunction.webp';
import functions from '../../../../assets/artwork/labs/functions.webp';
import minigame from '../../../../assets/artwork/labs/minigame.webp';
import scoreboards from '../../../../assets/artwork/labs/scoreboards.webp';
import selectors from '../../../../assets/artwork/labs/selectors.webp';
import tags from '../../../../assets/artwork/labs/tags.webp';
import timers from '../../../../assets/artwork/labs/timers.webp';
import type { LabSummary } from './Lab';

export const COVER_ASPECT_RATIO = 1080 / 600;

/** By Lab id. `npm run artwork` renders them. */
const LAB_COVERS: Readonly<Record<string, number>> = {
  'first-function': firstFunction,
  coordinates,
  building,
  selectors,
  execute,
  scoreboards,
  tags,
  functions,
  timers,
  minigame,
};

/** The drills share one cover. */
export function getCover(lab: LabSummary): number {
  return LAB_COVERS[lab.id] ?? drills;
}
