import type { CommandDefinition } from '../commandDefinition';

const EASING_CURVES = [
  'sine',
  'quad',
  'cubic',
  'quart',
  'quint',
  'expo',
  'circ',
  'bounce',
  'back',
  'elastic',
];
const EASINGS = [
  'linear',
  'spring',
  ...EASING_CURVES.flatMap((curve) => [`in_${curve}`, `out_${curve}`, `in_out_${curve}`]),
].join('|');

const SET = '<target: playerTarget> <action: (set)> <preset: cameraPreset>';
const EASE = `ease <easeSeconds: float 0..> <easing: (${EASINGS})>`;
const POSITION = 'pos <position: position>';
const ROTATION = 'rot <pitch: relativeFloat> <yaw: relativeFloat>';
const VIEW_OFFSET = 'view_offset@1.21.20 <viewX: float> <viewY: float>';
const ENTITY_OFFSET = 'entity_offset@1.21.40 <entityX: float> <entityY: float> <entityZ: float>';
const PLACEMENTS = [
  `${POSITION} facing <facingTarget: target>`,
  `${POSITION} facing <facingPosition: position>`,
  `${POSITION} ${ROTATION}`,
  POSITION,
  'facing <facingTarget: target>',
  'facing <facingPosition: position>',
  ROTATION,
  `${ROTATION} ${VIEW_OFFSET}`,
  `${ROTATION} ${ENTITY_OFFSET}`,
  `${ROTATION} ${VIEW_OFFSET} ${ENTITY_OFFSET}`,
  VIEW_OFFSET,
  ENTITY_OFFSET,
  `${VIEW_OFFSET} ${ENTITY_OFFSET}`,
  '[default: (default)]',
];
const FADE_TIME =
  'time <fadeInSeconds: float 0..10> <holdSeconds: float 0..10> <fadeOutSeconds: float 0..10>';
const FADE_COLOR = 'color <red: integer 0..255> <green: integer 0..255> <blue: integer 0..255>';
const FOV_EASE = `[easeSeconds: float 0..] [easing: (${EASINGS})]`;

export const CAMERA_COMMANDS: readonly CommandDefinition[] = [
  {
    name: 'camera',
    permissionLevel: 1,
    overloads: [
      ...PLACEMENTS.map((placement) => `${SET} ${placement}`),
      ...PLACEMENTS.map((placement) => `${SET} ${EASE} ${placement}`),
      '<target: playerTarget> <action: (clear)>',
      `<target: playerTarget> <action: (fade)> ${FADE_TIME} ${FADE_COLOR}`,
      `<target: playerTarget> <action: (fade)> ${FADE_TIME}`,
      `<target: playerTarget> <action: (fade)> ${FADE_COLOR}`,
      '<target: playerTarget> <action: (fade)>',
      `<target: playerTarget> <action: (fov_set@1.21.100)> <fov: float 30..110> ${FOV_EASE}`,
      `<target: playerTarget> <action: (fov_clear@1.21.100)> ${FOV_EASE}`,
      '<target: playerTarget> <action: (target_entity@1.21.20)> <entity: target>',
      '<target: playerTarget> <action: (target_entity@1.21.20)> <entity: target> target_center_offset <x: float> <y: float> <z: float>',
      '<target: playerTarget> <action: (remove_target@1.21.20)>',
      '<target: playerTarget> <action: (attach_to_entity@1.21.120)> <entity: target>',
      '<target: playerTarget> <action: (detach_from_entity@1.21.120)>',
      '<target: playerTarget> <action: (play_spline@1.26.0)> <name: string>',
    ],
  },
  {
    name: 'camerashake',
    permissionLevel: 1,
    overloads: [
      '<action: (add)> <target: playerTarget> [intensity: float 0..4] [seconds: float 0..] [shakeType: (positional|rotational)]',
      '<action: (stop)> [target: playerTarget]',
    ],
  },
  {
    name: 'fog',
    permissionLevel: 1,
    overloads: [
      '<target: playerTarget> <action: (push)> <fog: fog> <name: string>',
      '<target: playerTarget> <action: (pop|remove)> <name: string>',
    ],
  },
];
