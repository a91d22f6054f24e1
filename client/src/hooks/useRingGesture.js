import {useEffect, useMemo, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {isDrag} from '../domain/touchDistance';
import {LONG_PRESS_MS} from './usePressGesture';

/**
 * Recognizes taps and long presses on the dial's segments. Views are rectangular, so one gesture
 * covers the ring and hit-tests each touch. A pan is used only because it reports any number of
 * touches and ends with the last one.
 *
 * @param {(touch: object) => ?{id: string, onPress: Function, onLongPress: Function}} findTarget
 */
export const useRingGesture = findTarget => {
  const [pressesByTouchId] = useState(() => new Map());
  const [pressedIds, setPressedIds] = useState([]);

  useEffect(
    () => () => pressesByTouchId.forEach(press => clearTimeout(press.timer)),
    [pressesByTouchId],
  );

  const config = useMemo(() => {
    const publishPresses = () =>
      setPressedIds(
        [...pressesByTouchId.values()].map(({target}) => target.id),
      );

    /** Returns the target of the press, or undefined if `touchId` has none. */
    const endPress = touchId => {
      const press = pressesByTouchId.get(touchId);
      if (press) {
        clearTimeout(press.timer);
        pressesByTouchId.delete(touchId);
        publishPresses();
      }
      return press?.target;
    };

    const startPress = touch => {
      const target = findTarget(touch);
      if (target) {
        const timer = setTimeout(
          () => endPress(touch.id)?.onLongPress(),
          LONG_PRESS_MS,
        );
        pressesByTouchId.set(touch.id, {touch, target, timer});
        publishPresses();
      }
    };

    const cancelDraggedPress = touch => {
      const press = pressesByTouchId.get(touch.id);
      if (press && isDrag(press.touch, touch)) {
        endPress(touch.id);
      }
    };

    const cancelPresses = () => [...pressesByTouchId.keys()].forEach(endPress);

    return {
      onTouchesDown: event => event.changedTouches.forEach(startPress),
      onTouchesMove: event => event.changedTouches.forEach(cancelDraggedPress),
      onTouchesUp: event =>
        event.changedTouches.forEach(({id}) => endPress(id)?.onPress()),
      onTouchesCancel: cancelPresses,
      onFinalize: cancelPresses,
    };
  }, [findTarget, pressesByTouchId]);

  return {gesture: usePanGesture(config), pressedIds};
};
