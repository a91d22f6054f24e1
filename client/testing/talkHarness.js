import {jest} from '@jest/globals';
import {ClientEvent, ServerEvent} from '@cuedial/protocol';
import {createMicrophoneService} from '../src/services/audio/microphoneService';
import {createTalkService} from '../src/services/audio/talkService';
import {createPanelService} from '../src/services/panelService';
import {createPanelSyncService} from '../src/services/panelSyncService';
import {useAudioStore} from '../src/stores/audioStore';
import {resetStore} from '../src/stores/resetStore';
import {SessionState, useSessionStore} from '../src/stores/sessionStore';
import {useSettingsStore} from '../src/stores/settingsStore';
import {createFakePlatform} from './fakePlatform';
import {createFakeRealtime} from './fakeRealtime';
import {createPanel} from './panelFixtures';

/** The real talk, microphone and panel services, online with `initialKeys`. Needs fake timers. */
export const startTalkHarness = async initialKeys => {
  const platform = createFakePlatform();
  const notices = {showNotice: jest.fn()};
  const realtime = {
    ...createFakeRealtime(),
    reconnectSocket: () => setOnline(false),
  };
  let serverPanel = createPanel([], {version: 0});
  const http = {get: async () => ({data: serverPanel})};
  const microphone = createMicrophoneService({platform});
  const talk = createTalkService({platform, realtime, microphone, notices});
  const panelSync = createPanelSyncService({http, realtime});

  const setOnline = isOnline => {
    realtime.setConnected(isOnline);
    useSessionStore.setState({
      state: isOnline ? SessionState.ONLINE : SessionState.RECONNECTING,
    });
  };

  const publishKeys = async keys => {
    serverPanel = createPanel(keys, {version: serverPanel.version + 1});
    realtime.emitEvent(ServerEvent.PANEL_VERSION, {
      version: serverPanel.version,
    });
    await jest.advanceTimersByTimeAsync(0);
  };

  await microphone.start();
  talk.start();
  setOnline(true);
  await publishKeys(initialKeys);

  return {
    platform,
    notices,
    realtime,
    talk,
    panel: createPanelService({panelSync, notices}),
    setOnline,
    publishKeys,
    getKeys: () => serverPanel.keys,
    isMicrophoneOpen: () => microphone.getTrack()?.enabled ?? false,
    getPendingTalkRequests: () =>
      realtime.pendingRequests.filter(
        ({eventName}) => eventName !== ClientEvent.LISTEN_SET,
      ),

    async acknowledgeRequests() {
      realtime.pendingRequests
        .splice(0)
        .forEach(({resolve}) => resolve({ok: true}));
      await jest.advanceTimersByTimeAsync(0);
    },

    close() {
      setOnline(false);
      [talk, panelSync, microphone].forEach(service => service.stop());
      [useSessionStore, useSettingsStore, useAudioStore].forEach(resetStore);
    },
  };
};
