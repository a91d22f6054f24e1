import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../../theme';
import Label from '../common/Label';

/** A `label` and `detail` with `children` as the trailing control. */
const SettingsRow = ({label, detail, children}) => (
  <View style={styles.row}>
    <View style={styles.text}>
      <Label style={styles.line}>{label}</Label>
      {Boolean(detail) && (
        <Label
          variant="detail"
          color={colors.secondaryText}
          style={styles.line}>
          {detail}
        </Label>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
  line: {textAlign: 'left'},
});

export default SettingsRow;
