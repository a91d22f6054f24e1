import {StyleSheet} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {useAudioStore} from '../../stores/audioStore';
import {colors, sizes, spacing} from '../../theme';
import Icon from '../common/Icon';
import Label from '../common/Label';
import TapTarget from '../common/TapTarget';
import {ROUTE_APPEARANCES} from './routeAppearances';

const AudioRouteOption = ({route}) => {
  const {audioRoute} = useServices();
  const isAvailable = useAudioStore(audio =>
    audio.availableRoutes.includes(route),
  );
  // A muted loudspeaker is shown as not selected, because selecting it ends the mute.
  const isSelected = useAudioStore(
    audio => audio.route === route && !audio.isOutputMuted,
  );
  const {icon, text} = ROUTE_APPEARANCES[route];

  return (
    <TapTarget
      role="radio"
      accessibilityLabel={text}
      accessibilityState={{checked: isSelected}}
      disabled={!isAvailable}
      style={styles.option}
      onPress={() => audioRoute.selectRoute(route)}>
      <Icon name={icon} />
      <Label style={styles.label}>{text}</Label>
      {isAvailable ? (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? colors.blue : colors.secondaryText}
        />
      ) : (
        <Label variant="detail">Not connected</Label>
      )}
    </TapTarget>
  );
};

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: {flex: 1},
});

export default AudioRouteOption;
