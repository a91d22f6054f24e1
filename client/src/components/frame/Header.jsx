import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useHeaderOverlay} from '../../hooks/useHeaderOverlay';
import {useSessionStore} from '../../stores/sessionStore';
import {colors, sizes, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import IconButton from '../common/IconButton';
import Logo from '../common/Logo';
import AlertBanner from './AlertBanner';
import LiveBar from './LiveBar';
import StatusPill from './StatusPill';

/**
 * The LIVE bar and the banners cover the title instead of adding a row, so nothing below moves.
 * `subtitle` defaults to the server's name.
 */
const Header = ({title, subtitle, onBack}) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const serverName = useSessionStore(session => session.serverProfile?.name);
  const {isLive, alert, isCovered} = useHeaderOverlay();
  // No tab identifies a nested screen, so its title stays visible.
  const nestedTitle = onBack && `Viewing ${title}`;

  return (
    <View
      style={[
        styles.header,
        alert && styles.alert,
        isLive && styles.live,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left + (onBack ? spacing.xs : spacing.md),
          paddingRight: insets.right + spacing.md,
        },
      ]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={styles.content}>
        <View
          aria-hidden={isCovered}
          style={[styles.titleRow, isCovered && styles.covered]}>
          {!onBack && <Logo />}
          <View style={styles.titles}>
            <ControlLabel role="heading" variant="title">
              {title}
            </ControlLabel>
            <ControlLabel variant="caption" color={colors.secondaryText}>
              {subtitle ?? serverName}
            </ControlLabel>
          </View>
          {isFocused && <StatusPill />}
        </View>
        {isFocused && isCovered && (
          <View style={StyleSheet.absoluteFill}>
            {isLive ? (
              <LiveBar screenTitle={nestedTitle} />
            ) : (
              <AlertBanner {...alert} screenTitle={nestedTitle} />
            )}
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  alert: {backgroundColor: colors.amberSurface},
  live: {backgroundColor: colors.red},
  content: {flex: 1, height: sizes.headerHeight},
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  covered: {opacity: 0},
  titles: {flex: 1},
});

export default Header;
