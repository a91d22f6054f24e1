import {useEffect, useRef, useState} from 'react';
import {useTapGesture} from 'react-native-gesture-handler';
import {MAX_TAP_DISTANCE} from '../domain/touchDistance';

export const LONG_PRESS_MS = 600;

// A slow press is still a press, as on a native button.
const MAX_TAP_DURATION_MS = 10_000;

/** Recognizes a press. A press that has called the optional `onLongPress` does not call `onPress`. */
export const usePressGesture = ({isEnabled, onPress, onLongPress}) => {
  const [isPressed, setIsPressed] = useState(false);
  const longPressTimerRef = useRef(null);
  const isLongPressRef = useRef(false);

  useEffect(() => () => clearTimeout(longPressTimerRef.current), []);

  const gesture = useTapGesture({
    enabled: isEnabled,
    maxDuration: MAX_TAP_DURATION_MS,
    maxDistance: MAX_TAP_DISTANCE,
    onBegin: () => {
      setIsPressed(true);
      isLongPressRef.current = false;
      clearTimeout(longPressTimerRef.current);
      if (onLongPress) {
        longPressTimerRef.current = setTimeout(() => {
          isLongPressRef.current = true;
          onLongPress();
        }, LONG_PRESS_MS);
      }
    },
    onActivate: () => isLongPressRef.current || onPress(),
    onFinalize: () => {
      clearTimeout(longPressTimerRef.current);
      setIsPressed(false);
    },
  });

  return {gesture, isPressed};
};
