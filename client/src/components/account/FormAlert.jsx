import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import Icon from '../common/Icon';
import Label from '../common/Label';

const FormAlert = ({message}) => (
  <View style={styles.alert}>
    <Icon name="alert-circle" color={colors.redText} />
    <Label
      role="alert"
      accessibilityLiveRegion="polite"
      variant="detailStrong"
      style={styles.message}>
      {message}
    </Label>
  </View>
);

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.redSurface,
  },
  message: {flex: 1},
});

export default FormAlert;
