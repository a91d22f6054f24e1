import {Touchable} from 'react-native-gesture-handler';
import {opacities} from '../../theme';
import TapGestureView from './TapGestureView';

/**
 * The base of every tappable control. Unlike the core `Pressable`, it responds while another
 * finger holds a talk key. It takes `accessibility*` props, because the native `Touchable` does
 * not map their `aria-*` aliases.
 */
const TapTarget = ({
  role = 'button',
  disabled = false,
  accessibilityState,
  ...props
}) => {
  const sharedProps = {
    accessible: true,
    role,
    accessibilityRole: role,
    accessibilityState: {disabled, ...accessibilityState},
    disabled,
    ...props,
  };
  // In a browser, `Touchable` reports no presses unless its role is `button`.
  return role === 'button' ? (
    <Touchable
      activeOpacity={opacities.pressed}
      defaultOpacity={disabled ? opacities.disabled : 1}
      {...sharedProps}
    />
  ) : (
    <TapGestureView {...sharedProps} />
  );
};

export default TapTarget;
