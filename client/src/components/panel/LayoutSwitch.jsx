import {getAvailableLayouts, resolveLayout} from '../../domain/panelLayout';
import {useServices} from '../../hooks/useServices';
import {usePanelStore} from '../../stores/panelStore';
import {useSettingsStore} from '../../stores/settingsStore';
import SegmentedControl from '../common/SegmentedControl';

const LAYOUT_LABELS = {ifb: 'IFB', dial: 'Dial', grid: 'Grid'};

/** Requires a loaded panel. */
const LayoutSwitch = () => {
  const panel = usePanelStore(state => state.panel);
  const {panel: panelService} = useServices();
  const savedLayout = useSettingsStore(settings => settings.layout);
  const layouts = getAvailableLayouts(panel);
  return (
    <SegmentedControl
      label="Layout"
      options={layouts.map(value => ({value, label: LAYOUT_LABELS[value]}))}
      value={resolveLayout(panel, savedLayout)}
      onChange={panelService.setLayout}
    />
  );
};

export default LayoutSwitch;
