import {getArmedKeys} from '../../domain/keySettings';
import {usePanelStore} from '../../stores/panelStore';
import {useSettingsStore} from '../../stores/settingsStore';

/** Says which keys `actionText` opens, or that a key must be armed first. */
export const useArmedKeysHint = actionText => {
  const panel = usePanelStore(state => state.panel);
  return useSettingsStore(settings => {
    const armedKeys = panel ? getArmedKeys(settings, panel) : [];
    return armedKeys.length > 0
      ? `${actionText} to talk to ${armedKeys.map(key => key.label).join(', ')}.`
      : 'Arm a key on the panel to use it.';
  });
};
