import {useEffect, useMemo, useRef} from 'react';
import {useLongPressGesture} from 'react-native-gesture-handler';
import {LATCH_THRESHOLD_MS} from '../domain/talkState';
import {isDrag} from '../domain/touchDistance';
import {useServices} from './useServices';

// Users watch their monitors, not their finger, so drifting off the key must not end a hold.
const UNLIMITED_DISTANCE = 10000;

/**
 * Returns the gesture of one talk control. Talk follows the raw touch events, because a short tap
 * and a cancellation both finalize a long press as `canceled`. Until the long press activates, an
 * enclosing scroll view can take the touch, which cancels talk; afterwards the key keeps it.
 *
 * @param {string} controlId
 * @param {object} options
 * @param {Function} options.onPress Called after each accepted touch-down.
 * @param {(touch: object) => boolean} [options.shouldAcceptTouch] Filters touch-downs.
 * @param {object} [options.simultaneousWith] A gesture of an enclosing view.
 */
export const useTalkGesture = (
  controlId,
  {shouldAcceptTouch, simultaneousWith, onPress},
) => {
  const {talk} = useServices();
  const pressRef = useRef(null);

  const endHandlers = useMemo(() => {
    const cancelPress = () => {
      if (pressRef.current) {
        pressRef.current = null;
        talk.cancelControl(controlId);
      }
    };
    const releasePress = ({changedTouches}) => {
      const press = pressRef.current;
      const touch = changedTouches.find(({id}) => id === press?.touch.id);
      if (!touch) {
        return;
      }
      // A swipe across a grid that is too short to scroll is not a tap.
      if (isDrag(press.touch, touch)) {
        cancelPress();
        return;
      }
      pressRef.current = null;
      talk.releaseControl(controlId, {isLongPress: press.isLongPress});
    };
    return {cancelPress, releasePress};
  }, [controlId, talk]);

  // An unmounted detector reports nothing, so the hold would otherwise stay open.
  useEffect(() => endHandlers.cancelPress, [endHandlers]);

  const config = useMemo(
    () => ({
      minDuration: LATCH_THRESHOLD_MS,
      maxDistance: UNLIMITED_DISTANCE,
      shouldCancelWhenOutside: false,
      simultaneousWith,
      onTouchesDown: ({changedTouches: [touch]}) => {
        if (!pressRef.current && (shouldAcceptTouch?.(touch) ?? true)) {
          pressRef.current = {touch, isLongPress: false};
          talk.pressControl(controlId);
          onPress();
        }
      },
      onActivate: () => {
        if (pressRef.current) {
          pressRef.current.isLongPress = true;
        }
      },
      onTouchesUp: endHandlers.releasePress,
      onTouchesCancel: endHandlers.cancelPress,
      onFinalize: endHandlers.cancelPress,
    }),
    [
      controlId,
      endHandlers,
      onPress,
      shouldAcceptTouch,
      simultaneousWith,
      talk,
    ],
  );

  return useLongPressGesture(config);
};
