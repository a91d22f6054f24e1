import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import {MAX_TAP_DISTANCE} from '../../domain/touchDistance';
import {opacities} from '../../theme';
import {getActivationProps} from './activationProps';

// A slow press is still a press, as on a native button.
const MAX_TAP_DURATION_MS = 10_000;

/** A tappable view with any accessibility role. Use it through `TapTarget`. */
const TapGestureView = ({disabled, style, onPress, ...props}) => {
  const [isPressed, setIsPressed] = useState(false);
  const gesture = useTapGesture({
    enabled: !disabled,
    maxDuration: MAX_TAP_DURATION_MS,
    maxDistance: MAX_TAP_DISTANCE,
    onBegin: () => setIsPressed(true),
    onActivate: () => onPress(),
    onFinalize: () => setIsPressed(false),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        {...getActivationProps(() => disabled || onPress())}
        focusable
        style={[
          styles.view,
          style,
          isPressed && styles.pressed,
          disabled && styles.disabled,
        ]}
        {...props}
      />
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  view: {cursor: 'pointer', pointerEvents: 'box-only'},
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});

export default TapGestureView;
