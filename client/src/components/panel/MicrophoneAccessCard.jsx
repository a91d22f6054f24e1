import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {colors, radii, sizes, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import TapTarget from '../common/TapTarget';

const TITLE = 'Microphone access needed';

/** Links to the system settings. With `isCompact` it has the size of a toolbar chip. */
const MicrophoneAccessCard = ({isCompact = false}) => {
  const {microphone} = useServices();
  return (
    <TapTarget
      role="link"
      accessibilityLabel={`${TITLE}. Open system settings`}
      style={[styles.card, isCompact && styles.compactCard]}
      onPress={() => microphone.openSettings()}>
      {isCompact ? (
        <ControlLabel
          variant="captionStrong"
          color={colors.amber}
          numberOfLines={2}
          style={[styles.text, styles.link, styles.compactTitle]}>
          {TITLE}
        </ControlLabel>
      ) : (
        <>
          <Icon name="microphone-off" color={colors.amber} />
          <View style={styles.text}>
            <ControlLabel variant="detailStrong">{TITLE}</ControlLabel>
            <ControlLabel
              variant="caption"
              color={colors.amber}
              style={styles.link}>
              Open system settings
            </ControlLabel>
          </View>
        </>
      )}
    </TapTarget>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.amberSurface,
  },
  compactCard: {flex: 1, paddingHorizontal: 2},
  compactTitle: {textAlign: 'center'},
  text: {flex: 1},
  link: {textDecorationLine: 'underline'},
});

export default MicrophoneAccessCard;
