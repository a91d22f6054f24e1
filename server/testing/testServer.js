import {createCleanupStack} from '../src/cleanupStack.js';
import {loadConfig} from '../src/config.js';
import {createSignedInClient} from './apiClient.js';
import {spawnScript} from './nodeProcess.js';
import {createTestEnvironment} from './testEnvironment.js';
import {waitUntil} from './waitUntil.js';

const START_TIMEOUT_MS = 60_000;

async function createTestServer(overrides, launchServer) {
  const {addCleanup, close} = createCleanupStack();
  try {
    const {env, administrator} = await createTestEnvironment(
      overrides,
      addCleanup,
    );
    const url = `http://${env.HOST}:${env.PORT}`;
    const server = await launchServer({env, url, addCleanup});
    return Object.assign(server, {
      url,
      mediaPort: Number(env.MEDIA_PORT),
      databaseUrl: env.DATABASE_URL,
      recordingsDirectory: env.RECORDINGS_DIRECTORY,
      administrator,
      adminApi: await createSignedInClient(url, {
        ...administrator,
        client: 'console',
      }),
      close,
    });
  } catch (error) {
    await close();
    throw error;
  }
}

/** Starts the real server in this process, which exposes its `services`. `env` overrides settings. */
export const startTestServer = ({env: overrides} = {}) =>
  createTestServer(overrides, async ({env, addCleanup}) => {
    // Imported here, so that callers of `spawnTestServer` do not load the whole server twice.
    const {startServer} = await import('../src/server.js');
    const {services, close} = await startServer(loadConfig(env));
    addCleanup(close);
    return {services};
  });

/**
 * Runs the production entry point as a child process. `kill(signal)` resolves to `{exitCode,
 * stdout, stderr}` once it has exited; `restart()` reuses the ports and the database.
 */
export const spawnTestServer = ({env: overrides} = {}) =>
  createTestServer(overrides, async ({env, url, addCleanup}) => {
    let script;

    function killProcess(signal = 'SIGTERM') {
      script.child.kill(signal);
      return script.exited;
    }

    async function checkReadiness() {
      if (script.child.exitCode !== null) {
        throw new Error(
          `The server exited during start-up: ${(await script.exited).stderr}`,
        );
      }
      return fetch(`${url}/health`, {method: 'HEAD'}).then(
        response => response.ok,
        () => false,
      );
    }

    async function startProcess() {
      script = spawnScript('main.js', {env});
      await waitUntil(checkReadiness, {
        timeoutMs: START_TIMEOUT_MS,
        description: `the server at ${url}`,
      });
    }

    addCleanup(killProcess);
    await startProcess();
    return {
      get pid() {
        return script.child.pid;
      },
      get output() {
        return script.output;
      },
      /** Reads the process id of the first child `name` from the log. Needs `LOG_LEVEL=info`. */
      findChildPid: name =>
        JSON.parse(
          script.output.stdout
            .split('\n')
            .find(line => line.includes(`"child":"${name}"`)),
        ).childPid,
      kill: killProcess,
      async restart() {
        await killProcess();
        await startProcess();
      },
    };
  });
