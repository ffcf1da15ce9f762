import {
  countItems,
  listItems,
  type Entity,
  type SimulationResult,
  type StartingScene,
} from '../../simulator';
import type { PropertyAddress, PropertyKind, PropertyValue } from '../Difference';

/** One comparable value of a result. */
export interface Property extends PropertyAddress {
  /** Identifies the same entity or fake player in every result. Empty for a property of the world. */
  readonly ownerKey: string;
  readonly value: PropertyValue;
}

type Entry = readonly [property: PropertyKind, name: string, value: PropertyValue | undefined];

/** `give` fills these in the order of the lines, which no step prescribes. */
const UNORDERED_SLOT_TYPES = ['slot.hotbar', 'slot.inventory'];

/** Flattens all of a result but its blocks and messages, in the order in which differences are reported. */
export function listProperties(result: SimulationResult, scene: StartingScene | undefined): Property[] {
  return [
    ...createProperties('', '', [...listEntityCounts(result), ...listObjectiveEntries(result)]),
    ...[...getEntitiesByKey(result, scene)].flatMap(([ownerKey, entity]) =>
      createProperties(ownerKey, entity.name ?? entity.type, listEntityEntries(entity, result)),
    ),
    ...listFakePlayerScores(result),
    ...createProperties('', '', listWorldEntries(result)),
  ];
}

function createProperties(ownerKey: string, subject: string, entries: readonly Entry[]): Property[] {
  return entries.flatMap(([property, name, value]) =>
    value === undefined ? [] : [{ ownerKey, subject, property, name, value }],
  );
}

/** Summoned entities are keyed by type and position, so that the order of the `summon` lines is free. */
function getEntitiesByKey(
  { player, entities }: SimulationResult,
  scene?: StartingScene,
): Map<string, Entity> {
  const lastSceneId = player.id + (scene?.entities?.length ?? 0);
  const sceneEntities = entities.filter(({ id }) => id <= lastSceneId);
  const summonedEntities = entities.filter(({ id }) => id > lastSceneId).sort(compareEntities);
  return new Map([
    ...sceneEntities.map((entity) => [`scene ${entity.id}`, entity] as const),
    ...summonedEntities.map((entity, entityIndex) => [`summoned ${entityIndex}`, entity] as const),
  ]);
}

function compareEntities(first: Entity, second: Entity): number {
  if (first.type !== second.type) return first.type < second.type ? -1 : 1;
  const { x, y, z } = first.position;
  return x - second.position.x || y - second.position.y || z - second.position.z;
}

function listEntityCounts({ entities }: SimulationResult): Entry[] {
  return [...new Set(entities.map(({ type }) => type))].map((type) => [
    'entityCount',
    type,
    entities.filter((entity) => entity.type === type).length,
  ]);
}

function listObjectiveEntries({ objectives }: SimulationResult): Entry[] {
  return [...objectives.values()].flatMap(({ name, displayName }): Entry[] => [
    ['objective', name, name],
    ['displayName', name, displayName === name ? undefined : 'custom'],
  ]);
}

function listEntityEntries(entity: Entity, { objectives }: SimulationResult): Entry[] {
  const items = listItems(entity);
  return [
    ['entityName', '', entity.name],
    ['position', 'y', Math.floor(entity.position.y)],
    ['position', 'x', Math.floor(entity.position.x)],
    ['position', 'z', Math.floor(entity.position.z)],
    ['rotation', 'yaw', ((Math.round(entity.rotation.yaw) % 360) + 360) % 360],
    ['rotation', 'pitch', Math.round(entity.rotation.pitch)],
    ...[...entity.tags].map((tag): Entry => ['tag', tag, tag]),
    ...items.map(({ id }): Entry => ['itemCount', id, countItems(entity, id)]),
    ...items.map(({ id, data }): Entry => ['setting', `${id} data`, data]),
    ...items
      .filter(({ slotType }) => !UNORDERED_SLOT_TYPES.includes(slotType))
      .map(({ slotType, slotIndex, id }): Entry => ['slot', `${slotType} ${slotIndex}`, id]),
    ...[...entity.effects].flatMap(([id, effect]): Entry[] => [
      ['effect', id, id],
      ['effectDuration', id, effect.durationSeconds],
      ['setting', `${id} amplifier`, effect.amplifier],
    ]),
    ...[...objectives.values()].map(({ name, scores }): Entry => [
      'score',
      name,
      scores.find(({ entityId }) => entityId === entity.id)?.value,
    ]),
    ['setting', 'gamemode', entity.gameMode],
    ['setting', 'level', entity.level],
    ['setting', 'xp', entity.experiencePoints],
    ['setting', 'dimension', entity.dimension === 'overworld' ? undefined : entity.dimension],
    ['setting', 'kill', entity.deathCount],
  ];
}

function listFakePlayerScores({ objectives }: SimulationResult): Property[] {
  return [...objectives.values()].flatMap(({ name, scores }) =>
    scores
      .filter(({ entityId }) => entityId === undefined)
      .flatMap(({ holderName, value }) =>
        createProperties(`fake ${holderName}`, holderName, [['score', name, value]]),
      ),
  );
}

function listWorldEntries(result: SimulationResult): Entry[] {
  return [
    ['sidebar', '', result.sidebar?.name],
    ['sidebarOrder', '', result.sidebar?.scores.map(({ value }) => value).join(', ')],
    ...result.containers.flatMap(({ slots }) =>
      [...slots].map(([slotIndex, { id, count }]): Entry => [
        'slot',
        `slot.container ${slotIndex}`,
        `${id} ${count}`,
      ]),
    ),
    ...[...result.gameRules].map(([name, value]): Entry => ['setting', name, String(value)]),
    ['setting', 'time', result.timeOfDay],
    ['setting', 'weather', result.weather],
    ['setting', 'difficulty', result.difficulty],
    ...result.tickingAreas.map(({ name, box: { min, max } }): Entry => [
      'setting',
      `tickingarea ${name}`,
      `${min.x} ${min.z} … ${max.x} ${max.z}`,
    ]),
  ];
}
