import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../theme';
import ControlLabel from './ControlLabel';
import TapTarget from './TapTarget';

/** A button without a fill, for a minor action. */
const TextButton = ({label, ...props}) => (
  <TapTarget accessibilityLabel={label} style={styles.button} {...props}>
    <ControlLabel variant="bodyStrong" color={colors.blueText}>
      {label}
    </ControlLabel>
  </TapTarget>
);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});

export default TextButton;
