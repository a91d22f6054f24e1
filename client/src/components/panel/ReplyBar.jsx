import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import ReplyCaption from './ReplyCaption';
import ReplyKey from './ReplyKey';

/** The Reply key, next to `children` or, by default, a caption that explains it. */
const ReplyBar = ({children}) => (
  <View style={styles.bar}>
    <View style={styles.content}>{children ?? <ReplyCaption />}</View>
    <ReplyKey />
  </View>
);

const styles = StyleSheet.create({
  bar: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: 6,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  content: {flex: 1},
});

export default ReplyBar;
