import {useNavigation} from '@react-navigation/native';
import {useServices} from '../../hooks/useServices';
import {openTab} from '../../navigation/openTab';
import {Route} from '../../navigation/routes';
import {useSettingsStore} from '../../stores/settingsStore';
import {useTalkStore} from '../../stores/talkStore';
import {colors} from '../../theme';
import Chip from './Chip';

const VoxChip = ({isCompact}) => {
  const navigation = useNavigation();
  const {talk} = useServices();
  const isEnabled = useSettingsStore(settings => settings.vadEnabled);
  const isSuspended = useTalkStore(state => state.isVoxSuspended);

  if (isEnabled && isSuspended) {
    return (
      <Chip
        icon={!isCompact && 'play'}
        text="VOX paused"
        color={colors.amber}
        backgroundColor={colors.amberSurface}
        accessibilityLabel="VOX paused"
        accessibilityHint="Resumes voice-activated talk"
        onPress={() => talk.resumeVox()}
      />
    );
  }

  const text = isEnabled ? 'VOX on' : 'VOX off';
  return (
    <Chip
      icon={!isCompact && 'waveform'}
      text={text}
      color={isEnabled ? colors.blueText : colors.secondaryText}
      backgroundColor={isEnabled ? colors.blueSurface : colors.surface}
      accessibilityLabel={text}
      accessibilityHint="Opens Settings"
      onPress={() => openTab(navigation, Route.SETTINGS)}
    />
  );
};

export default VoxChip;
