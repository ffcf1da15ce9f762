import { type Color, shadeColor, TRANSPARENT } from '../color';
import { getNoise, quantizeNoise } from './noise';
import {
  addBevel,
  addBorder,
  addRectangles,
  getEdgeDistance,
  type Pattern,
  transposePattern,
} from './pattern';
import { paintGrain, paintStone } from './terrainPatterns';

const BOARD_JOINT_COLUMNS = [11, 3, 14, 6];
const BOOK_COLORS = [0xb8403a, 0x3c66b0, 0x4c9a4a, 0xdcb548, 0x8a52a8, 0xe2dac4, 0x2f9398];
const HANDLE_COLOR = 0x3c3a42;

export function paintPlanks(color: Color): Pattern {
  const grain = paintStone(color, 0.06);
  return (x, y) => {
    const board = y >> 2;
    if (y % 4 === 3) return shadeColor(grain(x, y), -0.27);
    if (x === BOARD_JOINT_COLUMNS[board]) return shadeColor(color, -0.18);
    return shadeColor(grain(x, y), (y % 4 === 0 ? 0.05 : 0) - (board % 2) * 0.04);
  };
}

export function paintBark(color: Color, contrast = 0.14): Pattern {
  const grain = transposePattern(paintStone(color, contrast));
  return (x, y) => shadeColor(grain(x, y), (x + ((y + x) >> 3)) % 4 === 0 ? -contrast * 1.4 : 0);
}

export function paintBirchBark(color: Color): Pattern {
  return addRectangles(
    paintStone(color, 0.05),
    0x45403a,
    [1, 2, 4, 1],
    [10, 5, 5, 1],
    [11, 6, 2, 1],
    [4, 10, 4, 1],
    [12, 13, 3, 1],
  );
}

/** The cut end of a log. */
export function paintRings(color: Color, bark: Pattern): Pattern {
  const grain = paintGrain(color, 0.03);
  return addBorder((x, y) => shadeColor(grain(x, y), getEdgeDistance(x, y) % 2 === 0 ? -0.14 : 0.05), bark);
}

function paintFramedBoards(color: Color): Pattern {
  return addBevel(paintBark(color, 0.04), 0.18);
}

export function paintLowerDoor(color: Color): Pattern {
  return addRectangles(addBevel(paintFramedBoards(color), -0.26, [3, 4, 10, 9]), HANDLE_COLOR, [11, 1, 3, 1]);
}

/** Boards with four openings: a trapdoor, or the upper half of a door. */
export function paintWindowPanel(color: Color): Pattern {
  const panel = addBevel(paintFramedBoards(color), -0.2, [2, 2, 12, 12]);
  return addRectangles(panel, TRANSPARENT, [3, 3, 4, 4], [9, 3, 4, 4], [3, 9, 4, 4], [9, 9, 4, 4]);
}

/** Two rails across four rungs: a ladder, or a railway track. */
export function paintRungs(railColor: Color, rungColor: Color): Pattern {
  return (x, y) => {
    if (x === 2 || x === 12) return shadeColor(railColor, 0.12);
    if (x === 3 || x === 13) return shadeColor(railColor, -0.18);
    if (x === 0 || x === 15 || y % 4 === 0 || y % 4 === 3) return TRANSPARENT;
    return shadeColor(rungColor, y % 4 === 1 ? 0.08 : -0.2);
  };
}

export function paintBookshelf(woodColor: Color): Pattern {
  const books: Pattern = (x, y) => {
    const shelf = y >> 3;
    const book = (x + 1) >> 1;
    const row = y % 8;
    if (row < 2 + quantizeNoise(getNoise(book, shelf, 30))) return shadeColor(woodColor, -0.7);
    const color = BOOK_COLORS[(book + shelf * 3) % BOOK_COLORS.length]!;
    return shadeColor(color, (row === 4 ? 0.3 : 0) - (x % 2 === 0 ? 0.2 : 0));
  };
  return addRectangles(paintStone(woodColor, 0.06), books, [1, 1, 14, 6], [1, 9, 14, 6]);
}

/** Vertical staves held by two hoops. */
export function paintStaves(color: Color, hoopColor: Color): Pattern {
  return addRectangles(paintBark(color, 0.11), paintGrain(hoopColor), [0, 3, 16, 2], [0, 11, 16, 2]);
}
