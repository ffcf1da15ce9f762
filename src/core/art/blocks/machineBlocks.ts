import type { BlockArt } from '../blockArt';
import { type Color, setOpacity, shadeColor, TRANSPARENT } from '../color';
import {
  EYES,
  FURNACE_OPENING,
  GEM,
  NO_ENTRY_SIGN,
  NOZZLE,
  PROMPT,
  TNT_LABEL,
} from '../patterns/emblemSprites';
import { paintGlow } from '../patterns/lightPatterns';
import {
  LARGE_TILES,
  paintBricks,
  paintChiseled,
  paintGrate,
  paintMetal,
  paintPillar,
  paintPolished,
} from '../patterns/masonryPatterns';
import type { Sprite } from '../patterns/paintSprite';
import { addBorder, addOverlay, addRectangles, getEdgeDistance, type Pattern } from '../patterns/pattern';
import { paintGrain, paintSoil, paintStone } from '../patterns/terrainPatterns';
import { paintBark, paintPlanks, paintRungs } from '../patterns/woodPatterns';
import { defineMountedShape, defineUprightShape } from '../shapes/basicShapes';
import { WALL } from '../shapes/connectedShapes';
import { LEVER } from '../shapes/fixtureShapes';
import { FLOOR_DECAL, RAIL } from '../shapes/flatShapes';
import { addEmblem, type ArtTable, CUTOUT, defineArt, defineCube, TRANSLUCENT } from './defineArt';
import { OAK_COLOR } from './woodBlocks';

const REDSTONE_COLOR: Color = 0xd82418;
const OPENING_COLOR: Color = 0x201e24;
const SLEEPER_COLOR: Color = 0x7c5c34;

