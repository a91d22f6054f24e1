import {REPLY_KEY_ID, canContinueTalk} from '@cuedial/protocol';
import {findKey, hasLostAccess} from './panelRules';

/** The dial's centre button. Every other control id is a key id or `REPLY_KEY_ID`. */
export const CENTRE_CONTROL_ID = 'centre';

/** In talk mode `both`, a release within this time of the press latches. */
export const LATCH_THRESHOLD_MS = 300;

export const INITIAL_TALK_STATE = Object.freeze({
  /** `{pressedAtMs, canLatch, replyUserId}` by control id, for each finger that is down. */
  holds: {},
  /** Ids of the latched controls. */
  latchedIds: [],
  isButtonPressed: false,
  isVoiceActive: false,
  isVoxSuspended: true,
  /** Derived from the fields above. The microphone is open only while this is not empty. */
  openKeyIds: [],
});

/** Whether a hold, a latch or the Bluetooth button is active. Each overrides VOX. */
export const hasManualInput = state =>
  state.isButtonPressed ||
  state.latchedIds.length > 0 ||
  Object.keys(state.holds).length > 0;

/** Returns the talk mode of a control, or null if the control has nothing to talk to. */
const getTalkMode = (controlId, {panel, armedKeyIds, replyUserId}) => {
  if (controlId === CENTRE_CONTROL_ID) {
    return armedKeyIds.length > 0 ? 'both' : null;
  }
  if (controlId === REPLY_KEY_ID) {
    return replyUserId ? 'momentary' : null;
  }
  const key = findKey(panel, controlId);
  return key?.canTalk ? key.talkMode : null;
};

const removeHold = (state, {controlId}) => {
  const {[controlId]: removedHold, ...holds} = state.holds;
  return {...state, holds};
};

const addHold = (state, {controlId, timeMs}, context) => {
  if (state.holds[controlId] || !getTalkMode(controlId, context)) {
    return state;
  }
  const hold = {
    pressedAtMs: timeMs,
    canLatch: !state.latchedIds.includes(controlId),
    // Fixed at the press, so that another direct talker cannot redirect a reply in progress.
    replyUserId: context.replyUserId,
  };
  return {
    ...state,
    holds: {...state.holds, [controlId]: hold},
    latchedIds: state.latchedIds.filter(id => id !== controlId),
  };
};

/**
 * `isLongPress` is the gesture recogniser's verdict. A stalled JavaScript thread delivers a long
 * hold's press and release together, so `timeMs` alone would take it for a tap.
 */
const releaseHold = (state, {controlId, timeMs, isLongPress}, context) => {
  const hold = state.holds[controlId];
  if (!hold) {
    return state;
  }
  const talkMode = getTalkMode(controlId, context);
  const isTap = !isLongPress && timeMs - hold.pressedAtMs <= LATCH_THRESHOLD_MS;
  const shouldLatch =
    hold.canLatch &&
    (talkMode === 'latching' || (talkMode === 'both' && isTap));
  const released = removeHold(state, {controlId});
  return shouldLatch
    ? {...released, latchedIds: [...state.latchedIds, controlId]}
    : released;
};

/**
 * A screen reader's activation has no duration. It acts as a tap, except that a momentary control
 * stays held until the next activation or until anything else releases holds.
 */
const toggleControl = (state, action, context) => {
  if (state.holds[action.controlId]) {
    return removeHold(state, action);
  }
  const pressed = addHold(state, action, context);
  return getTalkMode(action.controlId, context) === 'momentary'
    ? pressed
    : releaseHold(pressed, action, context);
};

const INPUT_REDUCERS = {
  press: addHold,
  release: releaseHold,
  cancel: removeHold,
  toggle: toggleControl,
  cancelHolds: state => ({...state, holds: {}}),
  setButtonPressed: (state, {isPressed}) => ({
    ...state,
    isButtonPressed: isPressed,
  }),
  setVoiceActive: (state, {isActive}) => ({...state, isVoiceActive: isActive}),
  resumeVox: state => ({...state, isVoxSuspended: false}),
  closeAll: () => INITIAL_TALK_STATE,
  updateContext: (state, _action, context) => ({
    ...state,
    latchedIds: state.latchedIds.filter(id => getTalkMode(id, context)),
  }),
};

const deriveOpenKeyIds = (state, context) => {
  const controlIds = [...state.latchedIds, ...Object.keys(state.holds)];
  const isVoxOpen =
    state.isVoiceActive && !state.isVoxSuspended && !hasManualInput(state);
  if (state.isButtonPressed || isVoxOpen) {
    controlIds.push(CENTRE_CONTROL_ID);
  }
  const keyIds = new Set(
    controlIds
      .filter(id => getTalkMode(id, context))
      .flatMap(id => (id === CENTRE_CONTROL_ID ? context.armedKeyIds : id)),
  );
  return [...context.panel.keys.map(key => key.id), REPLY_KEY_ID].filter(id =>
    keyIds.has(id),
  );
};

/**
 * Applies one input and derives the open keys, in panel order, from all inputs. While talk is not
 * available every input is discarded, so nothing is left that could open the microphone later.
 *
 * @param {object} state
 * @param {{type: string}} action `type` is a key of `INPUT_REDUCERS`.
 * @param {{isAvailable: boolean, panel: object, armedKeyIds: string[], replyUserId: ?string}} context
 */
export const reduceTalkState = (state, action, context) => {
  if (!context.isAvailable) {
    return INITIAL_TALK_STATE;
  }
  const nextState = INPUT_REDUCERS[action.type](state, action, context);
  const openKeyIds = deriveOpenKeyIds(nextState, context);
  const isUnchanged = openKeyIds.join() === state.openKeyIds.join();
  return {
    ...nextState,
    openKeyIds: isUnchanged ? state.openKeyIds : openKeyIds,
  };
};

/** Whether replacing `previousPanel` with `nextPanel` requires a safety closure. */
export const isUnsafePanelChange = (state, previousPanel, nextPanel) =>
  previousPanel.keys.some(previousKey => {
    const nextKey = findKey(nextPanel, previousKey.id);
    return (
      hasLostAccess(previousKey, nextKey) ||
      (state.openKeyIds.includes(nextKey.id) &&
        !canContinueTalk(previousKey, nextKey)) ||
      (state.latchedIds.includes(nextKey.id) &&
        nextKey.talkMode === 'momentary')
    );
  });
