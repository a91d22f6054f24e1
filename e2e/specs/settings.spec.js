import {ServerEvent} from '@cuedial/protocol';
import {expectSilence, expectTone} from '../support/audioAssertions.js';
import {expect, test} from '../support/fixtures.js';
import {
  getButton,
  getControl,
  getVisibleText,
  openTab,
  submitCredentials,
} from '../support/screenControls.js';

const TONE_HZ = 440;

const SHOW = {
  channels: [{name: 'PROD'}],
  users: ['director', 'camera'].map(username => ({username, keys: ['PROD']})),
};

const getOption = (page, groupName, name) =>
  page.getByRole('radiogroup', {name: groupName}).getByRole('radio', {name});

test('layout, program level, audio route and VOX survive a restart', async ({
  createShow,
  openDevice,
}) => {
  const {users} = await createShow(SHOW);
  const device = await openDevice(users.director, {headset: 'wired'});
  const {page} = device;
  const options = [
    getOption(page, 'Layout', 'Dial'),
    getOption(page, 'Audio route', /speaker/i),
    getOption(page, 'VOX', 'On'),
  ];
  await openTab(page, 'Settings');
  for (const option of options) {
    await expect(option).not.toBeChecked();
    await option.click();
  }
  await device.setSlider('Program level', 0.5);
  await device.setSlider('VOX threshold', 0.8);
  await expect(getVisibleText(page, '−20 dB')).toBeVisible();

  await device.restartApp();
  await device.waitUntilOnline();
  await expect(page.getByTestId('dial')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, '50%')).toBeVisible();
  await expect(getVisibleText(page, '−20 dB')).toBeVisible();
  for (const option of options) {
    await expect(option).toBeChecked();
  }
});

test('the location label is validated, kept on failure, published and removed', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const camera = await connectPeer(users.camera, {withMedia: false});
  const {page, standIns, restartApp, waitUntilOnline} = await openDevice(
    users.director,
  );
  const field = getControl(page, 'Location');
  const waitForLabel = expected =>
    camera.waitForEvent(ServerEvent.PRESENCE_UPDATE, update =>
      update.users.some(
        user =>
          user.userId === users.director.id && user.locationLabel === expected,
      ),
    );
  await openTab(page, 'Settings');
  await standIns.setNetwork(false);
  const refusals = [
    [' ', 'Type a location first'],
    ['x'.repeat(41), 'A location can have at most 40 characters'],
    [' Gallery <1> 🎬 ', 'Not saved. Server not reachable'],
  ];
  for (const [text, expected] of refusals) {
    await field.fill(text);
    await getButton(page, 'Save location').click();
    await expect(getVisibleText(page, expected)).toBeVisible();
    await expect(field).toHaveValue(text);
  }

  await standIns.setNetwork(true);
  await waitUntilOnline();
  await getButton(page, 'Save location').click();
  await waitForLabel('Gallery <1> 🎬');

  await restartApp();
  await openTab(page, 'Settings');
  await expect(field).toHaveValue('Gallery <1> 🎬');
  camera.clearEvents();
  await getButton(page, 'Remove location').click();
  await waitForLabel('');
  await expect(field).toBeEmpty();
});

test('signing out closes the microphone, and changing server signs out', async ({
  server,
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const camera = await connectPeer(users.camera);
  const device = await openDevice(users.director, {frequencyHz: TONE_HZ});
  const {page} = device;
  await device.tapControl('Talk PROD');
  await openTab(page, 'Settings');
  await expectTone(camera, TONE_HZ);

  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await device.isMicrophoneOpen()).toBe(false);
  await expectSilence(camera, TONE_HZ);

  await device.restartApp();
  await submitCredentials(page, users.director);
  await openTab(page, 'Settings');
  await getButton(page, 'Change server').click();
  await expect(getControl(page, 'Server address')).toHaveValue(server.url);
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
