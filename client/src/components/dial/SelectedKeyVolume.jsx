import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import KeyVolumeSlider from '../panel/KeyVolumeSlider';

/** The label overlaps the slider's touch area, so the track keeps its length with any label. */
const SelectedKeyVolume = ({panelKey, panel}) => (
  <View style={styles.container}>
    <View style={styles.label}>
      <Icon name="volume-high" size={14} color={colors.blueText} />
      <ControlLabel aria-hidden variant="captionStrong">
        {panelKey.label}
      </ControlLabel>
    </View>
    <KeyVolumeSlider panelKey={panelKey} panel={panel} />
  </View>
);

const styles = StyleSheet.create({
  container: {paddingTop: spacing.lg, marginBottom: -spacing.xs},
  label: {
    position: 'absolute',
    top: spacing.sm,
    left: 0,
    right: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});

export default SelectedKeyVolume;
