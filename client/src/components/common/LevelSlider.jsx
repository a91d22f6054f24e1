import Slider from '@react-native-community/slider';
import {Platform, StyleSheet} from 'react-native';
import {colors, sizes} from '../../theme';
import NativeTouchForwarder from './NativeTouchForwarder';

/** A slider, from 0 to 1 by default, named `label`. Other props go to `Slider`. */
const LevelSlider = ({
  label,
  value,
  minimumValue = 0,
  maximumValue = 1,
  step = 0.01,
  style,
  ...props
}) => {
  const slider = (
    <Slider
      accessibilityLabel={label}
      aria-valuemin={minimumValue}
      aria-valuemax={maximumValue}
      aria-valuenow={value}
      value={value}
      minimumValue={minimumValue}
      maximumValue={maximumValue}
      step={step}
      minimumTrackTintColor={colors.blue}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.text}
      style={[styles.slider, style]}
      {...props}
    />
  );
  return Platform.OS === 'android' ? (
    <NativeTouchForwarder>{slider}</NativeTouchForwarder>
  ) : (
    slider
  );
};

const styles = StyleSheet.create({
  slider: {height: sizes.touchTarget},
});

export default LevelSlider;
