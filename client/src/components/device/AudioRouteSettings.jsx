import {View} from 'react-native';
import {AudioRoute} from '../../domain/audioRoute';
import SettingsSection from '../settings/SettingsSection';
import AudioRouteOption from './AudioRouteOption';

const AudioRouteSettings = () => (
  <SettingsSection title="Audio route">
    <View role="radiogroup" aria-label="Audio route">
      {Object.values(AudioRoute).map(route => (
        <AudioRouteOption key={route} route={route} />
      ))}
    </View>
  </SettingsSection>
);

export default AudioRouteSettings;
