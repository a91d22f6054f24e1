import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../theme';

export const contentStyles = StyleSheet.create({
  /** The centred column of a list or form, limited to a readable width. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
