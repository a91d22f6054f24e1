import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {useAudioStore} from '../../stores/audioStore';
import {colors, radii, sizes, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import TapTarget from '../common/TapTarget';

/** Renders nothing unless the microphone permission is denied. */
const MicrophoneAccessCard = () => {
  const {microphone} = useServices();
  const isDenied = useAudioStore(audio => audio.hasMicrophoneAccess === false);
  return (
    isDenied && (
      <TapTarget
        role="link"
        accessibilityLabel="Microphone access needed. Open system settings"
        style={styles.card}
        onPress={() => microphone.openSettings()}>
        <Icon name="microphone-off" color={colors.amber} />
        <View style={styles.text}>
          <ControlLabel variant="detailStrong">
            Microphone access needed
          </ControlLabel>
          <ControlLabel
            variant="caption"
            color={colors.amber}
            style={styles.link}>
            Open system settings
          </ControlLabel>
        </View>
      </TapTarget>
    )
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
  text: {flex: 1},
  link: {textDecorationLine: 'underline'},
});

export default MicrophoneAccessCard;
