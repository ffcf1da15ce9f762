import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'execute as @e[type=minecraft:pig] run say Hi',
    mistake: 'execute at @e[type=pig] run say Oink!',
    hint: 'Player is speaking',
  },
  {
    alternative: 'execute as @e[type=pig] at @s run setblock ~ ~3 ~ glowstone',
    mistake: 'execute as @e[type=pig] run setblock ~ ~3 ~ glowstone',
    hint: 'still starts from you',
  },
  {
    alternative: 'execute as @e[type=chicken] positioned as @s run teleport @s ~ ~4 ~',
    mistake: 'execute at @s as @e[type=chicken] run tp @s ~ ~4 ~',
    hint: 'Swap the order',
  },
  {
    alternative: 'execute positioned ~6 ~0 ~0 as @e[r=2,type=zombie] run kill @s',
    mistake: 'execute positioned ~6 ~ ~ run kill @e[r=2]',
    hint: 'reaches one cow',
  },
  {
    alternative: 'execute positioned ~ ~-1 ~ if block ~ ~ ~ minecraft:grass_block run give @s emerald 1',
    mistake: 'execute if block ~ ~ ~ grass_block run give @s emerald',
    hint: 'Look one block lower',
  },
  {
    alternative: 'execute unless entity @e[type=minecraft:wolf] run summon wolf ~ ~ ~',
    mistake: 'execute if entity @e[type=wolf] run summon wolf',
    hint: 'the opposite of if',
  },
];
