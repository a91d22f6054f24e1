import {LIMITS, getTargetUserIds} from '@cuedial/protocol';
import {exceedsFeedLimit, getListeningKeys} from './keySettings';
import {isProgramKey} from './panelRules';

/** What a key is signalling. The theme maps each tone to colours. */
export const KeyTone = Object.freeze({
  IDLE: 'idle',
  INERT: 'inert',
  MUTED: 'muted',
  ARMED: 'armed',
  LIVE: 'live',
  /** Live, but less prominent: a status line, or a member of an open group key. */
  LIVE_SECONDARY: 'liveSecondary',
  LISTENING: 'listening',
  TALLY: 'tally',
  ALERT: 'alert',
});

const MAX_LISTED_NAME_COUNT = 2;

export const formatPercent = level => `${Math.round(level * 100)}%`;

const formatDucking = duckDb => `Lowered ${Math.abs(duckDb)} dB`;

/** Returns '' for no users, then 'A', 'A, B' and 'A +2'. */
export const formatUserNames = (userIds, usersById) => {
  const names = userIds.map(id => usersById[id]?.displayName ?? 'Someone');
  return names.length > MAX_LISTED_NAME_COUNT
    ? `${names[0]} +${names.length - 1}`
    : names.join(', ');
};

const findById = (records, id) => records.find(record => record.id === id);

export const isTalent = (panel, userId) =>
  findById(panel.users, userId)?.role === 'talent';

const isGroupMember = (key, groupKey) =>
  (key.type === 'channel' &&
    groupKey.targetChannelIds.includes(key.targetChannelIds[0])) ||
  (key.type === 'direct' && groupKey.targetUserIds.includes(key.targetUserId));

/** Returns an open group key that reaches the target of `key`, or undefined. */
export const findOpenGroupKey = (key, panel, openKeyIds) =>
  panel.keys.find(
    groupKey =>
      groupKey.type === 'group' &&
      openKeyIds.includes(groupKey.id) &&
      isGroupMember(key, groupKey),
  );

/** A talk-only group key shows no tally: it would light for every talker on all its channels. */
export const getTalkerIds = (key, tally) =>
  tally && (key.canListen || key.type !== 'group') ? tally.talkerIds : [];

export const isBlockedByFeedLimit = (key, panel, settings) =>
  isProgramKey(key) &&
  exceedsFeedLimit([...getListeningKeys(settings, panel), key]);

/** Returns the properties of `key` that change only with the panel. */
export const getKeyTraits = (key, panel) => {
  const channels = key.targetChannelIds.map(id => findById(panel.channels, id));
  const users = getTargetUserIds(key).map(id => findById(panel.users, id));
  // Direct talk to a talent is IFB talk, which ignores the listen switch and the volume.
  const isAlwaysHeard = key.type === 'direct' && isTalent(panel, panel.userId);
  return {
    kind: isTalent(panel, key.targetUserId) ? 'ifb' : key.type,
    targetNames: [
      ...channels.map(channel => channel.name),
      ...users.map(user => user.displayName),
    ].join(', '),
    isRecording: channels.some(channel => channel.recording),
    isAlwaysHeard,
    canTalk: key.canTalk,
    canCall: !isProgramKey(key),
    hasListenControls: key.canListen && !isAlwaysHeard,
  };
};

const createSummary = (tone, text) => ({tone, text});

const describeIdleKey = status => {
  const {kind} = status;
  if (!status.canTalk && !status.hasListenControls && !status.isAlwaysHeard) {
    return 'No audio';
  }
  if (kind === 'program') {
    return status.isBlockedByFeedLimit
      ? `Off · ${LIMITS.maxProgramFeedsHeard} feeds at most`
      : 'Program';
  }
  if (kind === 'group') {
    return status.targetNames;
  }
  if (kind === 'channel') {
    return status.canTalk ? 'Partyline' : 'Listen only';
  }
  return [
    kind === 'ifb' ? 'IFB' : 'Direct',
    status.isTargetOnline && 'online',
    status.isTargetOffline && 'offline',
  ]
    .filter(Boolean)
    .join(' · ');
};

