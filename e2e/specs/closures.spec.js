import {expectSilence, expectTone} from '../support/audioAssertions.js';
import {expect, test as baseTest} from '../support/fixtures.js';
import {editPanelKeys} from '../support/panelEdits.js';

const DIRECTOR_HZ = 440;
const PRODUCER_HZ = 880;

const SHOW = {
  channels: [{name: 'PROD'}, {name: 'CAMS'}],
  users: [
    {
      username: 'director',
      keys: [
        {label: 'PROD', talkMode: 'latching'},
        {
          label: 'ALL',
          type: 'group',
          channels: ['PROD', 'CAMS'],
          talkMode: 'latching',
        },
      ],
    },
    {username: 'producer', keys: ['PROD']},
  ],
};

// The keys latch on any release, so a hold that is released instead of cancelled stays audible.
const test = baseTest.extend({
  hasMicrophoneAccess: [true, {option: true}],
  show: async ({createShow}, provide) => provide(await createShow(SHOW)),
  director: async ({show, openDevice, hasMicrophoneAccess}, provide) =>
    provide(
      await openDevice(show.users.director, {
        frequencyHz: DIRECTOR_HZ,
        hasMicrophoneAccess,
      }),
    ),
  producer: async ({show, connectPeer}, provide) =>
    provide(await connectPeer(show.users.producer, {frequencyHz: PRODUCER_HZ})),
});

const latchKey = async (talker, label, listener) => {
  await talker.tapControl(`Talk ${label}`);
  await expect(talker.page.getByTestId(`key-${label}`)).toContainText('LIVE');
  await expectTone(listener, DIRECTOR_HZ);
};

const expectClosed = async (talker, listener) => {
  await expect.poll(talker.isMicrophoneOpen).toBe(false);
  await expectSilence(listener, DIRECTOR_HZ);
  await expect(talker.page.getByTestId('live-bar')).toBeHidden();
};

test('acceptance check 6: a network loss closes the microphone, and only listening resumes', async ({
  director,
  producer,
}) => {
  const banner = director.page.getByTestId('connection-banner');
  await producer.startTalk('PROD');
  await latchKey(director, 'PROD', producer);

  await director.standIns.setNetwork(false);
  expect(await director.isMicrophoneOpen()).toBe(false);
  await expect(banner).toContainText('Reconnecting');
  await expectSilence(director, PRODUCER_HZ, {isDisconnected: true});

  await director.standIns.setNetwork(true);
  await expect(banner).toBeHidden();
  await expectTone(director, PRODUCER_HZ);
  await expectClosed(director, producer);
});

test('a silent network loss closes the microphone, and presses made offline open nothing', async ({
  director,
  producer,
}) => {
  await latchKey(director, 'PROD', producer);

  await director.standIns.setNetwork(false, {isSilent: true});
  await expect(director.page.getByTestId('notice')).toContainText(
    'Microphone closed',
  );
  expect(await director.isMicrophoneOpen()).toBe(false);
  await director.tapControl('Talk ALL');
  const touch = await director.holdControl('Talk PROD');

  await director.standIns.setNetwork(true);
  await director.waitUntilOnline();
  await expectClosed(director, producer);
  await touch.release();
  await expectClosed(director, producer);
  await latchKey(director, 'PROD', producer);
});

test('a hold ends on touch cancel, background, rotation and a layout change', async ({
  director,
  producer,
}) => {
  const interruptions = {
    'touch cancel': touch => touch.cancel(),
    background: async () => {
      await director.standIns.setLocked(true);
      await director.standIns.setLocked(false);
    },
    rotation: () => director.page.setViewportSize({width: 844, height: 390}),
    'layout change': () => director.tapControl('Dial'),
  };

  for (const [name, interruptHold] of Object.entries(interruptions)) {
    await test.step(name, async () => {
      const touch = await director.holdControl('Talk PROD');
      await expectTone(producer, DIRECTOR_HZ);
      await interruptHold(touch);
      await expect.poll(director.isMicrophoneOpen).toBe(false);
      await touch.release();
      await expectClosed(director, producer);
    });
  }
});

test('a latch ends on audio focus loss, removal from a channel and key removal', async ({
  server,
  show,
  director,
  producer,
}) => {
  await test.step('audio focus loss', async () => {
    await latchKey(director, 'PROD', producer);
    await director.standIns.setPhoneCall(true);
    await expect(director.page.getByTestId('audio-banner')).toContainText(
      'Audio paused',
    );
    await director.standIns.setPhoneCall(false);
    await expect(director.page.getByLabel('Talk PROD')).toBeEnabled();
    await expectClosed(director, producer);
  });

  await test.step('removal from a channel', async () => {
    await latchKey(director, 'ALL', producer);
    await editPanelKeys(
      server,
      show.users.director,
      ([channelKey, groupKey]) => [
        channelKey,
        {...groupKey, targetChannelIds: [show.channels.PROD.id]},
      ],
    );
    await expectClosed(director, producer);
    await expect(director.page.getByTestId('key-ALL')).not.toContainText(
      'CAMS',
    );
  });

  await test.step('key removal', async () => {
    await latchKey(director, 'PROD', producer);
    await editPanelKeys(server, show.users.director, keys => keys.slice(1));
    await expectClosed(director, producer);
  });
});

test('a latch ends on sign-out', async ({director, producer}) => {
  await latchKey(director, 'PROD', producer);

  await director.tapControl('Settings');
  await director.tapControl('Sign out');

  await expect(director.page.getByLabel('Username')).toBeVisible();
  await expectClosed(director, producer);
});

test('a latch ends when another device revokes the session', async ({
  show,
  director,
  producer,
  connectPeer,
}) => {
  await latchKey(director, 'PROD', producer);

  await connectPeer(show.users.director);

  await expect(director.page.getByLabel('Username')).toBeVisible();
  await expectClosed(director, producer);
});

test.describe('without microphone access', () => {
  test.use({hasMicrophoneAccess: false});

  test('listening works, and talk is disabled until access is granted', async ({
    director,
    producer,
  }) => {
    const {page, standIns} = director;
    const settingsLink = page.getByRole('link', {
      name: 'Microphone access needed',
    });
    await producer.startTalk('PROD');
    await expectTone(director, PRODUCER_HZ);
    await expect(page.getByLabel('Talk PROD')).toBeDisabled();
    await director.tapControl('Talk PROD');
    await expectClosed(director, producer);

    await director.tapControl(settingsLink);
    await expect
      .poll(standIns.getIndicators)
      .toMatchObject({areSystemSettingsOpen: true});
    await standIns.setMicrophoneAccess(true);

    await expect(settingsLink).toBeHidden();
    // The app replaces its media connection to add the microphone, and discards presses meanwhile.
    await expect(async () => {
      await director.tapControl('Talk PROD');
      expect(await director.isMicrophoneOpen()).toBe(true);
    }).toPass();
    await expectTone(producer, DIRECTOR_HZ);
  });
});
