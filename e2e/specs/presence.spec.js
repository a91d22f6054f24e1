import {ClientEvent, ServerEvent} from '@cuedial/protocol';
import {expect, test} from '../support/fixtures.js';
import {getButton, getControl, openTab} from '../support/screenControls.js';

const CHANNEL_NAMES = ['PROD', 'SOUND', 'LIGHT', 'VT'];
const createDirectKey = (label, username) => ({
  label,
  type: 'direct',
  users: [username],
});

const SHOW = {
  channels: [...CHANNEL_NAMES, 'CAMS'].map(name => ({name})),
  users: [
    {
      username: 'director',
      displayName: 'Director',
      layout: 'dial',
      keys: [...CHANNEL_NAMES, createDirectKey('CAM', 'camera')],
    },
    {
      username: 'camera',
      displayName: 'Camera',
      keys: ['CAMS', createDirectKey('AUDIO', 'audio')],
    },
    {username: 'audio', displayName: 'Audio', keys: []},
  ],
};

test('presence shows who is online, who talks on which channel, and where they are', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const {page, standIns} = await openDevice(users.director);
  await openTab(page, 'Presence');
  const tile = page.getByTestId('user-Camera');
  await expect(tile).toContainText('Offline');

  const camera = await connectPeer(users.camera, {withMedia: false});
  await camera.sendRequest(ClientEvent.PRESENCE_SET, {
    locationLabel: '<i>Jib</i> 🎥',
  });
  await expect(tile).toContainText('Online');
  await expect(tile).toContainText('<i>Jib</i> 🎥');

  await camera.startTalk('AUDIO');
  await expect(tile).toContainText('Talking');
  await expect(tile).not.toContainText(/audio/i);
  await camera.stopTalk('AUDIO');
  await camera.startTalk('CAMS');
  await expect(tile).toContainText('Talking on CAMS');

  await standIns.setNetwork(false);
  await expect(tile).toContainText('Status unknown');
  await camera.close();
  await standIns.setNetwork(true);
  await expect(tile).toContainText('Offline · last seen');
});

test('tapping a user opens their direct key, or else the one-to-one chat', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const audio = await connectPeer(users.audio, {withMedia: false});
  const {page, isMicrophoneOpen} = await openDevice(users.director);
  await expect(getControl(page, 'Arm CAM')).toBeHidden();

  await openTab(page, 'Presence');
  await getButton(page, 'Camera, Offline').click();
  await expect(getControl(page, 'Arm CAM')).toBeVisible();
  expect(await isMicrophoneOpen()).toBe(false);

  await openTab(page, 'Presence');
  await getButton(page, 'Chat with Camera').click();
  await expect(page.getByRole('heading', {name: 'Camera'})).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getControl(page, 'Message')).toHaveCount(0);

  await getButton(page, 'Audio, Online').click();
  await getControl(page, 'Message').fill('Mic 2 is low');
  await getButton(page, 'Send').click();
  expect(await audio.waitForEvent(ServerEvent.CHAT_MESSAGE)).toMatchObject({
    threadId: users.director.id,
    body: 'Mic 2 is low',
  });
});
