import {REPLY_KEY_ID} from '@cuedial/protocol';
import {StyleSheet} from 'react-native';
import {useReplyStatus} from '../../hooks/useReplyStatus';
import {colors, radii} from '../../theme';
import TalkControl from '../panel/TalkControl';
import CardMessage from './CardMessage';

const IfbReplyKey = () => {
  const {isOpen, isTargetOffline, targetName, unavailableReason} =
    useReplyStatus();
  const isDisabled = unavailableReason !== null;
  const action = isOpen ? 'LIVE' : 'Reply';
  const hint = isOpen ? 'Release to stop' : 'Hold to talk';
  const idleDetailColor = isTargetOffline ? colors.amber : colors.secondaryText;

  return (
    <TalkControl
      controlId={REPLY_KEY_ID}
      label="Reply"
      valueText={targetName}
      isOpen={isOpen}
      isDisabled={isDisabled}
      unavailableReason={unavailableReason}
      style={[
        styles.key,
        isDisabled && styles.disabled,
        isOpen && styles.open,
      ]}>
      <CardMessage
        icon={isDisabled ? 'microphone-off' : 'microphone'}
        title={targetName ? `${action} to ${targetName}` : action}
        detail={
          isTargetOffline
            ? `${targetName} is offline`
            : (unavailableReason ?? hint)
        }
        titleColor={isDisabled ? colors.secondaryText : colors.text}
        detailColor={isOpen ? colors.text : idleDetailColor}
      />
    </TalkControl>
  );
};

const styles = StyleSheet.create({
  key: {
    flex: 1.8,
    borderWidth: 2,
    borderColor: colors.blue,
    borderRadius: radii.lg,
    backgroundColor: colors.button,
  },
  disabled: {borderColor: colors.button, backgroundColor: colors.surface},
  open: {borderColor: colors.redText, backgroundColor: colors.red},
});

export default IfbReplyKey;
