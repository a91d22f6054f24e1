import {expectSilence, expectTone} from '../support/audioAssertions.js';
import {expect, test} from '../support/fixtures.js';

const DIRECTOR_HZ = 440;
const LOCK_DURATION_MS = 60_000;

test('acceptance check 4: a latch survives a screen lock of 60 s', async ({
  createShow,
  openDevice,
  connectPeer,
}, testInfo) => {
  test.setTimeout(testInfo.timeout + LOCK_DURATION_MS);
  const {users} = await createShow({
    channels: [{name: 'PROD'}],
    users: [
      {username: 'director', layout: 'dial', keys: ['PROD']},
      {username: 'producer', keys: ['PROD']},
    ],
  });
  const [director, producer] = await Promise.all([
    openDevice(users.director, {frequencyHz: DIRECTOR_HZ}),
    connectPeer(users.producer),
  ]);
  const centre = director.page.getByLabel('Talk to armed keys');
  await director.tapControl('Arm PROD');
  await director.tapControl(centre);
  await expect(centre).toContainText('LIVE');

  await director.standIns.setLocked(true);
  const unlockTimeMs = Date.now() + LOCK_DURATION_MS;
  while (Date.now() < unlockTimeMs) {
    await expectTone(producer, DIRECTOR_HZ);
  }
  await director.standIns.setLocked(false);

  await expect(centre).toContainText('LIVE');
  await director.tapControl(centre);
  await expect(centre).toContainText('TALK');
  await expectSilence(producer, DIRECTOR_HZ);
});
