import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import wavefile from 'wavefile';
import {getLaunchOptions} from './chromium.js';
import {createConsoleDriver} from './consoleDriver.js';
import {expect, test as baseTest} from './fixtures.js';

/** The tone on the browser's audio inputs, at -20 dBFS. */
export const AUDIO_INPUT_HZ = 1000;

const SAMPLE_RATE_HZ = 48_000;
const TONE_AMPLITUDE = 0.1 * 2 ** 15;

const encodeToneFile = () => {
  const samples = Int16Array.from(
    {length: SAMPLE_RATE_HZ},
    (_, index) =>
      TONE_AMPLITUDE *
      Math.sin((2 * Math.PI * AUDIO_INPUT_HZ * index) / SAMPLE_RATE_HZ),
  );
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return file.toBuffer();
};

export const test = baseTest.extend({
  /** Chromium loops a file as its input, so the console's real capture path is exercised. */
  browser: [
    async ({playwright}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'cuedial-input-'));
      const filePath = path.join(directory, 'tone.wav');
      await writeFile(filePath, encodeToneFile());
      const options = getLaunchOptions();
      const browser = await playwright.chromium.launch({
        ...options,
        args: [
          ...options.args,
          `--use-file-for-fake-audio-capture=${filePath}`,
        ],
      });
      await provide(browser);
      await browser.close();
      await rm(directory, {recursive: true});
    },
    {scope: 'worker'},
  ],

  /** Fails the test on an uncaught error, or on a request to any origin but the server's. */
  signedOutConsole: async ({server, context, page}, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('request', request => {
      if (new URL(request.url()).origin !== server.url) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await context.grantPermissions(['microphone']);
    await page.emulateMedia({reducedMotion: 'reduce'});
    await page.goto(`${server.url}/console/`);
    await provide(createConsoleDriver(page));
    expect(problems).toEqual([]);
  },

  adminConsole: async ({server, signedOutConsole}, provide) => {
    await signedOutConsole.signIn(server.administrator);
    await expect(
      signedOutConsole.page.getByRole('table', {name: 'Users'}),
    ).toBeVisible();
    await provide(signedOutConsole);
  },
});

export {expect};
