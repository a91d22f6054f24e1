import {ServerEvent} from '@cuedial/protocol';
import {expectSilence, expectTone} from '../support/audioAssertions.js';
import {expect, test} from '../support/fixtures.js';
import {openTab} from '../support/screenControls.js';

const TONE_HZ = 440;

const SHOW = {
  channels: [{name: 'PROD'}, {name: 'CAMS'}],
  users: [
    {
      username: 'director',
      displayName: 'Director',
      keys: [
        'PROD',
        'CAMS',
        {label: 'ALL', type: 'group', channels: ['PROD', 'CAMS']},
        {label: 'CAM', type: 'direct', users: ['camera']},
      ],
    },
    {username: 'camera', keys: ['PROD', 'CAMS']},
    {username: 'producer', keys: ['PROD']},
  ],
};

test('a call flashes the matching key or shows a notice, and does not release a held key', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const director = await connectPeer(users.director);
  const camera = await openDevice(users.camera, {frequencyHz: TONE_HZ});
  const {page, standIns} = camera;
  const notice = page.getByTestId('notice');
  const hold = await camera.holdControl('Talk PROD');
  await expectTone(director, TONE_HZ);
  const {vibrationCount} = await standIns.getIndicators();

  await director.sendCall('CAMS');
  await expect(page.getByTestId('key-CAMS')).toContainText(
    'Director is calling',
  );
  expect(await page.getByTestId('key-PROD').textContent()).not.toContain(
    'calling',
  );
  expect(await notice.count()).toBe(0);
  expect(await standIns.getIndicators()).toMatchObject({
    vibrationCount: vibrationCount + 1,
  });

  await director.sendCall('CAM');
  await expect(notice).toHaveText(/Director is calling.*Direct call/);
  await expect(page.getByTestId('key-CAMS')).not.toContainText('calling');
  await expectTone(director, TONE_HZ);
  await hold.release();
  await expectSilence(director, TONE_HZ);

  await openTab(page, 'Presence');
  await expect(page.getByTestId('user-Director')).toBeVisible();
  await director.sendCall('CAMS');
  await expect(notice).toHaveText(/Director is calling.*On CAMS/);
});

test('a long press calls a channel, a group or a person from both layouts', async ({
  createShow,
  openDevice,
  connectPeer,
}) => {
  const {users} = await createShow(SHOW);
  const director = await openDevice(users.director);
  const sendCall = async (controlName, expectedNotice) => {
    const hold = await director.holdControl(controlName);
    await expect(
      director.page
        .getByTestId('notice')
        .getByText(expectedNotice, {exact: true}),
    ).toBeVisible();
    expect(await director.isMicrophoneOpen()).toBe(false);
    await hold.release();
  };
  const listCalledKeyIds = peer =>
    peer.listPayloads(ServerEvent.CALL).map(call => call.keyIds);

  await sendCall('Call CAMS', 'Nobody on CAMS is online');

  const camera = await connectPeer(users.camera, {withMedia: false});
  const producer = await connectPeer(users.producer, {withMedia: false});
  const {PROD, CAMS} = users.camera.keys;
  for (const [layout, controlPrefix] of [
    ['Grid', 'Call'],
    ['Dial', 'Arm'],
  ]) {
    await director.page.getByRole('radio', {name: layout}).click();
    [camera, producer].forEach(peer => peer.clearEvents());
    for (const label of ['CAMS', 'ALL', 'CAM']) {
      await sendCall(`${controlPrefix} ${label}`, `Calling ${label}`);
    }
    await expect
      .poll(() => listCalledKeyIds(camera))
      .toEqual([[CAMS.id], [PROD.id, CAMS.id], []]);
    expect(listCalledKeyIds(producer)).toEqual([[users.producer.keys.PROD.id]]);
  }
});
