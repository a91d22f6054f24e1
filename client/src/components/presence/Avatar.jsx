import {StyleSheet, View} from 'react-native';
import {getInitials} from '../../domain/presence';
import {colors, radii, sizes} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import StatusDot from '../common/StatusDot';

const STATUS_COLORS = {
  talking: {fill: colors.greenBorder, dot: colors.greenText},
  online: {fill: colors.greenBorder, dot: colors.greenText},
  offline: {fill: colors.control, dot: colors.secondaryText},
  unknown: {fill: colors.control},
};

/** The initials of `name` with a dot for its presence `status`, or else a channel's `icon`. */
const Avatar = ({name = '', status, icon = 'account'}) => {
  const {fill = colors.blueSurface, dot} = STATUS_COLORS[status] ?? {};
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.avatar, {backgroundColor: fill}]}>
      {initials ? (
        <ControlLabel variant="heading">{initials}</ControlLabel>
      ) : (
        <Icon name={icon} />
      )}
      {dot && <StatusDot color={dot} style={styles.dot} />}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.tile,
  },
});

export default Avatar;
