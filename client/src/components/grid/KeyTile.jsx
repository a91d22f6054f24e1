import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFlash} from '../../hooks/useFlash';
import {useKeyStatus} from '../../hooks/useKeyStatus';
import {usePanelStore} from '../../stores/panelStore';
import {colors, radii, spacing} from '../../theme';
import KeyMeter from '../panel/KeyMeter';
import KeyVolumeSlider from '../panel/KeyVolumeSlider';
import ArmButton from './ArmButton';
import ListenButton from './ListenButton';
import TalkButton from './TalkButton';
import TileHeading from './TileHeading';

const METER_SEGMENT_COUNT = 14;

const KeyTile = ({panelKey, panel, shouldAcceptTouch}) => {
  const status = useKeyStatus(panelKey, panel);
  const isFocused = usePanelStore(state => state.focusedKeyId === panelKey.id);
  const isFlashLit = useFlash(Boolean(status.callerName));

  return (
    <View
      testID={`key-${panelKey.label}`}
      style={[
        styles.tile,
        Boolean(status.talkerNames) && styles.tally,
        isFocused && styles.focused,
        (status.isOpen || Boolean(status.openGroupLabel)) && styles.live,
        isFlashLit && styles.calling,
      ]}>
      <TileHeading panelKey={panelKey} status={status} />
      {status.canTalk && (
        <ArmButton panelKey={panelKey} isArmed={status.isArmed} />
      )}
      {(status.hasListenControls || status.isAlwaysHeard) && (
        <KeyMeter keyIds={[panelKey.id]} segmentCount={METER_SEGMENT_COUNT} />
      )}
      <View style={[styles.buttons, !status.hasListenControls && styles.last]}>
        {status.canTalk && (
          <TalkButton
            panelKey={panelKey}
            isOpen={status.isOpen}
            isGroupOpen={Boolean(status.openGroupLabel)}
            shouldAcceptTouch={shouldAcceptTouch}
          />
        )}
        {status.hasListenControls && (
          <ListenButton
            panelKey={panelKey}
            isListening={status.isListening}
            isWide={!status.canTalk}
          />
        )}
      </View>
      {status.hasListenControls && (
        <KeyVolumeSlider panelKey={panelKey} panel={panel} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.tile,
  },
  tally: {borderColor: colors.green},
  focused: {borderColor: colors.blue, backgroundColor: colors.blueSurface},
  live: {borderColor: colors.red},
  calling: {borderColor: colors.amber, backgroundColor: colors.amberSurface},
  buttons: {flex: 1, flexDirection: 'row', gap: 6, marginTop: spacing.sm},
  last: {marginBottom: 10},
});

export default memo(KeyTile);
