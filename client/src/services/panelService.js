import {LIMITS} from '@cuedial/protocol';
import {
  exceedsFeedLimit,
  getKeySettings,
  getListeningKeys,
} from '../domain/keySettings';
import {findKey, isOnlyProgramFeed} from '../domain/panelRules';
import {usePanelStore} from '../stores/panelStore';
import {updateSettings, useSettingsStore} from '../stores/settingsStore';

const getKeyContext = keyId => {
  const {panel} = usePanelStore.getState();
  const settings = useSettingsStore.getState();
  return {
    panel,
    settings,
    key: findKey(panel, keyId),
    ...getKeySettings(settings, keyId),
  };
};

const updateKeySettings = (keyId, changes) =>
  updateSettings(settings => ({
    keySettings: {
      ...settings.keySettings,
      [keyId]: {...getKeySettings(settings, keyId), ...changes},
    },
  }));

const setProgramLevel = programLevel => updateSettings({programLevel});

/** The user's own adjustments of the panel: arming, listening, levels and layout. */
export const createPanelService = ({panelSync, notices}) => ({
  refreshPanel: panelSync.refreshPanel,
  setProgramLevel,
  setLayout: layout => updateSettings({layout}),
  focusKey: keyId => usePanelStore.setState({focusedKeyId: keyId}),

  toggleArmed(keyId) {
    const {key, armed} = getKeyContext(keyId);
    if (key?.canTalk) {
      updateKeySettings(keyId, {armed: !armed});
    }
  },

  toggleListening(keyId) {
    const {panel, settings, key, listening} = getKeyContext(keyId);
    if (!key?.canListen) {
      return;
    }
    if (
      !listening &&
      exceedsFeedLimit([...getListeningKeys(settings, panel), key])
    ) {
      notices.showNotice({
        title: `You can hear ${LIMITS.maxProgramFeedsHeard} program feeds at once`,
        detail: 'Switch another feed off first.',
        tone: 'warning',
      });
      return;
    }
    updateKeySettings(keyId, {listening: !listening});
    panelSync.sendListenState();
  },

  setVolume(keyId, volume) {
    const {panel, key} = getKeyContext(keyId);
    if (key && isOnlyProgramFeed(panel, key)) {
      setProgramLevel(volume);
    } else if (key) {
      updateKeySettings(keyId, {volume});
    }
  },
});
