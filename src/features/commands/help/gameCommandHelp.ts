import { msg } from '@lingui/core/macro';
import type { CommandHelp } from './commandHelp';

export const GAME_COMMAND_HELP: Readonly<Record<string, CommandHelp>> = {
  fill: {
    description: msg`Fills a box with one kind of block.`,
    example: 'fill ~1 ~ ~1 ~5 ~3 ~5 oak_planks hollow',
  },
  setblock: { description: msg`Places one block.`, example: 'setblock ~ ~ ~2 gold_block' },
  clone: {
    description: msg`Copies a box of blocks to another place.`,
    example: 'clone ~ ~ ~ ~4 ~4 ~4 ~10 ~ ~',
  },
  testforblock: {
    description: msg`Checks which block is at a position.`,
    example: 'testforblock ~ ~-1 ~ grass_block',
  },
  testforblocks: {
    description: msg`Checks if two boxes hold the same blocks.`,
    example: 'testforblocks ~ ~ ~ ~2 ~2 ~2 ~10 ~ ~',
  },
  structure: {
    description: msg`Saves a build, or places a saved one.`,
    example: 'structure save house ~ ~ ~ ~8 ~6 ~8 disk',
  },
  place: {
    description: msg`Places one of the game's own structures or features.`,
    example: 'place structure minecraft:trail_ruins',
  },
  execute: {
    description: msg`Runs a command as someone else, somewhere else, or only if a test passes.`,
    example: 'execute as @a at @s run setblock ~ ~-1 ~ glass',
  },
  function: { description: msg`Runs every command in another function.`, example: 'function main' },
  scoreboard: {
    description: msg`Keeps scores: numbers that you can show, change and test.`,
    example: 'scoreboard players add @p coins 1',
  },
  tag: {
    description: msg`Adds or removes a label that selectors can look for.`,
    example: 'tag @p add winner',
  },
  schedule: {
    description: msg`Runs a function later, or when an area has loaded.`,
    example: 'schedule on_area_loaded add circle ~ ~ ~ 2 main',
  },
  scriptevent: {
    description: msg`Sends a message to a pack's scripts.`,
    example: 'scriptevent game:start easy',
  },
  testfor: {
    description: msg`Counts the entities that a selector finds.`,
    example: 'testfor @e[type=creeper,r=10]',
  },
  summon: { description: msg`Makes a mob or another entity appear.`, example: 'summon sheep ~ ~ ~3' },
  teleport: { description: msg`Moves players or mobs to another place.`, example: 'tp @s ~ ~10 ~' },
  kill: { description: msg`Removes entities, or makes players respawn.`, example: 'kill @e[type=zombie]' },
  effect: {
    description: msg`Gives or takes away an effect, such as speed.`,
    example: 'effect @p speed 30 1',
  },
  damage: { description: msg`Hurts players or mobs.`, example: 'damage @e[type=zombie] 4 fire' },
  event: {
    description: msg`Starts one of a mob's events, such as growing up.`,
    example: 'event entity @e[type=cow] minecraft:ageable_grow_up',
  },
  ride: {
    description: msg`Makes one entity ride another, or get off.`,
    example: 'ride @p summon_ride horse',
  },
  spreadplayers: {
    description: msg`Scatters players or mobs over an area.`,
    example: 'spreadplayers ~ ~ 5 30 @a',
  },
  playanimation: {
    description: msg`Plays an animation on a player or mob.`,
    example: 'playanimation @s animation.player.sneaking',
  },
  dialogue: {
    description: msg`Opens or changes what an NPC says.`,
    example: 'dialogue open @e[type=npc,c=1] @p',
  },
  give: { description: msg`Gives items to players.`, example: 'give @p diamond 3' },
  clear: { description: msg`Takes items away from players.`, example: 'clear @a dirt' },
  replaceitem: {
    description: msg`Puts an item in one slot of a player, mob or chest.`,
    example: 'replaceitem entity @p slot.armor.head 0 iron_helmet',
  },
  enchant: {
    description: msg`Enchants the item that someone is holding.`,
    example: 'enchant @p sharpness 3',
  },
  loot: {
    description: msg`Drops or gives items from a loot table.`,
    example: 'loot give @p loot "chests/simple_dungeon"',
  },
  recipe: { description: msg`Unlocks or locks crafting recipes.`, example: 'recipe give @a *' },
  say: { description: msg`Sends a chat message to everyone.`, example: 'say Hello, world!' },
  tellraw: {
    description: msg`Sends a chat message that can include scores and names.`,
    example: 'tellraw @a {"rawtext":[{"text":"Hi, "},{"selector":"@p"}]}',
  },
  title: { description: msg`Shows big text on the screen.`, example: 'title @a title Welcome!' },
  titleraw: {
    description: msg`Shows big text that can include scores and names.`,
    example: 'titleraw @a actionbar {"rawtext":[{"score":{"name":"*","objective":"coins"}}]}',
  },
  tell: { description: msg`Sends a private chat message.`, example: 'tell @p Look under the bridge' },
  me: { description: msg`Tells everyone in chat what you are doing.`, example: 'me found a diamond' },
  playsound: { description: msg`Plays a sound for players.`, example: 'playsound random.levelup @a' },
  stopsound: { description: msg`Stops sounds that players can hear.`, example: 'stopsound @a' },
  music: { description: msg`Plays, queues or stops music.`, example: 'music play record.cat' },
  gamemode: { description: msg`Changes the game mode of players.`, example: 'gamemode creative @p' },
  xp: { description: msg`Gives experience points, or levels if you add L.`, example: 'xp 5L @p' },
  spawnpoint: {
    description: msg`Sets where a player comes back after dying.`,
    example: 'spawnpoint @p ~ ~ ~',
  },
  clearspawnpoint: { description: msg`Removes a player's own spawn point.`, example: 'clearspawnpoint @a' },
  inputpermission: {
    description: msg`Stops or allows moving and looking around.`,
    example: 'inputpermission set @a movement disabled',
  },
  hud: {
    description: msg`Hides or shows parts of the screen, such as the hotbar.`,
    example: 'hud @a hide hotbar',
  },
  aimassist: { description: msg`Turns aiming help on or off.`, example: 'aimassist @a clear' },
  controlscheme: {
    description: msg`Changes how the controls work with a special camera.`,
    example: 'controlscheme @a set camera_relative',
  },
  time: { description: msg`Changes the time of day.`, example: 'time set noon' },
  weather: { description: msg`Changes the weather.`, example: 'weather rain' },
  gamerule: {
    description: msg`Changes a rule of the world, such as keeping items after dying.`,
    example: 'gamerule keepinventory true',
  },
  particle: {
    description: msg`Shows particles, such as hearts or flames.`,
    example: 'particle minecraft:heart_particle ~ ~2 ~',
  },
  difficulty: { description: msg`Sets how hard the game is.`, example: 'difficulty peaceful' },
  daylock: { description: msg`Keeps it daytime, or lets time move again.`, example: 'daylock true' },
  setworldspawn: { description: msg`Sets where new players appear.`, example: 'setworldspawn ~ ~ ~' },
  tickingarea: {
    description: msg`Keeps an area running when no player is near.`,
    example: 'tickingarea add circle ~ ~ ~ 2 lobby',
  },
  locate: { description: msg`Finds the nearest structure or biome.`, example: 'locate structure village' },
  mobevent: {
    description: msg`Turns events such as pillager patrols on or off.`,
    example: 'mobevent minecraft:wandering_trader_event false',
  },
  toggledownfall: { description: msg`Starts or stops the rain.`, example: 'toggledownfall' },
  camera: {
    description: msg`Moves a player's camera, or fades the screen.`,
    example: 'camera @a set minecraft:free pos ~ ~10 ~ facing @p',
  },
  fog: {
    description: msg`Adds or removes fog for players.`,
    example: 'fog @a push minecraft:fog_hell spooky',
  },
  camerashake: { description: msg`Shakes a player's camera.`, example: 'camerashake add @a 0.5 2' },
};
