import {useNavigation} from '@react-navigation/native';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useHeaderOverlay} from '../../hooks/useHeaderOverlay';
import {useServices} from '../../hooks/useServices';
import {openTab} from '../../navigation/openTab';
import {Route} from '../../navigation/routes';
import {useSettingsStore} from '../../stores/settingsStore';
import {useTalkStore} from '../../stores/talkStore';
import {colors} from '../../theme';
import {dismissNotice} from '../frame/noticeVisibility';
import Chip from './Chip';

const VoxChip = ({isCompact}) => {
  const navigation = useNavigation();
  const {talk} = useServices();
  const {isTablet} = useFormFactor();
  const {isCovered: isHeaderCovered} = useHeaderOverlay();
  const isEnabled = useSettingsStore(settings => settings.vadEnabled);
  const isSuspended = useTalkStore(state => state.isVoxSuspended);

  // On a phone, a notice below the LIVE bar or a banner covers this chip and lets touches through.
  // A tap that is meant for the notice must not resume VOX.
  const resumeUnlessCovered = () => {
    if (isTablet || !isHeaderCovered || !dismissNotice()) {
      talk.resumeVox();
    }
  };

  if (isEnabled && isSuspended) {
    return (
      <Chip
        icon={!isCompact && 'play'}
        text="VOX paused"
        color={colors.amber}
        backgroundColor={colors.amberSurface}
        accessibilityLabel="VOX paused"
        accessibilityHint="Resumes voice-activated talk"
        onPress={resumeUnlessCovered}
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
