import {memo} from 'react';
import {getSliderVolume} from '../../domain/keySettings';
import {useServices} from '../../hooks/useServices';
import {useSettingsStore} from '../../stores/settingsStore';
import LevelSlider from '../common/LevelSlider';

const KeyVolumeSlider = ({panelKey, panel}) => {
  const {panel: panelService} = useServices();
  const volume = useSettingsStore(settings =>
    getSliderVolume(settings, panel, panelKey),
  );
  return (
    <LevelSlider
      label={`Volume ${panelKey.label}`}
      value={volume}
      onValueChange={value => panelService.setVolume(panelKey.id, value)}
    />
  );
};

export default memo(KeyVolumeSlider);
