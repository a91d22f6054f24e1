import {useNavigation} from '@react-navigation/native';
import {AudioRoute} from '../../domain/audioRoute';
import {openTab} from '../../navigation/openTab';
import {Route} from '../../navigation/routes';
import {useAudioStore} from '../../stores/audioStore';
import Chip from './Chip';

const ROUTE_APPEARANCES = {
  [AudioRoute.SPEAKER]: {icon: 'volume-high', text: 'Speaker'},
  [AudioRoute.WIRED]: {icon: 'headset', text: 'Headset'},
  [AudioRoute.BLUETOOTH]: {icon: 'bluetooth-audio', text: 'Bluetooth'},
};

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
