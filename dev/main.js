import {fileURLToPath} from 'node:url';
import {loadConfig} from '@cuedial/server/src/config.js';
import {startServer} from '@cuedial/server/src/server.js';
import {buildConsole} from './launcher/consoleBuild.js';
import {createDatabaseIfMissing} from './launcher/database.js';
import {startPreviewServer} from './launcher/previewServer.js';
import {runUntilSignal} from './launcher/runUntilSignal.js';
import {getLocalUrl, readPort} from './launcher/settings.js';
import {printSummary} from './launcher/summary.js';
import {startDemoProgram} from './seed/demoProgram.js';
import {seedDemoShow} from './seed/seedDemoShow.js';

const DEFAULT_SETTINGS = {
  DATABASE_URL: 'postgres://postgres@127.0.0.1:5432/cuedial_dev',
  RECORDINGS_DIRECTORY: fileURLToPath(new URL('recordings', import.meta.url)),
  LOG_LEVEL: 'error',
};

await runUntilSignal(async ({addResource}) => {
  const config = loadConfig({...DEFAULT_SETTINGS, ...process.env});
  const previewPort = readPort('PREVIEW_PORT');
  await createDatabaseIfMissing(config.databaseUrl);
  await buildConsole();

  const {url, services} = addResource(await startServer(config));
  const serverUrl = getLocalUrl(url);
  const consoleUrl = `${serverUrl}/console/`;
  const preview = addResource(
    await startPreviewServer({port: previewPort, serverUrl, consoleUrl}),
  );

  if (!(await services.users.hasAdministrator())) {
    await seedDemoShow({serverUrl, users: services.users});
  }
  await startDemoProgram({
    serverUrl,
    bindAddress: config.media.bindAddress,
    addResource,
  }).catch(error =>
    console.warn(`The demo program is not playing: ${error.message}`),
  );
  printSummary({previewUrl: preview.url, serverUrl, consoleUrl});
});
