import {ClientEvent, ErrorCode, ServerEvent} from '@cuedial/protocol';
import {getListeningKeys, reconcileKeySettings} from '../domain/keySettings';
import {usePanelStore} from '../stores/panelStore';
import {resetStore} from '../stores/resetStore';
import {useSessionStore} from '../stores/sessionStore';
import {updateSettings, useSettingsStore} from '../stores/settingsStore';
import {createPanelRequests} from './api/panelRequests';

const RETRY_DELAY_MS = 2000;

const applyTalkState = ({snapshot, keys, replyUserId}) =>
  usePanelStore.setState(state => ({
    replyUserId,
    tallyByKeyId: {
      ...(snapshot ? {} : state.tallyByKeyId),
      ...Object.fromEntries(keys.map(({keyId, ...tally}) => [keyId, tally])),
    },
  }));

/** Keeps the panel and its tally in step with the server, and the server with the listen state. */
export const createPanelSyncService = ({http, realtime}) => {
  const panelRequests = createPanelRequests(http);
  let latestRequestId = 0;
  let retryTimer = null;

  const scheduleRefresh = () => {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(refreshPanel, RETRY_DELAY_MS);
  };

  const sendListenState = () => {
    const {panel} = usePanelStore.getState();
    if (!panel) {
      return;
    }
    const keyIds = getListeningKeys(useSettingsStore.getState(), panel).map(
      key => key.id,
    );
    realtime.sendRequest(ClientEvent.LISTEN_SET, {keyIds}).catch(error => {
      // Both a connect and a panel refresh send the listen state again.
      if (error.code !== ErrorCode.UNAVAILABLE) {
        scheduleRefresh();
      }
    });
  };

  const applyPanel = panel => {
    // The panel precedes the settings, so that the talk service sees an open key change its
    // targets before that key is disarmed.
    usePanelStore.setState({panel, hasLoadFailed: false});
    updateSettings({
      keySettings: reconcileKeySettings(useSettingsStore.getState(), panel),
    });
    const owner = panel.users.find(user => user.id === panel.userId);
    useSessionStore.setState(({user}) => ({user: {...user, ...owner}}));
    sendListenState();
  };

  const refreshPanel = async () => {
    const requestId = ++latestRequestId;
    clearTimeout(retryTimer);
    const panel = await panelRequests.getPanel().catch(() => null);
    if (requestId !== latestRequestId) {
      return;
    }
    if (panel) {
      applyPanel(panel);
    } else {
      usePanelStore.setState({hasLoadFailed: true});
      scheduleRefresh();
    }
  };

  realtime.subscribe('connect', () => {
    sendListenState();
    refreshPanel();
  });
  realtime.subscribe('disconnect', () =>
    usePanelStore.setState({tallyByKeyId: {}}),
  );
  realtime.subscribe(ServerEvent.TALK_STATE, applyTalkState);
  realtime.subscribe(ServerEvent.PANEL_VERSION, ({version}) => {
    if (version !== usePanelStore.getState().panel?.version) {
      refreshPanel();
    }
  });

  return {
    refreshPanel,
    sendListenState,

    start() {
      // Not awaited: the socket connects meanwhile. Without a network this shows the error state.
      refreshPanel();
    },

    stop() {
      latestRequestId += 1;
      clearTimeout(retryTimer);
      resetStore(usePanelStore);
    },
  };
};
