import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import SectionTitle from '../common/SectionTitle';

/** A titled card that puts a separator between its children. */
const SettingsSection = ({title, children}) => (
  <View>
    <SectionTitle title={title} />
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={child.key}
          style={[styles.item, index > 0 && styles.separator]}>
          {child}
        </View>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.tile,
  },
  item: {paddingVertical: spacing.sm},
  separator: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});

export default SettingsSection;
