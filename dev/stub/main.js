import {createLogger} from '@cuedial/server/src/logger.js';
import {startRelay} from '@cuedial/server/src/media/relayClient.js';
import {listenOnLoopback} from '../launcher/listenOnLoopback.js';
import {startPreviewServer} from '../launcher/previewServer.js';
import {runUntilSignal} from '../launcher/runUntilSignal.js';
import {LOOPBACK_ADDRESS, readPort} from '../launcher/settings.js';
import {printSummary} from '../launcher/summary.js';
import {createStubHttpApp} from './stubRoutes.js';
import {attachStubSockets} from './stubSockets.js';

await runUntilSignal(async ({addResource}) => {
  // The app is online only with a media connection. This relay gets no routing, so it is silent.
  const relay = addResource(
    await startRelay({
      port: readPort('MEDIA_PORT'),
      bindAddress: LOOPBACK_ADDRESS,
      logger: createLogger('error'),
    }),
  );
  const app = await createStubHttpApp();
  addResource(attachStubSockets(app.server, relay));
  const serverUrl = await listenOnLoopback(
    app.server,
    'PORT',
    readPort('PORT'),
  );
  const preview = addResource(
    await startPreviewServer({port: readPort('PREVIEW_PORT'), serverUrl}),
  );
  printSummary({previewUrl: preview.url, serverUrl});
});
