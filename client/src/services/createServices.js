import {createAccountLifecycle} from './account/accountLifecycle';
import {createCredentialService} from './account/credentialService';
import {createServerProfileService} from './account/serverProfileService';
import {createSessionService} from './account/sessionService';
import {createAccountRequests} from './api/accountRequests';
import {createHttpClient} from './api/httpClient';
import {createMediaService} from './audio/mediaService';
import {createMeterService} from './audio/meterService';
import {createMicrophoneService} from './audio/microphoneService';
import {createMixerService} from './audio/mixerService';
import {createTalkService} from './audio/talkService';
import {createAudioRouteService} from './device/audioRouteService';
import {createAudioSessionService} from './device/audioSessionService';
import {createBackgroundStatusService} from './device/backgroundStatusService';
import {createConnectionBreadcrumbService} from './device/connectionBreadcrumbService';
import {createPttButtonService} from './device/pttButtonService';
import {createVoxService} from './device/voxService';
import {createCallService} from './callService';
import {createChatService} from './chat/chatService';
import {createLocationService} from './locationService';
import {createNoticeService} from './noticeService';
import {createPanelService} from './panelService';
import {createPanelSyncService} from './panelSyncService';
import {createPresenceService} from './presenceService';
import {createRealtimeService} from './realtime/realtimeService';
import {createSettingsService} from './settingsService';

/** In start order. A factory receives `platform`, `http`, `realtime` and the services above it. */
const ACCOUNT_SERVICE_FACTORIES = {
  notices: createNoticeService,
  settings: createSettingsService,
  microphone: createMicrophoneService,
  talk: createTalkService,
  mixer: createMixerService,
  media: createMediaService,
  meters: createMeterService,
  presence: createPresenceService,
  panelSync: createPanelSyncService,
  panel: createPanelService,
  chat: createChatService,
  calls: createCallService,
  location: createLocationService,
  audioRoute: createAudioRouteService,
  audioSession: createAudioSessionService,
  backgroundStatus: createBackgroundStatusService,
  connectionBreadcrumbs: createConnectionBreadcrumbService,
  pttButton: createPttButtonService,
  vox: createVoxService,
};

/** Builds the app's services on the adapters in `platform`. */
export const createServices = platform => {
  const accountRequests = createAccountRequests();
  const credentials = createCredentialService({
    platform,
    accountRequests,
    onSessionRefused: error => session.handleRevocation(error),
  });
  const http = createHttpClient(credentials);
  const realtime = createRealtimeService({platform, credentials});

  const accountServices = {};
  for (const [name, createService] of Object.entries(
    ACCOUNT_SERVICE_FACTORIES,
  )) {
    accountServices[name] = createService({
      platform,
      http,
      realtime,
      ...accountServices,
    });
  }

  const session = createSessionService({
    platform,
    credentials,
    realtime,
    serverProfiles: createServerProfileService({
      platform,
      accountRequests,
      realtime,
    }),
    lifecycle: createAccountLifecycle({
      // The socket connects last, when every subscriber is ready for its events.
      services: [...Object.values(accountServices), realtime],
      onError: platform.crashReporter.captureError,
    }),
  });

  return {...accountServices, session};
};
