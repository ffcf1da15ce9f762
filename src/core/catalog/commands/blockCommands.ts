import type { CommandDefinition } from '../commandDefinition';
import { BLOCK_DATA_REMOVAL_VERSION } from '../syntaxVersions';

const REGION = '<from: blockPosition> <to: blockPosition>';
const FILL_MODE = '[mode: (hollow|outline|keep|destroy)]';
const FILL_FILTER = '<mode: (replace)> [filterBlock: block] [filterStates: blockStates]';
const SETBLOCK_MODE = '[mode: (replace|keep|destroy)]';
const CLONE_FILTER = '<maskMode: (filtered)> <cloneMode: (normal|force|move)> <block: block>';
const STRUCTURE_LOAD =
  '<action: (load)> <structure: string> <position: blockPosition> [rotation: (0_degrees|90_degrees|180_degrees|270_degrees)] [mirror: (none|x|z|xz)]';
const STRUCTURE_LOAD_OPTIONS =
  '[includeEntities: boolean] [includeBlocks: boolean] [waterlogged: boolean] [integrity: float 0..100] [seed: string]';
const JIGSAW_OPTIONS =
  '[keepJigsaws: boolean] [includeEntities: boolean] [liquidSettings: (apply_waterlogging@1.21.90|ignore_waterlogging@1.21.90)]';

export const BLOCK_COMMANDS: readonly CommandDefinition[] = [
  {
    name: 'fill',
    permissionLevel: 1,
    overloads: [
      `${REGION} <block: block> ${FILL_MODE}`,
      `${REGION} <block: block> <states: blockStates> ${FILL_MODE}`,
      `${REGION} <block: block> ${FILL_FILTER}`,
      `${REGION} <block: block> <states: blockStates> ${FILL_FILTER}`,
      {
        syntax: `${REGION} <block: block> <data: integer> ${FILL_MODE}`,
        removedIn: BLOCK_DATA_REMOVAL_VERSION,
      },
      {
        syntax: `${REGION} <block: block> <data: integer> <mode: (replace)> [filterBlock: block] [filterData: integer]`,
        removedIn: BLOCK_DATA_REMOVAL_VERSION,
      },
    ],
  },
  {
    name: 'setblock',
    permissionLevel: 1,
    overloads: [
      `<position: blockPosition> <block: block> ${SETBLOCK_MODE}`,
      `<position: blockPosition> <block: block> <states: blockStates> ${SETBLOCK_MODE}`,
      {
        syntax: `<position: blockPosition> <block: block> <data: integer> ${SETBLOCK_MODE}`,
        removedIn: BLOCK_DATA_REMOVAL_VERSION,
      },
    ],
  },
  {
    name: 'clone',
    permissionLevel: 1,
    overloads: [
      `${REGION} <destination: blockPosition> [maskMode: (replace|masked)] [cloneMode: (normal|force|move)]`,
      `${REGION} <destination: blockPosition> ${CLONE_FILTER} [states: blockStates]`,
      {
        syntax: `${REGION} <destination: blockPosition> ${CLONE_FILTER} <data: integer>`,
        removedIn: BLOCK_DATA_REMOVAL_VERSION,
      },
    ],
  },
  {
    name: 'testforblock',
    permissionLevel: 1,
    overloads: [
      '<position: blockPosition> <block: block> [states: blockStates]',
      {
        syntax: '<position: blockPosition> <block: block> <data: integer>',
        removedIn: BLOCK_DATA_REMOVAL_VERSION,
      },
    ],
  },
  {
    name: 'testforblocks',
    permissionLevel: 1,
    overloads: [`${REGION} <destination: blockPosition> [scanMode: (all|masked)]`],
  },
  {
    name: 'structure',
    permissionLevel: 1,
    overloads: [
      `${STRUCTURE_LOAD} ${STRUCTURE_LOAD_OPTIONS}`,
      `${STRUCTURE_LOAD} [animationMode: (block_by_block|layer_by_layer)] [animationSeconds: float] ${STRUCTURE_LOAD_OPTIONS}`,
      `<action: (save)> <structure: string> ${REGION} [saveMode: (disk|memory)]`,
      `<action: (save)> <structure: string> ${REGION} [includeEntities: boolean] [saveMode: (disk|memory)] [includeBlocks: boolean]`,
      '<action: (delete)> <structure: string>',
    ],
  },
  {
    name: 'place',
    permissionLevel: 2,
    since: [1, 21, 50],
    overloads: [
      `<action: (structure)> <structure: string> [position: blockPosition] [ignoreStartHeight: boolean] ${JIGSAW_OPTIONS}`,
      `<action: (jigsaw)> <pool: string> <jigsawTarget: string> <maxDepth: integer> [position: blockPosition] ${JIGSAW_OPTIONS}`,
      '<action: (feature@1.21.60)> <feature: string> [position: blockPosition]',
      '<action: (featurerule@1.21.60)> <featureRule: string> [position: blockPosition]',
    ],
  },
];
