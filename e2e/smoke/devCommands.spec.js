import {createDemoAdminApi} from '@cuedial/dev/seed/seedDemoShow.js';
import {expectTone} from '../support/audioAssertions.js';
import {createAudioProbe} from '../support/audioProbe.js';
import {createStandInControls} from '../support/standInControls.js';
import {expect, test} from './fixtures.js';

/** The A below middle C, which most bars of the demo program contain. */
const PROGRAM_NOTE_HZ = 220;
/** Above every partial of the demo program. */
const DIRECTOR_HZ = 2500;

test('npm run dev seeds the demo show once, and its preview carries program and IFB audio', async ({
  page,
  settings,
  startCommand,
  openPreview,
}) => {
  const serverUrl = `http://127.0.0.1:${settings.PORT}`;
  const command = startCommand('dev');
  await command.waitUntilRunning();
  expect(command.output.stdout).toContain(`${serverUrl}/console/`);
  await expect(await page.request.get(`${serverUrl}/console/`)).toBeOK();

  const [director, host] = await openPreview();
  await expectTone(createAudioProbe(host), PROGRAM_NOTE_HZ);
  await createStandInControls(director).setTone(DIRECTOR_HZ);
  await director.getByLabel('Arm HOST').click();
  await director.getByLabel('Talk to armed keys').hover();
  await page.mouse.down();
  await expectTone(createAudioProbe(host), DIRECTOR_HZ);
  await expect(host.getByText('Lowered 15 dB')).toBeVisible();
  await page.close();

  const adminApi = await createDemoAdminApi(serverUrl);
  await adminApi.patch('/admin/settings', {name: 'Studio B'});
  await command.sendInterrupt();
  await startCommand('dev').waitUntilRunning();
  expect(await adminApi.get('/server/info')).toMatchObject({name: 'Studio B'});
});

test('npm run dev:stub shows canned panels and tally without a database', async ({
  page,
  startCommand,
  openPreview,
}) => {
  await startCommand('dev:stub').waitUntilRunning();
  const [director] = await openPreview();
  await expect(director.getByText('Camera 2').first()).toBeVisible();

  await page
    .getByRole('region', {name: 'Device 2'})
    .getByRole('button', {name: 'Producer'})
    .click();
  const producer = page.getByTitle('Device 2').contentFrame();
  await expect(producer.getByLabel('Talk DIRECTOR')).toBeEnabled();
  await producer.getByLabel('Talk DIRECTOR').hover();
  await page.mouse.down();
  await expect(producer.getByTestId('live-bar')).toContainText('DIRECTOR');
});

test('a failed start prints one line that names the setting', async ({
  settings,
  startCommand,
}) => {
  const failures = [
    ['dev', {DATABASE_URL: `postgres://127.0.0.1:${settings.PORT}/none`}],
    ['dev', {PREVIEW_PORT: 'none'}],
    ['dev:stub', {PREVIEW_PORT: settings.PORT}],
  ];
  for (const [scriptName, overrides] of failures) {
    const [settingName] = Object.keys(overrides);
    const {exitCode, stderr} = await startCommand(scriptName, overrides).exited;
    expect(stderr.trim().split('\n')).toEqual([
      expect.stringContaining(settingName),
    ]);
    expect(exitCode).toBe(1);
  }
});