/** Returns `{tone, text}` for the status line of a grid tile. `status` is from `useKeyStatus`. */
export const summarizeTile = status => {
  if (status.callerName) {
    return createSummary(KeyTone.ALERT, `${status.callerName} is calling`);
  }
  if (status.talkerNames) {
    return createSummary(KeyTone.TALLY, status.talkerNames);
  }
  if (status.isIfbInUse) {
    return createSummary(KeyTone.ALERT, 'IFB · in use');
  }
  if (status.isOpen) {
    const text = status.isLatched ? 'Latched' : 'Talking';
    return status.isTargetOffline
      ? createSummary(KeyTone.ALERT, `${text} · offline`)
      : createSummary(KeyTone.LIVE_SECONDARY, text);
  }
  if (status.openGroupLabel) {
    return createSummary(
      KeyTone.LIVE_SECONDARY,
      `Via ${status.openGroupLabel}`,
    );
  }
  if (status.isSignalMissing) {
    return createSummary(KeyTone.ALERT, 'No signal');
  }
  return status.duckDb
    ? createSummary(KeyTone.ALERT, formatDucking(status.duckDb))
    : createSummary(KeyTone.IDLE, describeIdleKey(status));
};

const describeClosedTalkSegment = status => {
  if (status.isIfbInUse) {
    return 'IFB in use';
  }
  if (status.isTargetOffline) {
    return 'Offline';
  }
  if (status.isArmed) {
    return 'Armed';
  }
  if (status.isTargetOnline) {
    return status.kind === 'ifb' ? 'IFB online' : 'Online';
  }
  return status.kind === 'group' ? 'Group' : '';
};

/** Returns `{tone, text}` for the upper half of a dial key. */
export const summarizeTalkSegment = status => {
  if (status.isOpen) {
    const text = status.isTargetOffline ? 'Offline' : 'Talking';
    return createSummary(KeyTone.LIVE, status.callerName ? 'Calling' : text);
  }
  if (status.callerName) {
    return createSummary(KeyTone.ALERT, 'Calling');
  }
  if (status.openGroupLabel) {
    return createSummary(KeyTone.LIVE_SECONDARY, 'Via group');
  }
  if (!status.canTalk) {
    return createSummary(
      KeyTone.INERT,
      status.kind === 'program' ? 'Program' : 'No talk',
    );
  }
  return createSummary(
    status.isArmed ? KeyTone.ARMED : KeyTone.IDLE,
    describeClosedTalkSegment(status),
  );
};

/** Returns `{tone, text}` for the lower half of a dial key. */
export const summarizeListenSegment = (status, volume) => {
  if (!status.hasListenControls && !status.isAlwaysHeard) {
    return createSummary(KeyTone.INERT, status.talkerNames || 'No listen');
  }
  if (status.talkerNames) {
    return createSummary(KeyTone.TALLY, status.talkerNames);
  }
  if (status.isAlwaysHeard) {
    return createSummary(KeyTone.LISTENING, 'Always on');
  }
  if (!status.isListening) {
    return createSummary(
      KeyTone.MUTED,
      status.isBlockedByFeedLimit ? 'Feed limit' : 'Off',
    );
  }
  if (status.isSignalMissing) {
    return createSummary(KeyTone.ALERT, 'No signal');
  }
  return status.duckDb
    ? createSummary(KeyTone.ALERT, 'Lowered')
    : createSummary(KeyTone.LISTENING, formatPercent(volume));
};

/** Returns why the program keys `keyIds` are lowered or silent, or null if they play normally. */
export const describeProgramAlert = (keyIds, {tallyByKeyId, duckDb}) => {
  if (keyIds.length === 0) {
    return 'No feed assigned';
  }
  const silentCount = keyIds.filter(id => !tallyByKeyId[id]?.hasSignal).length;
  if (silentCount === keyIds.length) {
    return 'No signal';
  }
  if (duckDb) {
    return formatDucking(duckDb);
  }
  return silentCount > 0
    ? `No signal on ${silentCount} of ${keyIds.length}`
    : null;
};
