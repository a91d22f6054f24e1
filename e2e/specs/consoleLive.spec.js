import {expectSilence, expectTone} from '../support/audioAssertions.js';
import {expect, test} from '../support/consoleFixtures.js';

const CAMERA_HZ = 440;
const DIRECTOR_HZ = 660;

const SHOW = {
  channels: [{name: 'PROD'}, {name: 'CAMS'}],
  users: [
    {username: 'camera', keys: [{label: 'CAMS', talkMode: 'latching'}]},
    {username: 'director', keys: ['PROD', 'CAMS']},
  ],
};

const connectCrew = async ({createShow, openDevice, connectPeer}) => {
  const {users} = await createShow(SHOW);
  return Promise.all([
    openDevice(users.camera, {frequencyHz: CAMERA_HZ}),
    connectPeer(users.director, {frequencyHz: DIRECTOR_HZ}),
  ]);
};

test('acceptance check 8: a key added in the console works in the app without a new sign-in', async ({
  adminConsole,
  createShow,
  openDevice,
  connectPeer,
}) => {
  const [camera, director] = await connectCrew({
    createShow,
    openDevice,
    connectPeer,
  });
  await director.startTalk('PROD');
  await adminConsole.openPanel('camera');
  await adminConsole.addKey({type: 'Partyline', targets: {Partyline: 'PROD'}});
  await expectSilence(camera, DIRECTOR_HZ);

  await adminConsole.savePanel();
  await expect(camera.page.getByTestId('key-PROD')).toBeVisible();
  await camera.holdControl('Talk PROD');
  await Promise.all([
    expectTone(camera, DIRECTOR_HZ),
    expectTone(director, CAMERA_HZ),
  ]);
});

test('acceptance check 10: Close microphone ends talk, and disabling the account also signs the talker out', async ({
  adminConsole,
  createShow,
  openDevice,
  connectPeer,
}) => {
  const [camera, director] = await connectCrew({
    createShow,
    openDevice,
    connectPeer,
  });
  const row = adminConsole.page.getByRole('row', {name: 'camera'});
  const latchKey = async () => {
    await camera.tapControl('Talk CAMS');
    await expectTone(director, CAMERA_HZ);
    await expect(row).toContainText(/Talking.CAMS/);
  };
  const expectClosed = async () => {
    await expectSilence(director, CAMERA_HZ);
    await expect.poll(camera.isMicrophoneOpen).toBe(false);
  };

  await latchKey();
  await adminConsole.clickButton('Close microphone', row);
  await expectClosed();
  await expect(row).toContainText('Online');

  await latchKey();
  await adminConsole.selectRowAction('camera', 'Disable account');
  await adminConsole.submitDialog('Disable account');
  await expectClosed();
  await expect(camera.page.getByText('Account disabled').first()).toBeVisible();
  await expect(
    camera.page.getByRole('button', {name: 'Sign in'}),
  ).toBeVisible();
  await expect(row).toContainText('Disabled');
});
