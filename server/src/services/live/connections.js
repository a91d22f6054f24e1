import {
  ConsoleEvent,
  ErrorCode,
  LIMITS,
  ProtocolError,
  ServerEvent,
  TalkRevokedReason,
} from '@cuedial/protocol';
import {createTalkGate} from './talkGate.js';

/**
 * The lifecycle of connections. An app's connection is its client (see `createAdmission`) with a
 * `userId`, a talk `gate` and a media `peer`; a user has at most one.
 */
export const createConnections = ({
  connectionsByUserId,
  admission,
  graph,
  publisher,
  talk,
  ducking,
  presence,
  media,
}) => {
  const closeApp = connection => {
    const {userId} = connection;
    if (connectionsByUserId.get(userId) !== connection) {
      return;
    }
    talk.closeAllKeys(connection);
    media.closePeer(connection);
    ducking.clearDucking(userId);
    graph.removePanel(userId);
    connectionsByUserId.delete(userId);
    admission.removeClient(connection);
    presence.recordLastSeen(userId);
  };

  /** Returns the connection of an authenticated client, or null if it was refused. */
  const openApp = client => {
    const {user} = client.session;
    const connection = {...client, userId: user.id, gate: null, peer: null};
    if (!admission.admitClient(connection)) {
      return null;
    }
    // After a network change, a phone reconnects before its previous socket has timed out.
    connectionsByUserId.get(user.id)?.disconnect();

    const panel = admission.getPanel(user.id);
    connection.gate = createTalkGate(panel);
    connectionsByUserId.set(user.id, connection);
    graph.setPanel(panel);
    presence.recordLastSeen(user.id);
    connection.emit(ServerEvent.PANEL_VERSION, {version: panel.version});
    connection.emit(ServerEvent.PRESENCE_UPDATE, presence.getAppSnapshot());
    ducking.updateDucking(user.id);
    publisher.markListeners([user.id]);
    return connection;
  };

  /** As `openApp`, for the console namespace. */
  const openConsole = client => {
    const connection = {...client, isConsole: true};
    if (!admission.admitClient(connection)) {
      return null;
    }
    connection.emit(
      ConsoleEvent.PRESENCE_UPDATE,
      presence.getConsoleSnapshot(),
    );
    return connection;
  };

  const applyPanel = panel => {
    const connection = connectionsByUserId.get(panel.userId);
    admission.storePanel(panel);
    if (!connection || panel.version <= connection.gate.getPanel().version) {
      return;
    }
    graph.setPanel(panel);
    if (!connection.gate.replacePanel(panel)) {
      talk.revokeTalk(connection, TalkRevokedReason.PANEL_CHANGED);
    }
    connection.emit(ServerEvent.PANEL_VERSION, {version: panel.version});
    ducking.updateDucking(panel.userId);
    publisher.markListeners([panel.userId]);
  };

  const setListenKeys = ({userId, gate}, {keyIds}) => {
    const keys = gate.getPanel().keys.filter(key => keyIds.includes(key.id));
    const feedIds = new Set(
      keys
        .filter(key => key.type === 'program' && key.canListen)
        .flatMap(key => key.targetChannelIds),
    );
    if (feedIds.size > LIMITS.maxProgramFeedsHeard) {
      throw new ProtocolError(
        ErrorCode.LIMIT_EXCEEDED,
        `You can listen to at most ${LIMITS.maxProgramFeedsHeard} program feeds at once`,
      );
    }
    graph.setListenKeys(
      userId,
      keys.map(key => key.id),
    );
    publisher.markListeners([userId]);
    return publisher.waitUntilApplied();
  };

  return {openApp, closeApp, openConsole, applyPanel, setListenKeys};
};
