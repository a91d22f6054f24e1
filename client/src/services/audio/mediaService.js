import {ClientEvent, ProtocolError, ServerEvent} from '@cuedial/protocol';
import {useAudioStore} from '../../stores/audioStore';
import {
  SessionState,
  selectIsOnline,
  useSessionStore,
} from '../../stores/sessionStore';
import {createMediaConnection} from './mediaConnection';

const RETRY_DELAY_MS = 500;

/**
 * Keeps a media connection while the socket is connected, and moves the session between online and
 * reconnecting. The relay rejects ICE restarts, so every recovery is a new connection.
 */
export const createMediaService = ({platform, realtime, microphone, mixer}) => {
  /** `{connection}`: one object per attempt, so that late results can be told apart. */
  let currentAttempt = null;
  // On iOS, closing the last connection stops the audio unit, and a locked phone then suspends the
  // app. A lost connection therefore stays open, muted, until its replacement has answered.
  const retiredConnections = [];
  let retryTimer = null;
  let subscriptions = [];

  const closeRetiredConnections = (keepCount = 0) =>
    retiredConnections
      .splice(keepCount)
      .forEach(connection => connection.close());

  const abandonAttempt = () => {
    const connection = currentAttempt?.connection;
    currentAttempt = null;
    clearTimeout(retryTimer);
    if (selectIsOnline(useSessionStore.getState())) {
      useSessionStore.setState({state: SessionState.RECONNECTING});
    }
    mixer.setOutputs([]);
    if (connection) {
      connection.retireConnection();
      retiredConnections.push(connection);
      closeRetiredConnections(1);
    }
  };

  const handleFailure = ({isUnreachable}) => {
    useSessionStore.setState({isMediaBlocked: isUnreachable});
    reconnectMedia();
  };

  const negotiateConnection = async attempt => {
    const offer = await realtime.sendRequest(ClientEvent.MEDIA_CONNECT, {});
    if (attempt !== currentAttempt) {
      return;
    }
    attempt.connection = createMediaConnection({
      webrtc: platform.webrtc,
      microphoneTrack: microphone.getTrack(),
      onConnected: () =>
        useSessionStore.setState({
          state: SessionState.ONLINE,
          isMediaBlocked: false,
        }),
      onFailed: handleFailure,
    });
    const sdp = await attempt.connection.answerOffer(offer.sdp);
    if (attempt !== currentAttempt) {
      return;
    }
    mixer.setOutputs(attempt.connection.getOutputs());
    closeRetiredConnections();
    await realtime.sendRequest(ClientEvent.MEDIA_ANSWER, {sdp});
  };

  const reconnectMedia = () => {
    abandonAttempt();
    if (!realtime.isConnected()) {
      return;
    }
    const attempt = {connection: null};
    currentAttempt = attempt;
    negotiateConnection(attempt).catch(error => {
      if (attempt !== currentAttempt) {
        return;
      }
      if (!(error instanceof ProtocolError)) {
        platform.crashReporter.captureError(error);
      }
      abandonAttempt();
      retryTimer = setTimeout(reconnectMedia, RETRY_DELAY_MS);
    });
  };

  const handleSocketDisconnect = () => {
    abandonAttempt();
    useSessionStore.setState({isMediaBlocked: false});
  };

  return {
    reconnectMedia,

    /** Resolves to the microphone's linear peak level, which is measured while it is closed too. */
    getInputLevel: async () => currentAttempt?.connection?.getInputLevel() ?? 0,

    start() {
      subscriptions = [
        realtime.subscribe('connect', reconnectMedia),
        realtime.subscribe('disconnect', handleSocketDisconnect),
        realtime.subscribe(ServerEvent.MEDIA_CLOSED, reconnectMedia),
        useAudioStore.subscribe(({hasMicrophoneAccess}, previous) => {
          if (hasMicrophoneAccess !== previous.hasMicrophoneAccess) {
            reconnectMedia();
          }
        }),
      ];
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      abandonAttempt();
      closeRetiredConnections();
    },
  };
};
