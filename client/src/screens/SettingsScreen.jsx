import {ScrollView} from 'react-native';
import {contentStyles} from '../components/common/contentStyles';
import AudioRouteSettings from '../components/device/AudioRouteSettings';
import PttButtonSettings from '../components/device/PttButtonSettings';
import VoxSettings from '../components/device/VoxSettings';
import ScreenFrame from '../components/frame/ScreenFrame';
import AccountSettings from '../components/settings/AccountSettings';
import LocationSettings from '../components/settings/LocationSettings';
import PanelSettings from '../components/settings/PanelSettings';

const SettingsScreen = () => (
  <ScreenFrame title="Settings">
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.column}>
      <LocationSettings />
      <PanelSettings />
      <AudioRouteSettings />
      <VoxSettings />
      <PttButtonSettings />
      <AccountSettings />
    </ScrollView>
  </ScreenFrame>
);

export default SettingsScreen;
