import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import ControlLabel from './ControlLabel';
import Icon from './Icon';
import TapTarget from './TapTarget';

/** `variant` is `primary`, `secondary` or `danger`. The button is disabled while `isLoading`. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  style,
  ...props
}) => {
  const color = variant === 'danger' ? colors.redText : colors.text;
  return (
    <TapTarget
      accessibilityLabel={label}
      accessibilityState={{busy: isLoading}}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}>
      {isLoading && <ActivityIndicator color={color} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <ControlLabel variant="bodyStrong" color={color}>
        {label}
      </ControlLabel>
    </TapTarget>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  primary: {backgroundColor: colors.primaryButton},
  secondary: {backgroundColor: colors.control},
  danger: {backgroundColor: colors.redSurface},
});

export default Button;