export function createMachineTable(): ArtTable {
  const casing = addBorder(paintStone(0x7c7e82), paintPolished(0x66686c));
  const nozzle = addEmblem(casing, NOZZLE, OPENING_COLOR, 0xa8aaae);
  const plate = paintPolished(0xa3a5a8);
  const pistonHead = addBorder(paintPlanks(OAK_COLOR), plate);
  const circuitBoard = defineArt(
    defineUprightShape([0, 0, 0, 16, 2, 16], [7, 2, 3, 9, 7, 5], [7, 2, 10, 9, 7, 12]),
    addRectangles(plate, REDSTONE_COLOR, [0, 9, 16, 2]),
    { top: addRectangles(plate, REDSTONE_COLOR, [7, 2, 2, 12]) },
  );
  const dynamite = paintPillar(0xd83c28, 0.26);
  return {
    furnace: defineFurnace(casing, false),
    lit_furnace: defineFurnace(casing, true),
    blast_furnace: defineFurnace(paintPolished(0x62646c), false),
    lit_blast_furnace: defineFurnace(paintPolished(0x62646c), true),
    smoker: defineFurnace(addBorder(casing, paintBark(0x5c4026), 2), false),
    lit_smoker: defineFurnace(addBorder(casing, paintBark(0x5c4026), 2), true),
    dispenser: defineCube(casing, { front: nozzle }),
    dropper: defineCube(casing, { front: addEmblem(casing, GEM, OPENING_COLOR) }),
    observer: defineCube(casing, { front: addEmblem(casing, EYES, OPENING_COLOR) }),
    crafter: defineCube(addBorder(paintPlanks(OAK_COLOR), casing, 4), { front: nozzle }),
    piston: defineCube(casing, { front: pistonHead }),
    sticky_piston: defineCube(casing, { front: addEmblem(pistonHead, GEM, 0x74c85c) }),
    piston_arm_collision: defineArt(
      defineMountedShape([0, 0, 12, 16, 16, 16], [6, 6, 0, 10, 10, 12]),
      pistonHead,
    ),
    hopper: defineArt(
      defineUprightShape([0, 10, 0, 16, 16, 16], [4, 4, 4, 12, 10, 12], [6, 0, 6, 10, 4, 10]),
      paintPolished(0x4a4c54),
      { top: addBorder(paintGrain(OPENING_COLOR), paintPolished(0x4a4c54), 2) },
    ),
    tnt: defineCube(addEmblem(dynamite, TNT_LABEL, 0xf0ece4, 0x2c2830), {
      top: addRectangles(
        paintBricks(0xd83c28, { width: 4, height: 4, offset: 0 }),
        OPENING_COLOR,
        [6, 6, 3, 3],
      ),
    }),
    target: defineCube((x, y) => (getEdgeDistance(x, y) % 4 < 2 ? 0xf0e4d0 : REDSTONE_COLOR)),
    lever: defineArt(LEVER, casing),
    redstone_wire: defineArt(
      FLOOR_DECAL,
      addRectangles(() => TRANSPARENT, paintSoil(REDSTONE_COLOR, 0.3), [7, 0, 2, 16], [0, 7, 16, 2]),
    ),
    trip_wire: defineArt(defineUprightShape([0, 1, 7, 16, 1, 8]), paintGrain(0xdcdcdc)),
    tripwire_hook: defineArt(
      defineUprightShape([6, 1, 0, 10, 9, 2], [7, 5, 2, 9, 7, 7]),
      paintPlanks(OAK_COLOR),
    ),
    repeater: circuitBoard,
    comparator: circuitBoard,
    daylight_detector: defineArt(defineUprightShape([0, 0, 0, 16, 6, 16]), paintPlanks(0x5c4026), {
      top: paintBricks(0xd8ccb4, LARGE_TILES),
    }),
    rail: defineArt(RAIL, paintRungs(0xb0b4bc, SLEEPER_COLOR)),
    golden_rail: defineArt(RAIL, paintRungs(0xf4c838, SLEEPER_COLOR)),
    detector_rail: defineArt(RAIL, addRectangles(paintRungs(0xb0b4bc, SLEEPER_COLOR), plate, [5, 5, 6, 6])),
    activator_rail: defineArt(RAIL, paintRungs(0xb0b4bc, 0x94301e)),
    command_block: defineConsole(0xcc8858, PROMPT),
    chain_command_block: defineConsole(0x7cb8a0, PROMPT),
    repeating_command_block: defineConsole(0x8468cc, PROMPT),
    structure_block: defineConsole(0x6c586c, GEM),
    jigsaw: defineConsole(0x54485c, NOZZLE),
    camera: defineConsole(0x44464c, NOZZLE),
    lab_table: defineConsole(0xc8ccd4, GEM),
    allow: defineCube(paintChiseled(0xb08c54)),
    deny: defineCube(addEmblem(plate, NO_ENTRY_SIGN, 0x54565c)),
    border_block: defineArt(WALL, paintPolished(0xd03c30)),
    barrier: defineCube(
      addEmblem(() => setOpacity(REDSTONE_COLOR, 0.05), NO_ENTRY_SIGN, setOpacity(REDSTONE_COLOR, 0.4)),
      TRANSLUCENT,
    ),
    mob_spawner: defineCube(paintGrate(0x2c3c50), CUTOUT),
    trial_spawner: defineCube(addOverlay(paintGlow(0xe8842c), paintGrate(0x445058))),
    vault: defineCube(addEmblem(paintMetal(0x445058), NOZZLE, 0xe8842c, OPENING_COLOR)),
    creaking_heart: defineCube(addEmblem(paintBark(0x5c504c), GEM, 0xe8842c)),
    element: defineConsole(0x9cb8d8, NOZZLE),
  };
}

function defineFurnace(casing: Pattern, isLit: boolean): BlockArt {
  const fuelColors = isLit ? [0xf4781c, 0xffd84c] : [OPENING_COLOR, 0x3c383c];
  return defineCube(casing, { front: addEmblem(casing, FURNACE_OPENING, OPENING_COLOR, ...fuelColors) });
}

function defineConsole(color: Color, emblem: Sprite): BlockArt {
  return defineCube(
    addEmblem(paintPolished(color), emblem, shadeColor(color, 0.75), shadeColor(color, -0.7)),
  );
}
