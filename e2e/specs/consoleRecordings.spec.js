import {readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {decodeOggOpus} from '@cuedial/server/testing/recordedAudio.js';
import {
  setRecording,
  waitForRecording,
} from '@cuedial/server/testing/recordings.js';
import {expect, test} from '../support/consoleFixtures.js';

const TALKER_HZ = 440;

const SHOW = {
  channels: [{name: 'PROD'}, {name: 'CAMS'}],
  users: [{username: 'director', keys: ['PROD']}],
};

/** Runs in the page: resolves to the dominant frequency of `audio` once it plays a steady tone. */
const measurePlaybackFrequency = async audio => {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, {fftSize: 8192});
  context
    .createMediaElementSource(audio)
    .connect(analyser)
    .connect(context.destination);
  const levelsDb = new Float32Array(analyser.frequencyBinCount);
  audio.loop = true;
  await audio.play();
  do {
    await new Promise(requestAnimationFrame);
    analyser.getFloatFrequencyData(levelsDb);
  } while (Math.max(...levelsDb) < -42);
  audio.pause();
  audio.loop = false;
  return (
    (levelsDb.indexOf(Math.max(...levelsDb)) * context.sampleRate) /
    analyser.fftSize
  );
};

test('a recording made with the switch plays, seeks, downloads and is deleted', async ({
  server,
  createShow,
  adminConsole,
  connectPeer,
}) => {
  const {page} = adminConsole;
  const {channels, users} = await createShow(SHOW);
  const director = await connectPeer(users.director, {frequencyHz: TALKER_HZ});
  await director.startTalk('PROD');

  await adminConsole.openPage('Channels');
  const recordingSwitch = page.getByRole('switch', {name: 'Record PROD'});
  await recordingSwitch.click();
  await waitForRecording(
    server,
    channels.PROD,
    ({durationMs}) => durationMs >= 2500,
  );
  await recordingSwitch.click();
  await adminConsole.selectRowAction('CAMS', 'Show recordings');
  await expect(page.getByText('No recording matches')).toBeVisible();
  await adminConsole.selectOption('Channel', 'PROD');
  await expect(page.getByRole('row', {name: 'PROD'})).toContainText('kB');

  await page.getByRole('button', {name: 'Play PROD'}).click();
  const audio = page.locator('audio');
  await expect(audio).not.toHaveJSProperty('currentTime', 0);
  expect(
    Math.abs((await audio.evaluate(measurePlaybackFrequency)) - TALKER_HZ),
  ).toBeLessThan(15);
  const slider = page.getByRole('slider', {name: 'Position'});
  for (const [key, expectedSeconds] of [
    ['Home', 0],
    ['ArrowRight', 1],
    ['ArrowRight', 2],
  ]) {
    await slider.press(key);
    await expect(audio).toHaveJSProperty('seeking', false);
    await expect(audio).toHaveJSProperty('currentTime', expectedSeconds);
  }

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    adminConsole.selectRowAction('PROD', 'Download'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^PROD .*\.ogg$/);
  const downloadedAudio = await decodeOggOpus(
    await readFile(await download.path()),
  );
  downloadedAudio.assertTone(TALKER_HZ);

  await adminConsole.selectRowAction('PROD', 'Delete');
  await adminConsole.submitDialog('Delete recording');
  await expect(page.getByText('No recording matches')).toBeVisible();
  await expect(audio).toHaveCount(0);
  expect(await readdir(server.recordingsDirectory)).toEqual([]);

  await test.step('typed digits replace a clicked hour in the time filter', async () => {
    await page.getByLabel('From').click();
    await page.getByRole('button', {name: /^15 /}).click();
    await adminConsole.getField('Hour').click();
    await page.keyboard.type('1430', {delay: 50});
    await adminConsole.clickButton('Apply time');
    await expect(page.getByLabel('From')).toContainText('14:30');
  });
});

test('a recorder fault shows on any page until recording resumes', async ({
  server,
  createShow,
  adminConsole,
}) => {
  const alert = adminConsole.page.getByRole('alert');
  const {channels} = await createShow(SHOW);
  await rm(server.recordingsDirectory, {recursive: true});
  await writeFile(server.recordingsDirectory, '');
  await setRecording(server, channels.PROD, true);
  await expect(alert).toContainText(/Recording has stopped.*cannot be written/);

  await rm(server.recordingsDirectory);
  await expect(alert).toBeHidden();
  await adminConsole.openPage('Recordings');
  await expect(alert).toContainText('Recording was interrupted');
});
