import {StyleSheet} from 'react-native';
import {MAX_CONTROL_FONT_SCALE} from '../../theme';
import Label from './Label';

/** A `Label` for fixed-size controls: one line, truncated, with a limited font scale. */
const ControlLabel = ({style, ...props}) => (
  <Label
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    style={[styles.label, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  label: {flexShrink: 1},
});

export default ControlLabel;
