import {useNavigation} from '@react-navigation/native';
import {openTab} from '../../navigation/openTab';
import {Route} from '../../navigation/routes';
import {useAudioStore} from '../../stores/audioStore';
import {ROUTE_APPEARANCES} from '../device/routeAppearances';
import Chip from './Chip';

/** Opens Settings instead of cycling routes: a stray tap must not put IFB on the loudspeaker. */
const RouteChip = ({isCompact}) => {
  const navigation = useNavigation();
  const {icon, text} = useAudioStore(audio => ROUTE_APPEARANCES[audio.route]);
  return (
    <Chip
      icon={icon}
      text={!isCompact && text}
      accessibilityLabel={`Audio route: ${text}`}
      accessibilityHint="Opens Settings"
      onPress={() => openTab(navigation, Route.SETTINGS)}
    />
  );
};

export default RouteChip;
