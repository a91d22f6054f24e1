import {REPLY_KEY_ID} from '@cuedial/protocol';
import {StyleSheet} from 'react-native';
import {KeyTone} from '../../domain/keyStatus';
import {useReplyStatus} from '../../hooks/useReplyStatus';
import {keyColors, radii, sizes, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import TalkControl from './TalkControl';

const getTone = ({isOpen, isDisabled, talkerCount}) => {
  if (isOpen) {
    return KeyTone.LIVE;
  }
  if (talkerCount > 0) {
    return KeyTone.TALLY;
  }
  return isDisabled ? KeyTone.INERT : KeyTone.IDLE;
};

const ReplyKey = () => {
  const {isOpen, targetName, talkerCount, unavailableReason} = useReplyStatus();
  const isDisabled = unavailableReason !== null;
  const {fill, border, label} =
    keyColors[getTone({isOpen, isDisabled, talkerCount})];

  return (
    <TalkControl
      controlId={REPLY_KEY_ID}
      label="Reply"
      valueText={targetName}
      isOpen={isOpen}
      isDisabled={isDisabled}
      unavailableReason={unavailableReason}
      style={[styles.key, {backgroundColor: fill, borderColor: border}]}>
      <Icon name={isOpen ? 'microphone' : 'reply'} size={18} color={label} />
      <ControlLabel variant="detailStrong" color={label}>
        {targetName || 'Reply'}
      </ControlLabel>
    </TalkControl>
  );
};

const styles = StyleSheet.create({
  key: {
    width: 112,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
});

export default ReplyKey;
