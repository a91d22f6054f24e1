import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';
import Label from './Label';

const SectionTitle = ({title}) => (
  <Label
    role="heading"
    variant="detailStrong"
    color={colors.secondaryText}
    style={styles.title}>
    {title}
  </Label>
);

const styles = StyleSheet.create({
  title: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});

export default SectionTitle;
