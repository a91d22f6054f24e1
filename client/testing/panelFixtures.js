/** A channel key whose id is its label and whose target is `channel-<id>`. */
export const createKey = (id, overrides) => ({
  id,
  label: id,
  type: 'channel',
  targetChannelIds: [`channel-${id}`],
  targetUserId: null,
  targetUserIds: [],
  talkMode: 'both',
  canTalk: true,
  canListen: true,
  ...overrides,
});

export const createProgramKey = id =>
  createKey(id, {type: 'program', canTalk: false});

export const createPanel = (keys, overrides) => ({
  id: 'panel',
  userId: 'owner',
  layout: 'grid',
  version: 1,
  keys,
  channels: [],
  users: [{id: 'owner', displayName: 'Director', role: 'crew'}],
  ...overrides,
});
