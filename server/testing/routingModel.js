import {REPLY_KEY_ID} from '@cuedial/protocol';
import fc from 'fast-check';

export const USER_IDS = ['user0', 'user1', 'user2', 'talent0', 'talent1'];
export const PARTYLINE_IDS = ['partyline0', 'partyline1', 'partyline2'];
const PROGRAM_IDS = ['program0', 'program1'];

const isTalent = userId => userId.startsWith('talent');

/** Builds a panel from partial keys; key n has the id `key<n>`. A user's id implies their role. */
export const buildPanel = (userId, keys, version = 1) => ({
  userId,
  version,
  keys: keys.map((key, index) => ({
    id: `key${index}`,
    type: 'channel',
    targetChannelIds: [],
    targetUserId: null,
    targetUserIds: [],
    canTalk: key.type !== 'program',
    canListen: true,
    ...key,
  })),
  users: USER_IDS.map(id => ({id, role: isTalent(id) ? 'talent' : 'crew'})),
});

const createKeyArbitrary = (type, targets) =>
  fc.record({
    type: fc.constant(type),
    canListen: fc.constantFrom(true, true, true, false),
    ...targets,
  });

export const keyArbitrary = fc.oneof(
  createKeyArbitrary('channel', {
    targetChannelIds: fc.tuple(fc.constantFrom(...PARTYLINE_IDS)),
  }),
  createKeyArbitrary('program', {
    targetChannelIds: fc.tuple(fc.constantFrom(...PROGRAM_IDS)),
  }),
  createKeyArbitrary('direct', {targetUserId: fc.constantFrom(...USER_IDS)}),
  createKeyArbitrary('group', {
    targetChannelIds: fc.subarray(PARTYLINE_IDS),
    targetUserIds: fc.subarray(USER_IDS),
  }),
);

const listKeyIds = keys => keys.map(key => key.id);

/**
 * The listening rules by brute force, sharing no code with the routing graph.
 * `users` maps a user id to `{panel, listenKeyIds, targetIds}`.
 *
 * @returns `{kind, keyIds}` by source id.
 */
export const computeExpectedSources = (users, listenerId) => {
  const {panel, listenKeyIds} = users.get(listenerId);
  const listeningKeys = panel.keys.filter(
    key => key.canListen && listenKeyIds.includes(key.id),
  );
  const sources = {};

  for (const programId of PROGRAM_IDS) {
    const keys = listeningKeys.filter(
      key => key.targetChannelIds[0] === programId,
    );
    if (keys.length > 0) {
      sources[programId] = {kind: 'program', keyIds: listKeyIds(keys)};
    }
  }
  for (const [talkerId, {targetIds}] of users) {
    const partylineKeyIds = listKeyIds(
      listeningKeys.filter(key =>
        key.targetChannelIds.some(channelId => targetIds.includes(channelId)),
      ),
    );
    let directKeyIds = [];
    if (targetIds.includes(listenerId)) {
      const isForTalker = key => key.targetUserId === talkerId;
      const usableKeys = isTalent(listenerId) ? panel.keys : listeningKeys;
      directKeyIds = panel.keys.some(isForTalker)
        ? listKeyIds(usableKeys.filter(isForTalker))
        : [REPLY_KEY_ID];
    }
    const keyIds = [...directKeyIds, ...partylineKeyIds].sort();
    if (talkerId !== listenerId && keyIds.length > 0) {
      const directKind = isTalent(listenerId) ? 'ifb' : 'direct';
      const kind = directKeyIds.length > 0 ? directKind : 'partyline';
      sources[talkerId] = {kind, keyIds};
    }
  }
  return sources;
};

/** As `computeExpectedSources`; returns `{talkerIds, ifbInUse}` by the id of each active key. */
export const computeExpectedTally = (users, listenerId) => {
  const findTalkerIds = predicate =>
    [...users]
      .filter(
        ([id, {targetIds}]) => id !== listenerId && predicate(targetIds, id),
      )
      .map(([id]) => id)
      .sort();
  const entries = users.get(listenerId).panel.keys.map(key => [
    key.id,
    {
      talkerIds: findTalkerIds((targetIds, talkerId) =>
        key.targetUserId === talkerId
          ? targetIds.includes(listenerId)
          : key.targetChannelIds.some(id => targetIds.includes(id)),
      ),
      ifbInUse:
        findTalkerIds(targetIds =>
          [key.targetUserId, ...key.targetUserIds].some(
            id => targetIds.includes(id) && isTalent(id),
          ),
        ).length > 0,
    },
  ]);
  entries.push([
    REPLY_KEY_ID,
    {
      talkerIds: findTalkerIds(targetIds => targetIds.includes(listenerId)),
      ifbInUse: false,
    },
  ]);
  return Object.fromEntries(
    entries.filter(([, tally]) => tally.talkerIds.length > 0 || tally.ifbInUse),
  );
};
