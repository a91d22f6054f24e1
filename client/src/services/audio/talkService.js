import {
  ErrorCode,
  REPLY_KEY_ID,
  ServerEvent,
  TalkRevokedReason,
} from '@cuedial/protocol';
import {ClosureReason} from '../../domain/closureReason';
import {getArmedKeys} from '../../domain/keySettings';
import {isUnsafePanelChange, reduceTalkState} from '../../domain/talkState';
import {useAudioStore} from '../../stores/audioStore';
import {usePanelStore} from '../../stores/panelStore';
import {SessionState, useSessionStore} from '../../stores/sessionStore';
import {useSettingsStore} from '../../stores/settingsStore';
import {useTalkStore} from '../../stores/talkStore';
import {createTalkTransmitter} from './talkTransmitter';

const CLOSURE_VIBRATION_MS = [0, 250];

const CLOSURE_REASON_BY_SERVER_CODE = {
  [TalkRevokedReason.ADMINISTRATOR]: ClosureReason.ADMINISTRATOR,
  [TalkRevokedReason.PANEL_CHANGED]: ClosureReason.PANEL_CHANGED,
  [TalkRevokedReason.MEDIA_LOST]: ClosureReason.CONNECTION_LOST,
  [ErrorCode.STALE_PANEL]: ClosureReason.PANEL_CHANGED,
  [ErrorCode.UNKNOWN_KEY]: ClosureReason.PANEL_CHANGED,
  [ErrorCode.UNAVAILABLE]: ClosureReason.CONNECTION_LOST,
};

/** Returns the `ClosureReason` that rules out talk at the moment, or null. */
const findBlockingReason = () => {
  const {state} = useSessionStore.getState();
  const {hasMicrophoneAccess, isInterrupted} = useAudioStore.getState();
  if (state !== SessionState.ONLINE) {
    return state === SessionState.RECONNECTING
      ? ClosureReason.CONNECTION_LOST
      : ClosureReason.SIGNED_OUT;
  }
  if (isInterrupted) {
    return ClosureReason.AUDIO_INTERRUPTED;
  }
  return hasMicrophoneAccess ? null : ClosureReason.MICROPHONE_UNAVAILABLE;
};

const getTalkContext = () => {
  const {panel, replyUserId} = usePanelStore.getState();
  if (!panel || findBlockingReason()) {
    return {isAvailable: false};
  }
  const armedKeyIds = getArmedKeys(useSettingsStore.getState(), panel).map(
    key => key.id,
  );
  return {isAvailable: true, panel, armedKeyIds, replyUserId};
};

/** Feeds every talk input and every cause of a safety closure through `reduceTalkState`. */
export const createTalkService = ({
  platform,
  realtime,
  microphone,
  notices,
}) => {
  let subscriptions = [];
  let hideClosureNotice = null;

  const dispatchAction = action => {
    const context = getTalkContext();
    const state = reduceTalkState(useTalkStore.getState(), action, context);
    // Audio first: the store's subscribers render.
    transmitter.setOpenKeys(state.openKeyIds, {
      panelVersion: context.panel?.version,
      replyUserId: state.holds[REPLY_KEY_ID]?.replyUserId,
      isSafetyClosure: action.type === 'closeAll' || !context.isAvailable,
    });
    useTalkStore.setState(state, true);
    if (state.openKeyIds.length > 0) {
      hideClosureNotice?.();
    }
  };

  const stopTalk = () => dispatchAction({type: 'closeAll'});

  /** Clears every input and suspends VOX. `reason` is a `ClosureReason`. */
  const closeForSafety = reason => {
    const wasLive = useTalkStore.getState().openKeyIds.length > 0;
    stopTalk();
    if (wasLive) {
      platform.playVibration(CLOSURE_VIBRATION_MS);
      hideClosureNotice = notices.showNotice({
        title: 'Microphone closed',
        detail: reason,
        tone: 'warning',
      });
    }
  };

  const handleServerClosure = code =>
    closeForSafety(
      CLOSURE_REASON_BY_SERVER_CODE[code] ?? ClosureReason.REFUSED,
    );

  const transmitter = createTalkTransmitter({
    realtime,
    microphone,
    onStartFailed: error => handleServerClosure(error.code),
  });

  const closeIfBlocked = () => {
    const reason = findBlockingReason();
    if (reason) {
      closeForSafety(reason);
    }
  };

  const handlePanelState = ({panel, replyUserId}, previous) => {
    if (panel === previous.panel && replyUserId === previous.replyUserId) {
      return;
    }
    if (
      previous.panel &&
      isUnsafePanelChange(useTalkStore.getState(), previous.panel, panel)
    ) {
      closeForSafety(ClosureReason.PANEL_CHANGED);
    } else {
      dispatchAction({type: 'updateContext'});
    }
  };

  const createControlHandler =
    type =>
    (controlId, {isLongPress} = {}) =>
      dispatchAction({type, controlId, isLongPress, timeMs: performance.now()});

  const releaseHolds = () => dispatchAction({type: 'cancelHolds'});

  return {
    pressControl: createControlHandler('press'),
    releaseControl: createControlHandler('release'),
    cancelControl: createControlHandler('cancel'),
    toggleControl: createControlHandler('toggle'),
    releaseHolds,
    stopTalk,
    closeForSafety,
    setButtonPressed: isPressed =>
      dispatchAction({type: 'setButtonPressed', isPressed}),
    setVoiceActive: isActive =>
      dispatchAction({type: 'setVoiceActive', isActive}),
    resumeVox: () => dispatchAction({type: 'resumeVox'}),

    start() {
      subscriptions = [
        useSessionStore.subscribe(closeIfBlocked),
        useAudioStore.subscribe(closeIfBlocked),
        usePanelStore.subscribe(handlePanelState),
        useSettingsStore.subscribe(() =>
          dispatchAction({type: 'updateContext'}),
        ),
        realtime.subscribe(ServerEvent.TALK_REVOKED, ({reason}) =>
          handleServerClosure(reason),
        ),
        platform.appState.subscribe(({isActive}) => isActive || releaseHolds()),
      ];
    },

    stop() {
      stopTalk();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
};
