import {ClientEvent, ServerEvent} from '@cuedial/protocol';
import {findKey} from '../domain/panelRules';
import {useCallStore} from '../stores/callStore';
import {usePanelStore} from '../stores/panelStore';
import {usePresenceStore} from '../stores/presenceStore';

const FLASH_DURATION_MS = 5000;
const VIBRATION_PATTERN_MS = [0, 300, 150, 300, 150, 300];

const findPanelKey = keyId => findKey(usePanelStore.getState().panel, keyId);

const buildCallNotice = ({fromUserId, toKeyTarget}) => {
  const {usersById, channelsById} = usePresenceStore.getState();
  const callerName = usersById[fromUserId]?.displayName ?? 'Someone';
  const channel = channelsById[toKeyTarget];
  return {
    title: `${callerName} is calling`,
    detail: channel ? `On ${channel.name}` : 'Direct call',
    tone: 'warning',
  };
};

export const createCallService = ({platform, realtime, notices}) => {
  const flashTimersByKeyId = new Map();
  const keyDisplays = new Set();

  const stopFlash = keyId => {
    clearTimeout(flashTimersByKeyId.get(keyId));
    flashTimersByKeyId.delete(keyId);
    useCallStore.setState(state => {
      const {[keyId]: endedCall, ...callsByKeyId} = state.callsByKeyId;
      return {callsByKeyId};
    });
  };

  const startFlash = (keyId, fromUserId) => {
    clearTimeout(flashTimersByKeyId.get(keyId));
    flashTimersByKeyId.set(
      keyId,
      setTimeout(() => stopFlash(keyId), FLASH_DURATION_MS),
    );
    useCallStore.setState(({callsByKeyId}) => ({
      callsByKeyId: {...callsByKeyId, [keyId]: {fromUserId}},
    }));
  };

  realtime.subscribe(ServerEvent.CALL, call => {
    const keyIds = call.keyIds.filter(findPanelKey);
    keyIds.forEach(keyId => startFlash(keyId, call.fromUserId));
    platform.playVibration(VIBRATION_PATTERN_MS);
    const isFlashVisible = [...keyDisplays].some(({isKeyVisible}) =>
      keyIds.some(isKeyVisible),
    );
    if (!isFlashVisible) {
      notices.showNotice(buildCallNotice(call));
    }
  });

  return {
    /** Reports the outcome in a notice and never rejects. */
    async sendCall(keyId) {
      const key = findPanelKey(keyId);
      if (!key) {
        return;
      }
      try {
        const {recipientCount} = await realtime.sendRequest(
          ClientEvent.CALL_SEND,
          {
            keyId,
          },
        );
        notices.showNotice(
          recipientCount === 0
            ? {title: `Nobody on ${key.label} is online`, tone: 'warning'}
            : {title: `Calling ${key.label}`, tone: 'info'},
        );
      } catch (error) {
        notices.showNotice({
          title: `Could not call ${key.label}`,
          detail: error.message,
          tone: 'error',
        });
      }
    },

    /** Responds to a tap on a control of `key` that only takes a long press. */
    showCallHint: key =>
      notices.showNotice({
        title: `Press and hold to call ${key.label}`,
        tone: 'info',
      }),

    /**
     * Declares that keys are on screen until the returned function is called. A call needs no
     * notice if `isKeyVisible(keyId)` holds for a key that it flashes.
     */
    registerKeyDisplay(isKeyVisible = () => true) {
      const display = {isKeyVisible};
      keyDisplays.add(display);
      return () => {
        keyDisplays.delete(display);
      };
    },

    stop() {
      [...flashTimersByKeyId.keys()].forEach(stopFlash);
    },
  };
};
