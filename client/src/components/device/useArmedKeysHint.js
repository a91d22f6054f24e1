import {getArmedKeys} from '../../domain/keySettings';
import {usePanelStore} from '../../stores/panelStore';
import {useSettingsStore} from '../../stores/settingsStore';

/** Says which keys VOX and the Bluetooth button open, or that a key must be armed first. */
export const useArmedKeysHint = () => {
  const panel = usePanelStore(state => state.panel);
  return useSettingsStore(settings => {
    if (!panel?.keys.some(key => key.canTalk)) {
      return 'Needs a talk key. Ask your administrator.';
    }
    const armedKeys = getArmedKeys(settings, panel);
    return armedKeys.length > 0
      ? `Talks to armed keys: ${armedKeys.map(key => key.label).join(', ')}`
      : 'Arm a key on the panel to use it.';
  });
};
