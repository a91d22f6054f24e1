import {StyleSheet, View} from 'react-native';
import {getAvailableLayouts} from '../../domain/panelLayout';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useViewSize} from '../../hooks/useViewSize';
import {useAudioStore} from '../../stores/audioStore';
import {spacing} from '../../theme';
import LayoutSwitch from './LayoutSwitch';
import MicrophoneAccessCard from './MicrophoneAccessCard';
import ReplyKey from './ReplyKey';
import RouteChip from './RouteChip';
import VoxChip from './VoxChip';

const MIN_COMPACT_CHIPS_WIDTH = 144;
const MIN_FULL_CHIPS_WIDTH = 228;

const PanelToolbar = ({panel, hasReplyKey}) => {
  const [chipsSize, handleChipsLayout] = useViewSize();
  const isCompact = chipsSize?.width < MIN_FULL_CHIPS_WIDTH;
  const isDenied = useAudioStore(audio => audio.hasMicrophoneAccess === false);
  // A small phone has no height for another row, and VOX cannot work without the microphone.
  const isAccessCardInline = useFormFactor().isCompact && isDenied;

  return (
    <View style={styles.toolbar}>
      <View style={[styles.row, styles.wrapping]}>
        <View style={[styles.row, styles.chips]} onLayout={handleChipsLayout}>
          <RouteChip isCompact={isCompact} />
          {isAccessCardInline ? (
            <MicrophoneAccessCard isCompact />
          ) : (
            <VoxChip isCompact={isCompact} />
          )}
        </View>
        {getAvailableLayouts(panel).length > 1 && <LayoutSwitch />}
        {hasReplyKey && <ReplyKey />}
      </View>
      {isDenied && !isAccessCardInline && <MicrophoneAccessCard />}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: 6},
  wrapping: {flexWrap: 'wrap'},
  chips: {flexGrow: 1, flexBasis: MIN_COMPACT_CHIPS_WIDTH},
});

export default PanelToolbar;
