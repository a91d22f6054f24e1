import {REPLY_KEY_ID} from '@cuedial/protocol';
import {StyleSheet} from 'react-native';
import {useReplyStatus} from '../../hooks/useReplyStatus';
import {useTalkBlocker} from '../../hooks/useTalkBlocker';
import {colors, radii} from '../../theme';
import TalkControl from '../panel/TalkControl';
import CardMessage from './CardMessage';

const getHint = ({isOpen, targetName}) => {
  if (isOpen) {
    return 'Release to stop';
  }
  return targetName ? 'Hold to talk' : 'No one to reply to yet';
};

const IfbReplyKey = () => {
  const {isOpen, targetName} = useReplyStatus();
  const blocker = useTalkBlocker();
  const isDisabled = blocker !== null || !targetName;
  const action = isOpen ? 'LIVE' : 'Reply';

  return (
    <TalkControl
      controlId={REPLY_KEY_ID}
      label="Reply"
      valueText={targetName}
      isOpen={isOpen}
      isDisabled={isDisabled}
      style={[
        styles.key,
        isDisabled && styles.disabled,
        isOpen && styles.open,
      ]}>
      <CardMessage
        icon={blocker ? 'microphone-off' : 'microphone'}
        title={targetName ? `${action} to ${targetName}` : action}
        detail={blocker ?? getHint({isOpen, targetName})}
        titleColor={isDisabled ? colors.secondaryText : colors.text}
        detailColor={isOpen ? colors.text : colors.secondaryText}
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
