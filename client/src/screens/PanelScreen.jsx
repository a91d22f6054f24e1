import StateMessage from '../components/common/StateMessage';
import ScreenFrame from '../components/frame/ScreenFrame';
import PanelContent from '../components/panel/PanelContent';
import {resolveLayout} from '../domain/panelLayout';
import {useServices} from '../hooks/useServices';
import {usePanelStore} from '../stores/panelStore';
import {useSettingsStore} from '../stores/settingsStore';

const PanelScreen = () => {
  const {panel: panelService} = useServices();
  const panel = usePanelStore(state => state.panel);
  const hasLoadFailed = usePanelStore(state => state.hasLoadFailed);
  const layout = useSettingsStore(
    settings => panel && resolveLayout(panel, settings.layout),
  );

  const renderContent = () => {
    if (panel) {
      return <PanelContent panel={panel} layout={layout} />;
    }
    return hasLoadFailed ? (
      <StateMessage
        icon="cloud-off-outline"
        title="Your panel could not be loaded"
        detail="Check your network. Cuedial keeps trying by itself."
        actionLabel="Try again"
        onAction={() => panelService.refreshPanel()}
      />
    ) : (
      <StateMessage isLoading title="Loading your panel" />
    );
  };

  return (
    <ScreenFrame title={layout === 'ifb' ? 'IFB' : 'Panel'}>
      {renderContent()}
    </ScreenFrame>
  );
};

export default PanelScreen;
