import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {useViewSize} from '../../hooks/useViewSize';
import {spacing} from '../../theme';
import SegmentedControl from '../common/SegmentedControl';
import MicrophoneAccessCard from './MicrophoneAccessCard';
import ReplyKey from './ReplyKey';
import RouteChip from './RouteChip';
import VoxChip from './VoxChip';

const LAYOUT_LABELS = {ifb: 'IFB', dial: 'Dial', grid: 'Grid'};
const MIN_FULL_CHIPS_WIDTH = 228;

const PanelToolbar = ({layouts, layout, hasReplyKey}) => {
  const {panel: panelService} = useServices();
  const [chipsSize, handleChipsLayout] = useViewSize();
  const isCompact = chipsSize?.width < MIN_FULL_CHIPS_WIDTH;

  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <View style={[styles.row, styles.chips]} onLayout={handleChipsLayout}>
          <RouteChip isCompact={isCompact} />
          <VoxChip isCompact={isCompact} />
        </View>
        {layouts.length > 1 && (
          <SegmentedControl
            label="Layout"
            options={layouts.map(value => ({
              value,
              label: LAYOUT_LABELS[value],
            }))}
            value={layout}
            onChange={panelService.setLayout}
          />
        )}
        {hasReplyKey && <ReplyKey />}
      </View>
      <MicrophoneAccessCard />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: 6},
  chips: {flex: 1},
});

export default PanelToolbar;
