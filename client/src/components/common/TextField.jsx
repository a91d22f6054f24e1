import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radii, sizes, spacing, typography} from '../../theme';
import Label from './Label';

/**
 * A labelled input with its `error` or `hint` below it. `accessory` is rendered inside the
 * trailing edge. `style` applies to the container; other props, `ref` included, go to `TextInput`.
 */
const TextField = ({
  label,
  isLabelHidden = false,
  error,
  hint,
  accessory,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;
  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <Label aria-hidden variant="detailStrong" color={colors.secondaryText}>
          {label}
        </Label>
      )}
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance="dark"
          disableFullscreenUI
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.blue}
          style={[styles.input, inputStyle]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {accessory}
      </View>
      {Boolean(message) && (
        <Label
          role={error ? 'alert' : undefined}
          accessibilityLiveRegion={error ? 'polite' : 'none'}
          variant="detail"
          color={error ? colors.redText : colors.secondaryText}>
          {message}
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.button,
  },
  focused: {borderColor: colors.blue},
  invalid: {borderColor: colors.red},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default TextField;
