/** The permissions of `inputpermission` and of the `haspermission` selector key. */
export const INPUT_PERMISSIONS: ReadonlyMap<string, { since?: string }> = new Map([
  ['camera', {}],
  ['movement', {}],
  ['jump', { since: '1.21.50' }],
  ['lateral_movement', { since: '1.21.50' }],
  ['sneak', { since: '1.21.50' }],
  ['dismount', { since: '1.21.50' }],
  ['mount', { since: '1.21.50' }],
  ['move_backward', { since: '1.21.50' }],
  ['move_forward', { since: '1.21.50' }],
  ['move_left', { since: '1.21.50' }],
  ['move_right', { since: '1.21.50' }],
]);
