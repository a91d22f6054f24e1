import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import ControlLabel from './ControlLabel';
import TapTarget from './TapTarget';

/** A radio group named `label`. `options` is a list of `{value, label}`. */
const SegmentedControl = ({label, options, value, onChange, style}) => (
  <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <TapTarget
          key={option.value}
          role="radio"
          accessibilityLabel={option.label}
          accessibilityState={{checked: isSelected}}
          style={styles.option}
          onPress={() => onChange(option.value)}>
          {isSelected && <View style={styles.selection} />}
          <ControlLabel
            variant="detailStrong"
            color={isSelected ? colors.text : colors.secondaryText}>
            {option.label}
          </ControlLabel>
        </TapTarget>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  option: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  selection: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});

export default SegmentedControl;
