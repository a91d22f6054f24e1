import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Label from './Label';

/** The loading, empty or error state of a screen or list, centred in the available space. */
const StateMessage = ({
  isLoading = false,
  icon,
  title,
  detail,
  actionLabel,
  onAction,
}) => (
  <View aria-live="polite" style={styles.container}>
    {isLoading && <ActivityIndicator size="large" color={colors.blue} />}
    {icon && <Icon name={icon} size={44} color={colors.secondaryText} />}
    <Label variant="bodyStrong" style={styles.text}>
      {title}
    </Label>
    {Boolean(detail) && (
      <Label variant="detail" color={colors.secondaryText} style={styles.text}>
        {detail}
      </Label>
    )}
    {onAction && (
      <Button label={actionLabel} style={styles.action} onPress={onAction} />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: {maxWidth: 280, textAlign: 'center'},
  action: {marginTop: spacing.sm},
});

export default StateMessage;
