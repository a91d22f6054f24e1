import {Touchable} from 'react-native-gesture-handler';
import {opacities} from '../../theme';

/**
 * The base of every tappable control. Unlike the core `Pressable`, it responds while another
 * finger holds a talk key. It is a native component, so it takes `accessibility*` props, not
 * their `aria-*` aliases.
 */
const TapTarget = ({
  role = 'button',
  disabled = false,
  accessibilityState,
  ...props
}) => (
  <Touchable
    accessible
    role={role}
    accessibilityRole={role}
    accessibilityState={{disabled, ...accessibilityState}}
    disabled={disabled}
    activeOpacity={opacities.pressed}
    defaultOpacity={disabled ? opacities.disabled : 1}
    {...props}
  />
);

export default TapTarget;
