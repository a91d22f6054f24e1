import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import TapTarget from '../common/TapTarget';

/** A toolbar button that shows `icon`, `text` or both. */
const Chip = ({
  icon,
  text,
  color = colors.text,
  backgroundColor = colors.surface,
  ...props
}) => (
  <TapTarget style={[styles.chip, {backgroundColor}]} {...props}>
    {icon && <Icon name={icon} size={18} color={color} />}
    {text && (
      <ControlLabel variant="detail" color={color}>
        {text}
      </ControlLabel>
    )}
  </TapTarget>
);

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
});

export default Chip;
