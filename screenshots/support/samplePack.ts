import { createArchive, createManifest, pickArchive } from '../../e2e/support/archives';
import { getTextArea } from '../../e2e/support/code';
import { createDefaultPackIcon } from '../../src/core/pack/createDefaultPackIcon';
import { LONG_NAME } from './projects';
import { expect } from './test';

const SAMPLE_FILES = {
  'manifest.json': createManifest(LONG_NAME),
  'pack_icon.png': createDefaultPackIcon(),
  'functions/main.mcfunction': [
    '# A tower with a treasure',
    'function tower/walls',
    'function tower/roof',
    'function game/prepare_the_scoreboard_for_all_players',
    '',
    'execute as @a[r=12] run say Welcome home!',
    '',
  ].join('\n'),
  'functions/tower/walls.mcfunction': [
    'fill ~-8 ~ ~-8 ~-2 ~6 ~-2 stone_bricks hollow',
    'fill ~-6 ~2 ~-2 ~-4 ~4 ~-2 glass',
    'fill ~-2 ~2 ~-6 ~-2 ~4 ~-4 glass',
  ].join('\n'),
  'functions/tower/roof.mcfunction': [
    'fill ~-9 ~7 ~-9 ~-1 ~7 ~-1 brick_block',
    'fill ~-7 ~8 ~-7 ~-3 ~8 ~-3 brick_block',
    'setblock ~-5 ~9 ~-5 gold_block',
  ].join('\n'),
  'functions/game/prepare_the_scoreboard_for_all_players.mcfunction': [
    'scoreboard objectives add coins dummy Coins',
    'scoreboard players set @a coins 12',
    'tag @a add explorer',
    'give @p torch 16',
    'summon pig Rosie ~2 ~ ~-5',
  ].join('\n'),
};

/** Imports a small pack, and ends in its editor. `contentsByPath` adds or replaces files. */
export async function importSamplePack(page, contentsByPath = {}) {
  await pickArchive(page, await createArchive('Sample.mcpack', { ...SAMPLE_FILES, ...contentsByPath }));
  await expect(getTextArea(page)).toBeVisible();
}
