import {
  expectSilence,
  expectTone,
  measureSteadyToneDb,
} from '../support/audioAssertions.js';
import {AUDIO_INPUT_HZ, expect, test} from '../support/consoleFixtures.js';

const DIRECTOR_HZ = 440;
const CAMERA_HZ = 660;
const TONE_LEVEL_DB = -20;

test('a show built in the console from an empty database carries talk, IFB and the published feed', async ({
  adminConsole,
  connectPeer,
}) => {
  const {page, clickButton, fillFields, submitDialog} = adminConsole;
  const password = crypto.randomUUID();

  await page.getByRole('link', {name: 'Create channels'}).click();
  for (const [buttonName, name] of [
    ['Add partyline', 'PROD'],
    ['Add program feed', 'PGM'],
  ]) {
    await clickButton(buttonName);
    await fillFields({Name: name});
    await submitDialog(buttonName);
  }
  await adminConsole.startPublishing();

  await adminConsole.openPage('Users');
  for (const name of ['Director', 'Camera', 'Host']) {
    await clickButton('Add user');
    await fillFields({
      'Display name': name,
      Username: ` ${name} `,
      Password: password,
    });
    if (name === 'Host') {
      await adminConsole.selectChoice('Talent');
      await fillFields({'Duck depth': '24'});
    }
    await submitDialog('Add user');
  }

  await adminConsole.openPanel('Director');
  await adminConsole.addKey({type: 'Partyline', targets: {Partyline: 'PROD'}});
  await adminConsole.savePanel();
  await clickButton('Copy to users');
  await page.getByRole('checkbox', {name: 'Camera'}).check();
  await submitDialog('Copy panel');
  await adminConsole.addKey({type: 'Direct', targets: {Person: 'Host'}});
  await adminConsole.addKey({
    type: 'Group',
    targets: {Partylines: 'PROD', People: 'Host'},
    label: 'ALL',
  });
  await adminConsole.savePanel();
  await adminConsole.openPanel('Host');
  await adminConsole.addKey({
    type: 'Program',
    targets: {'Program feed': 'PGM'},
  });
  await adminConsole.savePanel();
  await expect(page.getByText('Publishing PGM')).toBeVisible();

  const [director, camera, host] = await Promise.all([
    connectPeer({username: 'director', password}, {frequencyHz: DIRECTOR_HZ}),
    connectPeer({username: 'camera', password}, {frequencyHz: CAMERA_HZ}),
    connectPeer({username: 'host', password}),
  ]);
  await Promise.all([director.startTalk('PROD'), camera.startTalk('PROD')]);
  const [feedLevelDb] = await Promise.all([
    measureSteadyToneDb(host, AUDIO_INPUT_HZ),
    expectTone(camera, DIRECTOR_HZ),
    expectTone(director, CAMERA_HZ),
    expectSilence(host, DIRECTOR_HZ),
    expectSilence(camera, AUDIO_INPUT_HZ),
  ]);
  // Noise suppression or gain control would change the level of a steady tone.
  expect(Math.abs(feedLevelDb - TONE_LEVEL_DB)).toBeLessThan(1.5);

  await director.stopTalk('PROD');
  await director.startTalk('Host');
  await Promise.all([
    expectTone(host, DIRECTOR_HZ),
    expectSilence(camera, DIRECTOR_HZ),
  ]);
  expect(await host.waitForEvent('duck:start')).toEqual({duckDb: -24});

  await director.stopTalk('Host');
  await expectSilence(host, DIRECTOR_HZ);
  await director.startTalk('ALL');
  await Promise.all([
    expectTone(host, DIRECTOR_HZ),
    expectTone(camera, DIRECTOR_HZ),
  ]);
});

test('publishing survives a server restart and a revoked session, warns before the tab closes and ends with its token', async ({
  server,
  createShow,
  adminConsole,
  connectPeer,
}) => {
  const {page, dialog, clickButton} = adminConsole;
  const publication = page.getByRole('region', {name: 'Publication of PGM'});
  const {users} = await createShow({
    channels: [{name: 'PGM', kind: 'program'}],
    users: [
      {
        username: 'host',
        role: 'talent',
        keys: [{label: 'PGM', type: 'program'}],
      },
    ],
  });
  await adminConsole.startPublishing();
  await expect(publication).toContainText('Fake Audio Input 1');
  await expect(publication.getByRole('meter')).toHaveAttribute(
    'aria-valuenow',
    String(TONE_LEVEL_DB),
  );

  await server.kill();
  await expect(publication).toContainText('Reconnecting');
  await server.restart();
  const host = await connectPeer(users.host);
  await expectTone(host, AUDIO_INPUT_HZ);
  await expect(publication).toContainText('Publishing');

  const {id} = (await server.adminApi.get('/admin/users')).find(
    user => user.role === 'admin',
  );
  await server.adminApi.patch(`/admin/users/${id}`, {
    password: server.administrator.password,
  });
  await expect(adminConsole.getField('Username')).toBeVisible();
  await expect(publication).toContainText('Publishing');
  await expectTone(host, AUDIO_INPUT_HZ);
  await adminConsole.signIn(server.administrator);
  await adminConsole.openPage('Users');

  const [unloadPrompt] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({runBeforeUnload: true}),
  ]);
  expect(unloadPrompt.type()).toBe('beforeunload');
  await unloadPrompt.dismiss();

  await clickButton('Stop', publication);
  await adminConsole.submitDialog('Stop publishing');
  await expectSilence(host, AUDIO_INPUT_HZ);
  await adminConsole.startPublishing();

  await clickButton('Encoder');
  await clickButton('Replace token', dialog);
  await clickButton(
    'Replace token',
    page.getByRole('dialog', {name: 'Replace the ingest token?'}),
  );
  await expect(adminConsole.getField('Ingest token')).toHaveValue(/^\S{32,}$/);
  await expect(publication).toContainText('replaced or revoked');
  await expectSilence(host, AUDIO_INPUT_HZ);
});
