import {createCleanupStack} from '../cleanupStack.js';
import {startRelay} from '../media/relayClient.js';
import {createChangeRunner} from './changeRunner.js';
import {createChannelService} from './channelService.js';
import {createChatService} from './chatService.js';
import {createEventBus} from './eventBus.js';
import {createFeedService} from './feedService.js';
import {createHealthService} from './healthService.js';
import {createLiveService} from './live/index.js';
import {createPanelService} from './panelService.js';
import {createRecordingService} from './recordingService.js';
import {createSessionService} from './sessionService.js';
import {createSettingsService} from './settingsService.js';
import {createUserService} from './userService.js';

/**
 * Creates the services in dependency order: each factory receives `config`, `pool`, `logger` and
 * the services before it. `close()` closes them in reverse order.
 */
export async function createServices({config, pool, logger}) {
  const {addResource, close} = createCleanupStack();
  const services = {};
  const createService = factory => factory({config, pool, logger, ...services});
  try {
    services.bus = createService(createEventBus);
    services.runChange = createService(createChangeRunner);
    services.sessions = createService(createSessionService);
    services.users = createService(createUserService);
    services.channels = createService(createChannelService);
    services.panels = createService(createPanelService);
    services.settings = createService(createSettingsService);
    services.relay = addResource(await startRelay({...config.media, logger}));
    services.health = createService(createHealthService);
    services.feeds = addResource(await createService(createFeedService));
    services.live = addResource(await createService(createLiveService));
    services.chat = createService(createChatService);
    services.recordings = addResource(
      await createService(createRecordingService),
    );
    return {...services, close};
  } catch (error) {
    await close();
    throw error;
  }
}
