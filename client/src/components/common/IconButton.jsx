import {StyleSheet} from 'react-native';
import {radii, sizes} from '../../theme';
import Icon from './Icon';
import TapTarget from './TapTarget';

/** A button that shows only `icon`; `label` is its accessible name. */
const IconButton = ({icon, label, color, style, ...props}) => (
  <TapTarget
    accessibilityLabel={label}
    style={[styles.button, style]}
    {...props}>
    <Icon name={icon} size={22} color={color} />
  </TapTarget>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});

export default IconButton;
