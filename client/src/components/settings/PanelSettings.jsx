import {View} from 'react-native';
import {formatPercent} from '../../domain/keyStatus';
import {getAvailableLayouts} from '../../domain/panelLayout';
import {useServices} from '../../hooks/useServices';
import {usePanelStore} from '../../stores/panelStore';
import {useSettingsStore} from '../../stores/settingsStore';
import {colors} from '../../theme';
import Label from '../common/Label';
import LevelSlider from '../common/LevelSlider';
import LayoutSwitch from '../panel/LayoutSwitch';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

const PanelSettings = () => {
  const {setProgramLevel} = useServices().panel;
  const panel = usePanelStore(state => state.panel);
  const programLevel = useSettingsStore(state => state.programLevel);
  return (
    <SettingsSection title="Panel">
      {panel && getAvailableLayouts(panel).length > 1 && (
        <SettingsRow label="Layout">
          <LayoutSwitch panel={panel} />
        </SettingsRow>
      )}
      <View>
        <SettingsRow label="Program level" detail="Only you hear the change.">
          <Label color={colors.secondaryText}>
            {formatPercent(programLevel)}
          </Label>
        </SettingsRow>
        <LevelSlider
          label="Program level"
          value={programLevel}
          onValueChange={setProgramLevel}
        />
      </View>
    </SettingsSection>
  );
};

export default PanelSettings;
