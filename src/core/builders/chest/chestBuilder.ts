import { compareVersions, getIdentifierVersion, type GameVersion } from '../../catalog';
import { createBox, type Vector3 } from '../../geometry/box';
import { createPlacement, type Blueprint, type CommandOperation } from '../Blueprint';
import type { Builder } from '../Builder';
import { emitBlueprint } from '../emitter/emitBlueprint';
import { formatPosition } from '../emitter/formatOperation';
import { chestSchema, type ChestParameters, type ChestStack } from './chestParameters';
import { createEmptySlots } from './chestSlots';

/** Two blocks north of the player, within reach. */
const CHEST_POSITION: Vector3 = { x: 0, y: 0, z: -2 };

export const chestBuilder: Builder<ChestParameters> = {
  kind: 'chest',
  schema: chestSchema,
  defaultParameters: { slots: createEmptySlots() },
  *generateProgram(parameters, context) {
    const program = yield* emitBlueprint(planChest(parameters), context);
    return { ...program, minEngineVersion: findNewestItemVersion(parameters) };
  },
};

function findNewestItemVersion({ slots }: ChestParameters): GameVersion | undefined {
  const versions = slots
    .filter((stack) => stack !== null)
    .map(({ id }) => getIdentifierVersion('item', id))
    .filter((version) => version !== undefined);
  return versions.sort(compareVersions).at(-1);
}

function planChest({ slots }: ChestParameters): Blueprint {
  return {
    heading: { code: 'chest' },
    sections: [
      {
        operations: [
          // Placing a chest on an identical one fails, which would keep the items of an earlier run.
          createPlacement(CHEST_POSITION, 'air'),
          createPlacement(CHEST_POSITION, 'chest', { 'minecraft:cardinal_direction': 'south' }),
        ],
      },
      {
        comment: { code: 'chestItems' },
        operations: slots.flatMap((stack, slotIndex) => (stack ? [createSlotCommand(stack, slotIndex)] : [])),
      },
    ],
  };
}

function createSlotCommand({ id, dataValue, count }: ChestStack, slotIndex: number): CommandOperation {
  const command = `replaceitem block ${formatPosition(CHEST_POSITION)} slot.container ${slotIndex} ${id} ${count}`;
  return {
    kind: 'command',
    box: createBox(CHEST_POSITION, CHEST_POSITION),
    text: dataValue === 0 ? command : `${command} ${dataValue}`,
  };
}
