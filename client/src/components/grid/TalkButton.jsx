import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTalkBlocker} from '../../hooks/useTalkBlocker';
import {colors, radii, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import TalkControl from '../panel/TalkControl';

const TalkButton = ({panelKey, isOpen, isGroupOpen, shouldAcceptTouch}) => {
  const blocker = useTalkBlocker();
  const color = blocker ? colors.inertText : colors.text;
  const idleText = panelKey.talkMode === 'latching' ? 'Latch' : 'Talk';

  return (
    <TalkControl
      controlId={panelKey.id}
      label={`Talk ${panelKey.label}`}
      valueText={blocker ?? undefined}
      isOpen={isOpen}
      isDisabled={blocker !== null}
      shouldAcceptTouch={shouldAcceptTouch}
      touchAction="pan-y"
      style={[
        styles.button,
        blocker && styles.disabled,
        isGroupOpen && styles.groupOpen,
        isOpen && styles.open,
      ]}>
      <Icon name={blocker ? 'microphone-off' : 'microphone'} color={color} />
      <ControlLabel variant="heading" color={color}>
        {isOpen ? 'LIVE' : idleText}
      </ControlLabel>
    </TalkControl>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.control,
  },
  disabled: {backgroundColor: colors.inert},
  groupOpen: {backgroundColor: colors.redButton},
  open: {backgroundColor: colors.red},
});

export default memo(TalkButton);
