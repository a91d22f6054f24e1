import {REPLY_KEY_ID} from '@cuedial/protocol';
import {StyleSheet, View} from 'react-native';
import {findKey} from '../../domain/panelRules';
import {useReplyStatus} from '../../hooks/useReplyStatus';
import {useServices} from '../../hooks/useServices';
import {usePanelStore} from '../../stores/panelStore';
import {useTalkStore} from '../../stores/talkStore';
import {colors, spacing} from '../../theme';
import Button from '../common/Button';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';

const LiveBar = ({screenTitle}) => {
  const {talk} = useServices();
  const panel = usePanelStore(state => state.panel);
  const openKeyIds = useTalkStore(state => state.openKeyIds);
  const {targetName, isTargetOffline} = useReplyStatus();
  const replyLabel = isTargetOffline ? `${targetName} (offline)` : targetName;
  const labels = openKeyIds.map(keyId =>
    keyId === REPLY_KEY_ID ? replyLabel : findKey(panel, keyId)?.label,
  );

  return (
    <View testID="live-bar" style={styles.bar}>
      <Icon name="microphone" />
      <View style={styles.text}>
        <View style={styles.row}>
          <ControlLabel variant="heading" style={styles.state}>
            LIVE
          </ControlLabel>
          <ControlLabel>{labels.join(', ')}</ControlLabel>
        </View>
        {Boolean(screenTitle) && (
          <ControlLabel variant="caption">{screenTitle}</ControlLabel>
        )}
      </View>
      <Button
        label="Stop"
        style={styles.stop}
        onPress={() => talk.stopTalk()}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  state: {flexShrink: 0},
  stop: {minWidth: 80, backgroundColor: colors.redButton},
});

export default LiveBar;
