import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createTestDatabase} from '@cuedial/server/testing/testDatabase.js';
import {waitUntil} from '@cuedial/server/testing/waitUntil.js';
import {test as baseTest, expect} from '@playwright/test';
import getPort from 'get-port';

const START_TIMEOUT_MS = 120_000;

const spawnCommand = (scriptName, env) => {
  // Detached into a process group, which is what a terminal signals on Ctrl-C.
  const child = spawn('npm', ['run', '--silent', scriptName], {
    cwd: new URL('../..', import.meta.url),
    env: {PATH: process.env.PATH, PGPASSWORD: process.env.PGPASSWORD, ...env},
    detached: true,
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', text => (output.stdout += text));
  child.stderr.on('data', text => (output.stderr += text));

  // The streams close only when every descendant that inherited them has exited.
  let hasExited = false;
  const exited = once(child, 'close').then(([exitCode]) => {
    hasExited = true;
    return {exitCode, ...output};
  });

  return {
    output,
    exited,
    waitUntilRunning: async () => {
      await waitUntil(
        () => hasExited || output.stdout.includes('Cuedial is running'),
        {timeoutMs: START_TIMEOUT_MS},
      );
      expect(hasExited, output.stderr).toBe(false);
    },
    sendInterrupt: () => {
      if (!hasExited) {
        process.kill(-child.pid, 'SIGINT');
      }
      return exited;
    },
  };
};

export const test = baseTest.extend({
  /** Free ports, and the address of a database that does not exist yet. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  settings: async ({}, provide, testInfo) => {
    const database = await createTestDatabase();
    await database.drop();
    const findPort = () => getPort({host: '127.0.0.1'});
    await provide({
      DATABASE_URL: database.url,
      RECORDINGS_DIRECTORY: testInfo.outputPath('recordings'),
      PORT: await findPort(),
      MEDIA_PORT: await findPort(),
      PREVIEW_PORT: await findPort(),
    });
    await database.drop();
  },

  startCommand: async ({settings}, provide) => {
    const commands = [];
    await provide((scriptName, overrides) => {
      commands.push(spawnCommand(scriptName, {...settings, ...overrides}));
      return commands.at(-1);
    });
    await Promise.all(commands.map(command => command.sendInterrupt()));
  },

  /** Opens the preview page and resolves to the frames of its devices once they are online. */
  openPreview: async ({page, settings}, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await provide(async () => {
      await page.goto(`http://127.0.0.1:${settings.PREVIEW_PORT}`);
      for (const title of ['Device 1', 'Device 2']) {
        const device = page.getByTitle(title).contentFrame();
        await expect(device.getByTestId('connection-status')).toContainText(
          'Online',
        );
      }
      return page.mainFrame().childFrames();
    });
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

export {expect};
