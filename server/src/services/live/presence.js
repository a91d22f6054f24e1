import {ConsoleEvent, ServerEvent} from '@cuedial/protocol';

/** Presence goes to every user, so changes are batched and kept off the path of a key press. */
const BATCH_INTERVAL_MS = 100;

const NO_TARGETS = {channelIds: [], userIds: []};

/** The targets of direct talk are for administrators only. */
const redactUpdate = update => ({
  ...update,
  users: update.users.map(({talkingUserIds, ...user}) => user),
});

/** Publishes who is online, who is talking and where: a snapshot on connect, then changes. */
export const createPresence = ({
  directory,
  connectionsByUserId,
  broadcasts,
  users,
  logger,
}) => {
  const targetsByUserId = new Map();
  const changedUserIds = new Set();
  let pendingWrites = Promise.resolve();
  let haveChannelsChanged = false;
  let batchTimer = null;

  const describeUser = userId => {
    const {displayName, role, locationLabel, lastSeenAt} =
      directory.getUser(userId);
    const {channelIds, userIds} = targetsByUserId.get(userId) ?? NO_TARGETS;
    return {
      userId,
      displayName,
      role,
      online: connectionsByUserId.has(userId),
      talking: targetsByUserId.has(userId),
      talkingChannelIds: channelIds,
      talkingUserIds: userIds,
      locationLabel,
      lastSeenAt,
    };
  };

  const publishBatch = () => {
    const userIds = [...changedUserIds];
    const update = {
      snapshot: false,
      users: userIds.filter(directory.getUser).map(describeUser),
      removedUserIds: userIds.filter(userId => !directory.getUser(userId)),
      ...(haveChannelsChanged && {channels: directory.listPartylines()}),
    };
    changedUserIds.clear();
    haveChannelsChanged = false;
    batchTimer = null;
    broadcasts.emit('app', ServerEvent.PRESENCE_UPDATE, redactUpdate(update));
    broadcasts.emit('console', ConsoleEvent.PRESENCE_UPDATE, update);
  };

  const scheduleBatch = () => {
    batchTimer ??= setTimeout(publishBatch, BATCH_INTERVAL_MS).unref();
  };

  const markUser = userId => {
    changedUserIds.add(userId);
    scheduleBatch();
  };

  const getConsoleSnapshot = () => ({
    snapshot: true,
    users: directory.listUserIds().map(describeUser),
    removedUserIds: [],
    channels: directory.listPartylines(),
  });

  return {
    markUser,
    getConsoleSnapshot,
    getAppSnapshot: () => redactUpdate(getConsoleSnapshot()),

    markChannels() {
      haveChannelsChanged = true;
      scheduleBatch();
    },

    setTalkTargets(userId, targets) {
      if (targets.channelIds.length + targets.userIds.length > 0) {
        targetsByUserId.set(userId, targets);
      } else {
        targetsByUserId.delete(userId);
      }
      markUser(userId);
    },

    /** Call when `userId` connects or disconnects. Nothing waits for the database write. */
    recordLastSeen(userId) {
      const date = new Date();
      directory.updateUser(userId, {lastSeenAt: date.toISOString()});
      markUser(userId);
      const write = users
        .saveLastSeen(userId, date)
        .catch(error =>
          logger.warn({err: error, userId}, 'Failed to save lastSeenAt'),
        );
      pendingWrites = pendingWrites.then(() => write);
    },

    async saveLocationLabel({userId}, request) {
      const locationLabel = request.locationLabel ?? '';
      await users.saveLocationLabel(userId, locationLabel);
      directory.updateUser(userId, {locationLabel});
      markUser(userId);
    },

    waitForWrites: () => pendingWrites,
  };
};
