import building from '../../../../assets/artwork/labs/building.webp';
import coordinates from '../../../../assets/artwork/labs/coordinates.webp';
import execute from '../../../../assets/artwork/labs/execute.webp';
import firstFunction from '../../../../assets/artwork/labs/firstFunction.webp';
import functions from '../../../../assets/artwork/labs/functions.webp';
import minigame from '../../../../assets/artwork/labs/minigame.webp';
import scoreboards from '../../../../assets/artwork/labs/scoreboards.webp';
import selectors from '../../../../assets/artwork/labs/selectors.webp';
import tags from '../../../../assets/artwork/labs/tags.webp';
import timers from '../../../../assets/artwork/labs/timers.webp';

export const COVER_ASPECT_RATIO = 1080 / 600;

/** By Lab id. `npm run artwork` renders them. */
export const COVERS: Readonly<Record<string, number>> = {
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
