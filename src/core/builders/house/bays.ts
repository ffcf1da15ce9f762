import type { Facade, Span } from './Facade';
import { ENTRANCE_SIDE } from './HouseLayout';

const PREFERRED_POST_SPACING = 5;
const MIN_POST_SPACING = 4;

/** Returns the columns of the facade's posts, corners included, spaced evenly and symmetrically. */
export function listPostColumns(facade: Facade): number[] {
  const { lastColumn } = facade;
  const bayCount = getBayCount(facade);
  const getOffset = (postIndex: number): number => Math.round((postIndex * lastColumn) / bayCount);
  return Array.from({ length: bayCount + 1 }, (_, postIndex) =>
    postIndex <= bayCount / 2 ? getOffset(postIndex) : lastColumn - getOffset(bayCount - postIndex),
  );
}

/** Returns the bays: the columns between each two neighbouring posts. */
export function listBays(facade: Facade): Span[] {
  const postColumns = listPostColumns(facade);
  return postColumns.slice(1).map((column, index) => ({ from: postColumns[index]! + 1, to: column - 1 }));
}

/** Returns one window for each bay, with a column of wall on both sides where the bay has room. */
export function listWindowSpans(facade: Facade): Span[] {
  return listBays(facade).map((bay) =>
    bay.to - bay.from >= 2 ? { from: bay.from + 1, to: bay.to - 1 } : bay,
  );
}

/** The entrance side has an odd count, so that no post stands in front of the door. */
function getBayCount({ side, lastColumn }: Facade): number {
  const bayCount = Math.max(1, Math.round(lastColumn / PREFERRED_POST_SPACING));
  if (side !== ENTRANCE_SIDE || bayCount % 2 === 1) return bayCount;
  return lastColumn / (bayCount + 1) >= MIN_POST_SPACING ? bayCount + 1 : bayCount - 1;
}
