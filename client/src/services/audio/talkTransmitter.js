import {ClientEvent} from '@cuedial/protocol';

/** How long an open microphone may stay open while a `talk:stop` is unacknowledged. */
export const STOP_GRACE_MS = 150;

/**
 * Mirrors the open keys to the server and to the microphone.
 *
 * Signalling can stall while audio flows, and a released key must not hear what is said next. So
 * while a `talk:stop` is unacknowledged, a closed microphone stays closed and an open one mutes
 * after `STOP_GRACE_MS`.
 */
export const createTalkTransmitter = ({
  realtime,
  microphone,
  onStartFailed,
}) => {
  const pendingStops = new Set();
  let openKeyIds = [];
  let isMicrophoneOpen = false;

  const updateMicrophone = () => {
    const isBlocked = [...pendingStops].some(
      stop => stop.isOverdue || !isMicrophoneOpen,
    );
    isMicrophoneOpen = openKeyIds.length > 0 && !isBlocked;
    microphone.setOpen(isMicrophoneOpen);
  };

  const sendStop = async (keyIds, immediate) => {
    const pendingStop = {isOverdue: false};
    pendingStops.add(pendingStop);
    updateMicrophone();
    const graceTimer = setTimeout(() => {
      pendingStop.isOverdue = true;
      updateMicrophone();
    }, STOP_GRACE_MS);
    try {
      await realtime.sendRequest(ClientEvent.TALK_STOP, {keyIds, immediate});
    } catch {
      // The server may still have `keyIds` open. It ends a socket's talk when the socket closes.
      if (realtime.isConnected()) {
        realtime.reconnectSocket();
      }
    }
    clearTimeout(graceTimer);
    pendingStops.delete(pendingStop);
    updateMicrophone();
  };

  return {
    /** `isSafetyClosure` tells the relay to forward no trailing packet. */
    setOpenKeys(keyIds, {panelVersion, replyUserId, isSafetyClosure}) {
      const closedKeyIds = openKeyIds.filter(id => !keyIds.includes(id));
      const openedKeyIds = keyIds.filter(id => !openKeyIds.includes(id));
      openKeyIds = keyIds;
      if (closedKeyIds.length > 0) {
        sendStop(closedKeyIds, isSafetyClosure);
      }
      if (openedKeyIds.length > 0) {
        updateMicrophone();
        realtime
          .sendRequest(ClientEvent.TALK_START, {
            keyIds: openedKeyIds,
            panelVersion,
            replyUserId,
          })
          .catch(onStartFailed);
      }
    },
  };
};
