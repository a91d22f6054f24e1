import {memo, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {isInsideCircle} from '../../domain/dialGeometry';
import {getArmedKeys} from '../../domain/keySettings';
import {CENTRE_CONTROL_ID} from '../../domain/talkState';
import {useTalkBlocker} from '../../hooks/useTalkBlocker';
import {useSettingsStore} from '../../stores/settingsStore';
import {useTalkStore} from '../../stores/talkStore';
import {colors, createFontSize, radii} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import TalkControl from '../panel/TalkControl';

const MIN_TWO_LINE_DIAMETER = 140;

const CentreButton = ({panel, diameter, ringGesture}) => {
  const blocker = useTalkBlocker();
  const armedLabels = useSettingsStore(settings =>
    getArmedKeys(settings, panel)
      .map(key => key.label)
      .join(', '),
  );
  const isLatched = useTalkStore(state =>
    state.latchedIds.includes(CENTRE_CONTROL_ID),
  );
  const isHeld = useTalkStore(state => CENTRE_CONTROL_ID in state.holds);
  const isReady = blocker === null && armedLabels !== '';
  const isOpen = isReady && (isLatched || isHeld);
  const detail = blocker ?? (armedLabels || 'Arm a key');
  const color = isReady ? colors.text : colors.secondaryText;

  // On a phone a round view is hit-tested as its bounding square, whose corners overlap the ring.
  const shouldAcceptTouch = useCallback(
    touch => isInsideCircle(diameter, touch),
    [diameter],
  );

  return (
    <TalkControl
      controlId={CENTRE_CONTROL_ID}
      label="Talk to armed keys"
      valueText={detail}
      isOpen={isOpen}
      isDisabled={blocker !== null}
      unavailableReason={
        isReady ? null : (blocker ?? 'Tap a talk key to arm it first')
      }
      shouldAcceptTouch={shouldAcceptTouch}
      simultaneousWith={ringGesture}
      style={[
        styles.button,
        {width: diameter, height: diameter},
        isReady && styles.ready,
        isOpen && styles.open,
      ]}>
      <Icon
        name={blocker ? 'microphone-off' : 'microphone'}
        size={Math.round(diameter * 0.22)}
        color={color}
      />
      <ControlLabel
        variant="display"
        color={color}
        allowFontScaling={false}
        style={createFontSize(diameter * 0.18)}>
        {isOpen ? 'LIVE' : 'TALK'}
      </ControlLabel>
      <ControlLabel
        color={isOpen ? colors.text : colors.secondaryText}
        numberOfLines={diameter < MIN_TWO_LINE_DIAMETER ? 1 : 2}
        style={[styles.detail, createFontSize(diameter * 0.078)]}>
        {detail}
      </ControlLabel>
    </TalkControl>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.tile,
  },
  ready: {borderColor: colors.blue},
  open: {borderColor: colors.redText, backgroundColor: colors.red},
  detail: {minWidth: 72, maxWidth: '68%', textAlign: 'center'},
});

export default memo(CentreButton);
