import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import Badge from '../common/Badge';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import TapTarget from '../common/TapTarget';

const TabButton = ({label, icon, isActive, unreadCount, style, onPress}) => (
  <View style={[styles.container, style]}>
    <TapTarget
      role="tab"
      accessibilityLabel={label}
      accessibilityHint={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      accessibilityState={{selected: isActive}}
      style={[styles.button, isActive && styles.active]}
      onPress={onPress}>
      <Icon name={icon} size={22} />
      <ControlLabel variant={isActive ? 'captionStrong' : 'caption'}>
        {label}
      </ControlLabel>
    </TapTarget>
    <Badge count={unreadCount} style={styles.badge} />
  </View>
);

const styles = StyleSheet.create({
  container: {flex: 1, minHeight: 52},
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.button,
  },
  active: {borderWidth: 2, borderColor: colors.blue},
  badge: {position: 'absolute', top: -spacing.xs, right: -spacing.xs},
});

export default TabButton;
