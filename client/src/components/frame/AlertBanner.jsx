import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import Button from '../common/Button';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';

const AlertBanner = ({
  testID,
  icon,
  title,
  detail,
  screenTitle,
  actionLabel,
  onAction,
}) => (
  <View testID={testID} aria-live="polite" style={styles.banner}>
    <Icon name={icon} color={colors.amber} />
    <View style={styles.text}>
      <ControlLabel variant="heading" color={colors.amber}>
        {title}
      </ControlLabel>
      <ControlLabel variant="caption">{screenTitle ?? detail}</ControlLabel>
    </View>
    {onAction && (
      <Button label={actionLabel} style={styles.action} onPress={onAction} />
    )}
  </View>
);

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {flex: 1},
  action: {paddingHorizontal: spacing.md, backgroundColor: colors.surface},
});

export default AlertBanner;
