import {ConsoleEvent} from '@cuedial/protocol';
import {BusEvent} from '../eventBus.js';

/** Copying a panel to 200 users must cause one refetch in each console, not 200. */
const RESOURCE_BATCH_INTERVAL_MS = 50;

/** User and channel lists show key counts, which depend on panels. */
const RESOURCES_BY_BUS_EVENT = {
  [BusEvent.PANEL_CHANGED]: ['panels', 'users', 'channels'],
  [BusEvent.USER_CHANGED]: ['users'],
  [BusEvent.USER_DELETED]: ['users', 'channels'],
  [BusEvent.CHANNEL_CHANGED]: ['channels'],
  [BusEvent.CHANNEL_DELETED]: ['channels', 'recordings'],
  [BusEvent.FEED_SIGNAL_CHANGED]: ['channels'],
  [BusEvent.SETTINGS_CHANGED]: ['settings'],
  [BusEvent.RECORDINGS_CHANGED]: ['recordings'],
};

/** Tells the consoles which resources to refetch. */
export const announceResourceChanges = ({bus, broadcasts}) => {
  const pendingResources = new Set();
  const markResource = resource => {
    if (!pendingResources.has(resource)) {
      pendingResources.add(resource);
      setTimeout(() => {
        pendingResources.delete(resource);
        broadcasts.emit('console', ConsoleEvent.RESOURCE_CHANGED, {resource});
      }, RESOURCE_BATCH_INTERVAL_MS).unref();
    }
  };
  for (const [event, resources] of Object.entries(RESOURCES_BY_BUS_EVENT)) {
    bus.on(event, () => resources.forEach(markResource));
  }
};

/** Applies committed changes to the live state. */
export const subscribeToChanges = ({
  bus,
  connectionsByUserId,
  admission,
  connections,
  directory,
  graph,
  publisher,
  replies,
  ducking,
  presence,
}) => {
  const removeUser = userId => {
    directory.removeUser(userId);
    admission.removePanel(userId);
    publisher.markListeners(replies.removeUser(userId));
    presence.markUser(userId);
  };

  const updateUser = user => {
    directory.setUser(user);
    ducking.updateDucking(user.id);
    presence.markUser(user.id);
    if (user.role !== 'admin') {
      admission.revokeConsoleClients(user.id);
    }
  };

  bus.on(BusEvent.SESSIONS_REVOKED, admission.revokeSessions);
  bus.on(BusEvent.PANEL_CHANGED, ({panel}) => connections.applyPanel(panel));
  bus.on(BusEvent.USER_CHANGED, ({user}) =>
    user.disabled ? removeUser(user.id) : updateUser(user),
  );
  bus.on(BusEvent.USER_DELETED, ({userId}) => removeUser(userId));
  bus.on(BusEvent.CHANNEL_CHANGED, ({channel}) => {
    directory.setChannel(channel);
    presence.markChannels();
  });
  bus.on(BusEvent.CHANNEL_DELETED, ({channelId}) => {
    directory.removeChannel(channelId);
    presence.markChannels();
  });
  bus.on(BusEvent.SETTINGS_CHANGED, ({settings}) => {
    directory.setSettings(settings);
    [...connectionsByUserId.keys()].forEach(ducking.updateDucking);
  });
  bus.on(BusEvent.FEED_SIGNAL_CHANGED, ({channelId}) =>
    publisher.markListeners(graph.getHolderIds(channelId)),
  );
};
