import {EventEmitter} from 'node:events';
import {TalkRevokedReason} from '@cuedial/protocol';
import {RelayEvent} from '../../media/relayClient.js';
import {createRoutingGraph} from '../../media/routing/routingGraph.js';
import {createAdmission} from './admission.js';
import {announceResourceChanges, subscribeToChanges} from './busHandlers.js';
import {createCalls} from './calls.js';
import {createConnections} from './connections.js';
import {createDirectory} from './directory.js';
import {createDucking} from './ducking.js';
import {createMediaSignalling} from './mediaSignalling.js';
import {createPresence} from './presence.js';
import {createReplies} from './replies.js';
import {createRoutingPublisher} from './routingPublisher.js';
import {createTalk} from './talk.js';
import {createTally} from './tally.js';

/** Each component receives the service's dependencies and the components created before it. */
const createComponents = dependencies => {
  const context = {
    ...dependencies,
    connectionsByUserId: new Map(),
    broadcasts: new EventEmitter(),
    graph: createRoutingGraph(),
    directory: createDirectory(),
  };
  context.presence = createPresence(context);
  context.admission = createAdmission(context);
  context.ducking = createDucking(context);
  context.replies = createReplies(context);
  context.tally = createTally(context);
  context.publisher = createRoutingPublisher(context);
  context.talk = createTalk(context);
  context.media = createMediaSignalling(context);
  context.calls = createCalls(context);
  context.connections = createConnections(context);
  return context;
};

/**
 * The state of the running show: connections, talk, tally, ducking, presence and media peers.
 * It is held in memory and updated from the event bus. Only handshakes and location labels wait
 * for the database, so an outage affects no established connection and no key press.
 */
export const createLiveService = async dependencies => {
  const {relay, users, channels, settings} = dependencies;
  const context = createComponents(dependencies);
  const {connectionsByUserId, directory, admission, connections} = context;
  const {talk, media, presence} = context;

  (await users.listUsers())
    .filter(user => !user.disabled)
    .forEach(directory.setUser);
  (await channels.listChannels()).forEach(directory.setChannel);
  directory.setSettings(await settings.getSettings());

  subscribeToChanges(context);
  announceResourceChanges(context);
  relay.on(RelayEvent.PEER_CLOSED, media.handlePeerClosed);
  relay.on(RelayEvent.SIGNAL_CHANGED, media.handleSignalChanged);
  relay.on(RelayEvent.EXITED, media.handleRelayExited);

  return {
    /** Emits 'app' or 'console' with `(event, payload)` for every socket of that namespace. */
    broadcasts: context.broadcasts,

    authenticateApp: admission.authenticateApp,
    openApp: connections.openApp,
    closeApp: connections.closeApp,
    authenticateConsole: admission.authenticateConsole,
    openConsole: connections.openConsole,
    closeConsole: admission.removeClient,

    startTalk(connection, request) {
      media.expectSignal(connection);
      return talk.startTalk(connection, request);
    },
    stopTalk: talk.stopTalk,
    setListenKeys: connections.setListenKeys,
    sendCall: context.calls.sendCall,
    saveLocationLabel: presence.saveLocationLabel,
    connectMedia: media.connectMedia,
    acceptAnswer: media.acceptAnswer,

    /** Returns the connection's user with their current name and role. */
    getUser: ({userId, session}) => ({
      ...session.user,
      ...directory.getUser(userId),
    }),

    /** Resolves once the relay forwards nothing more from `userId`. */
    async closeMicrophone(userId) {
      const connection = connectionsByUserId.get(userId);
      if (connection) {
        await talk.revokeTalk(connection, TalkRevokedReason.ADMINISTRATOR);
      }
    },

    emitToUsers(userIds, event, payload) {
      for (const userId of userIds) {
        connectionsByUserId.get(userId)?.emit(event, payload);
      }
    },

    /** Call after the socket server has closed. */
    async close() {
      admission.close();
      await presence.waitForWrites();
    },
  };
};
