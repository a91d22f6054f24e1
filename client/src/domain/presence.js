import {formatTimeOrDay} from './timeFormat';

const nameCollator = new Intl.Collator(undefined, {numeric: true});

/** Online users first. Talking does not affect the order, so no row moves when a key is pressed. */
export const sortUsers = users =>
  [...users].sort(
    (first, second) =>
      second.online - first.online ||
      nameCollator.compare(first.displayName, second.displayName),
  );

export const findDirectKey = (panel, userId) =>
  panel?.keys.find(key => key.targetUserId === userId);

/** Returns `talking`, `online` or `offline`; `unknown` without a connection, when `user` is stale. */
export const getPresenceStatus = (user, isConnected) => {
  if (!user || !isConnected) {
    return 'unknown';
  }
  if (!user.online) {
    return 'offline';
  }
  return user.talking ? 'talking' : 'online';
};

export const describePresence = (user, status, channelsById) => {
  if (status === 'talking') {
    const channelNames = user.talkingChannelIds.flatMap(
      channelId => channelsById[channelId]?.name ?? [],
    );
    return channelNames.length > 0
      ? `Talking on ${channelNames.join(', ')}`
      : 'Talking';
  }
  if (status === 'offline') {
    return user.lastSeenAt
      ? `Offline · last seen ${formatTimeOrDay(user.lastSeenAt)}`
      : 'Offline';
  }
  return status === 'online' ? 'Online' : 'Status unknown';
};

/** Returns the first letter or digit of the first and the last word of `name`, in any script. */
export const getInitials = name => {
  const [firstInitial = '', ...otherInitials] = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
};
