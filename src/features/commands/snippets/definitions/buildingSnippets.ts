import { msg } from '@lingui/core/macro';
import type { SnippetDefinition } from '../snippet';

export const BUILDING_SNIPPETS: readonly SnippetDefinition[] = [
  {
    id: 'floor',
    title: msg`Floor`,
    tags: ['building'],
    lines: ['fill ${1:~-5} ~-1 ${2:~-5} ${3:~5} ~-1 ${4:~5} ${5:oak_planks}'],
  },
  {
    id: 'wall',
    title: msg`Wall`,
    tags: ['building'],
    lines: ['fill ${1:~-5} ~ ~3 ${2:~5} ~${3:3} ~3 ${4:cobblestone}'],
  },
  {
    id: 'room',
    title: msg`Room with a doorway`,
    tags: ['building'],
    lines: ['fill ~-3 ~-1 ~2 ~3 ~${1:4} ~8 ${2:oak_planks} hollow', 'fill ~ ~ ~2 ~ ~1 ~2 air'],
  },
  {
    id: 'pillar',
    title: msg`Pillar`,
    tags: ['building'],
    lines: ['fill ~ ~ ~2 ~ ~${1:8} ~2 ${2:quartz_block}'],
  },
  {
    id: 'pyramid',
    title: msg`Pyramid`,
    tags: ['building'],
    lines: [
      'fill ~-3 ~ ~2 ~3 ~ ~8 ${1:sandstone}',
      'fill ~-2 ~1 ~3 ~2 ~1 ~7 ${1:sandstone}',
      'fill ~-1 ~2 ~4 ~1 ~2 ~6 ${1:sandstone}',
      'setblock ~ ~3 ~5 ${2:gold_block}',
    ],
  },
  {
    id: 'bridge',
    title: msg`Bridge with railings`,
    tags: ['building'],
    lines: [
      'fill ~-2 ~-1 ~1 ~2 ~-1 ~${1:12} ${2:spruce_planks}',
      'fill ~-2 ~ ~1 ~-2 ~ ~${1:12} ${3:spruce_fence}',
      'fill ~2 ~ ~1 ~2 ~ ~${1:12} ${3:spruce_fence}',
    ],
  },
  {
    id: 'pool',
    title: msg`Swimming pool`,
    tags: ['building'],
    lines: ['fill ~-4 ~-3 ~2 ~4 ~-1 ~10 ${1:quartz_block}', 'fill ~-3 ~-2 ~3 ~3 ~-1 ~9 ${2:water}'],
  },
  {
    id: 'tree',
    title: msg`Tree`,
    tags: ['building'],
    lines: [
      'fill ~-2 ~3 ~2 ~2 ~4 ~6 ${1:oak_leaves}',
      'fill ~-1 ~5 ~3 ~1 ~6 ~5 ${1:oak_leaves}',
      'fill ~ ~ ~4 ~ ~5 ~4 ${2:oak_log}',
    ],
  },
  {
    id: 'stairs',
    title: msg`Staircase`,
    tags: ['building'],
    lines: [
      'setblock ~ ~ ~2 ${1:oak_stairs} ["weirdo_direction"=2]',
      'setblock ~ ~1 ~3 ${1:oak_stairs} ["weirdo_direction"=2]',
      'setblock ~ ~2 ~4 ${1:oak_stairs} ["weirdo_direction"=2]',
    ],
  },
  {
    id: 'beacon',
    title: msg`Beacon`,
    tags: ['building'],
    lines: [
      'fill ~-1 ~-1 ~2 ~1 ~-1 ~4 ${1:iron_block}',
      'setblock ~ ~ ~3 beacon',
      'setblock ~ ~1 ~3 ${2:lime_stained_glass}',
    ],
  },
  {
    id: 'clear-area',
    title: msg`Clear an area`,
    tags: ['building'],
    lines: ['fill ~-${1:10} ~ ~-${1:10} ~${1:10} ~${2:10} ~${1:10} air'],
  },
  {
    id: 'replace-blocks',
    title: msg`Swap one block for another`,
    tags: ['building'],
    lines: ['fill ~-8 ~-4 ~-8 ~8 ~4 ~8 ${2:moss_block} replace ${1:stone}'],
  },
  {
    id: 'copy-build',
    title: msg`Copy a build`,
    tags: ['building'],
    lines: ['clone ${1:~1 ~ ~1} ${2:~8 ~6 ~8} ${3:~12 ~ ~1} masked'],
  },
  {
    id: 'save-structure',
    title: msg`Save a build and place it again`,
    tags: ['building'],
    lines: [
      'structure save ${1:my_build} ${2:~1 ~ ~1} ${3:~8 ~6 ~8} disk',
      'structure load ${1:my_build} ${4:~12 ~ ~1} ${5:90_degrees}',
    ],
  },
];
