import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {usePressGesture} from '../../hooks/usePressGesture';
import {opacities} from '../../theme';
import {getActivationProps} from './activationProps';

/**
 * The base of every tappable control. It responds while another finger holds a talk key. The core
 * `Pressable` does not, and on iOS gesture-handler's `Touchable` either ignores that touch
 * (`exclusive`) or cancels the hold.
 */
const TapTarget = ({
  role = 'button',
  disabled = false,
  accessibilityState,
  style,
  onPress,
  onLongPress,
  ...props
}) => {
  const {gesture, isPressed} = usePressGesture({
    isEnabled: !disabled,
    onPress,
    onLongPress,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        {...getActivationProps(() => disabled || onPress())}
        role={role}
        accessibilityRole={role}
        accessibilityState={{disabled, ...accessibilityState}}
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

export default TapTarget;
