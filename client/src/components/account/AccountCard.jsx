import {ScrollView, StyleSheet, View} from 'react-native';
import {useFormFactor} from '../../hooks/useFormFactor';
import {colors, radii, spacing} from '../../theme';
import Label from '../common/Label';
import Logo from '../common/Logo';
import KeyboardSafeView from '../frame/KeyboardSafeView';

/** The frame of the signed-out screens: a card under the logo, or beside it on a landscape phone. */
const AccountCard = ({title, subtitle, footer, children}) => {
  const {isLandscape, isTablet, isCompact} = useFormFactor();
  const isSideBySide = isLandscape && !isTablet;
  return (
    <KeyboardSafeView>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isSideBySide && styles.row]}>
        <View style={[styles.column, styles.heading]}>
          <Logo size={isCompact ? 48 : 72} />
          <Label
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            style={[styles.text, styles.title]}>
            {title}
          </Label>
          <Label color={colors.secondaryText} style={styles.text}>
            {subtitle}
          </Label>
        </View>
        <View style={styles.column}>
          <View style={styles.card}>{children}</View>
          {footer}
        </View>
      </ScrollView>
    </KeyboardSafeView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  row: {flexDirection: 'row'},
  column: {width: '100%', maxWidth: 400, flexShrink: 1, gap: spacing.xs},
  heading: {alignItems: 'center'},
  title: {marginTop: spacing.sm},
  text: {alignSelf: 'stretch', textAlign: 'center'},
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
});

export default AccountCard;
