import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useServices} from '../../hooks/useServices';
import {usePanelStore} from '../../stores/panelStore';
import {spacing} from '../../theme';
import IfbReplyKey from './IfbReplyKey';
import ProgramCard from './ProgramCard';
import TalkerCard from './TalkerCard';

const IfbLayout = ({panel, toolbar}) => {
  const {isLandscape} = useFormFactor();
  const {panel: panelService} = useServices();
  const hasFocusedKey = usePanelStore(state => state.focusedKeyId !== null);

  // This view has no keys, so a key that is opened from Presence needs the dial or the grid.
  useEffect(() => {
    if (hasFocusedKey) {
      panelService.setLayout(panel.layout);
    }
  }, [hasFocusedKey, panel.layout, panelService]);

  return isLandscape ? (
    <View style={[styles.group, styles.row]}>
      <View style={styles.group}>
        <TalkerCard />
        <ProgramCard panel={panel} />
      </View>
      <View style={styles.group}>
        {toolbar}
        <IfbReplyKey />
      </View>
    </View>
  ) : (
    <View style={styles.group}>
      {toolbar}
      <TalkerCard />
      <ProgramCard panel={panel} />
      <IfbReplyKey />
    </View>
  );
};

const styles = StyleSheet.create({
  group: {flex: 1, gap: spacing.sm},
  row: {flexDirection: 'row'},
});

export default IfbLayout;
