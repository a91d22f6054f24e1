import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';
import ControlLabel from './ControlLabel';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing when `count` is 0. */
const Badge = ({count, style}) =>
  count > 0 && (
    <View style={[styles.badge, style]}>
      <ControlLabel variant="captionStrong">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </ControlLabel>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.red,
    pointerEvents: 'none',
  },
});

export default Badge;
