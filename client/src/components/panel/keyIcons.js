/** Icon names by the `kind` of `getKeyTraits`. */
export const KEY_ICONS = Object.freeze({
  channel: 'forum',
  group: 'account-multiple',
  direct: 'account',
  ifb: 'ear-hearing',
  program: 'broadcast',
});
