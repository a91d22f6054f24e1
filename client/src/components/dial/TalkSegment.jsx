import {memo} from 'react';
import {summarizeTalkSegment} from '../../domain/keyStatus';
import {useFlash} from '../../hooks/useFlash';
import {useKeyStatus} from '../../hooks/useKeyStatus';
import {usePanelStore} from '../../stores/panelStore';
import {colors} from '../../theme';
import {KEY_ICONS} from '../panel/keyIcons';
import RecordDot from '../panel/RecordDot';
import Segment from './Segment';

const getIconName = status => {
  if (status.callerName) {
    return 'bell-ring';
  }
  if (status.isOpen || status.isArmed || status.openGroupLabel) {
    return 'microphone';
  }
  if (status.kind !== 'channel') {
    return KEY_ICONS[status.kind];
  }
  return status.canTalk ? 'microphone-outline' : 'microphone-off';
};

const TalkSegment = ({segment, panel, isPressed}) => {
  const {panelKey} = segment;
  const status = useKeyStatus(panelKey, panel);
  const isFocused = usePanelStore(state => state.focusedKeyId === panelKey.id);
  const isCalling = Boolean(status.callerName);
  const isFlashLit = useFlash(isCalling);
  const focusStroke = isFocused ? colors.text : undefined;

  return (
    <Segment
      segment={segment}
      summary={summarizeTalkSegment(status)}
      icon={getIconName(status)}
      marker={status.isRecording && <RecordDot isOnRed={status.isOpen} />}
      // An open key stays red, and only its outline flashes.
      fill={
        isCalling && !isFlashLit && !status.isOpen ? colors.button : undefined
      }
      stroke={isFlashLit ? colors.amber : focusStroke}
      label={`${status.canTalk ? 'Arm' : 'Call'} ${panelKey.label}`}
      longPressLabel="Send a call"
      isOn={status.isArmed}
      isPressed={isPressed}
    />
  );
};

export default memo(TalkSegment);
