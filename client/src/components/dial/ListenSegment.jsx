import {memo} from 'react';
import {getSliderVolume} from '../../domain/keySettings';
import {summarizeListenSegment} from '../../domain/keyStatus';
import {useKeyStatus} from '../../hooks/useKeyStatus';
import {useSettingsStore} from '../../stores/settingsStore';
import {colors} from '../../theme';
import Icon from '../common/Icon';
import Segment from './Segment';

/** `isSelected` marks the key that the volume slider adjusts. */
const ListenSegment = ({segment, panel, isPressed, isSelected}) => {
  const {panelKey} = segment;
  const status = useKeyStatus(panelKey, panel);
  const volume = useSettingsStore(settings =>
    getSliderVolume(settings, panel, panelKey),
  );
  const isHeard =
    status.isAlwaysHeard || (status.hasListenControls && status.isListening);

  return (
    <Segment
      segment={segment}
      summary={summarizeListenSegment(status, volume)}
      icon={isHeard ? 'headphones' : 'headphones-off'}
      marker={
        isSelected && (
          <Icon name="volume-high" size={14} color={colors.blueText} />
        )
      }
      label={`Listen ${panelKey.label}`}
      longPressLabel="Select for volume"
      isOn={isHeard}
      isPressed={isPressed}
    />
  );
};

export default memo(ListenSegment);
