import {expect, test} from '../support/consoleFixtures.js';

const SHOW = {
  channels: [{name: 'PROD'}, {name: 'CAMS'}, {name: 'SOUND'}],
  users: [{username: 'director', keys: ['PROD', 'CAMS']}],
};

const listKeyLabels = panel => panel.keys.map(key => key.label);

/** Runs in the page. The server refuses an unknown access token as it does an expired one. */
const invalidateAccessToken = () => {
  const storageKey = 'cuedial.console.session';
  const stored = JSON.parse(localStorage.getItem(storageKey));
  stored.state.session.accessToken = 'expired';
  localStorage.setItem(storageKey, JSON.stringify(stored));
};

test('crew cannot sign in; a session refreshes once, and a password reset ends it', async ({
  server,
  createShow,
  signedOutConsole: driver,
}) => {
  const {page} = driver;
  const {users} = await createShow(SHOW);
  const row = page.getByRole('row', {name: 'director'});
  await driver.signIn(users.director);
  await expect(page.getByRole('alert')).toContainText('not an administrator');
  await driver.signIn(server.administrator);
  await expect(row).toBeVisible();

  const requestPaths = [];
  page.on('request', request =>
    requestPaths.push(new URL(request.url()).pathname),
  );
  await page.evaluate(invalidateAccessToken);
  await page.reload();
  await expect(row).toContainText('Offline');
  expect(requestPaths.filter(path => path === '/auth/refresh')).toHaveLength(1);

  const password = crypto.randomUUID();
  await driver.selectRowAction('administrator', 'Reset password');
  await driver.fillFields({'New password': password});
  await driver.submitDialog('Reset password');
  await expect(page.getByRole('alert')).toContainText('password was reset');
  await driver.signIn({...server.administrator, password});
  await driver.clickButton('Account of administrator');
  await page.getByRole('menuitem', {name: 'Sign out'}).click();
  await expect(driver.getField('Username')).toBeVisible();
});

test('a refused form shows the reason and keeps its input', async ({
  server,
  createShow,
  adminConsole,
}) => {
  const {page, dialog, clickButton, fillFields, getField} = adminConsole;
  const displayName = '<b>監督</b> 🎬';
  await createShow(SHOW);

  await test.step('duplicate username', async () => {
    await clickButton('Add user');
    await fillFields({
      'Display name': displayName,
      Username: 'DIRECTOR',
      Password: crypto.randomUUID(),
    });
    await clickButton('Add user', dialog);
    await expect(getField('Username')).toHaveAccessibleDescription(
      /already has this username/,
    );
    await fillFields({Username: 'second'});
    await adminConsole.submitDialog('Add user');
    await expect(page.getByRole('row', {name: 'second'})).toContainText(
      displayName,
    );
  });

  await test.step('last administrator', async () => {
    await adminConsole.selectRowAction('administrator', 'Edit user');
    await fillFields({'Display name': 'Engineering'});
    await adminConsole.selectChoice('Crew');
    await clickButton('Save');
    await expect(dialog.getByRole('alert')).toContainText('last administrator');
    await page.keyboard.press('Escape');
    await clickButton('Keep editing');
    await expect(getField('Display name')).toHaveValue('Engineering');
    await clickButton('Cancel');
    await adminConsole.submitDialog('Discard changes');
  });

  await test.step('duplicate channel name', async () => {
    await adminConsole.openPage('Channels');
    await adminConsole.selectRowAction('SOUND', 'Rename');
    await fillFields({Name: 'prod'});
    await clickButton('Save');
    await expect(getField('Name')).toHaveAccessibleDescription(
      /already has this name/,
    );
    await expect(getField('Name')).toHaveValue('prod');
    await fillFields({Name: 'AUDIO'});
    await adminConsole.submitDialog('Save');
  });

  await test.step('duck depth out of range', async () => {
    await adminConsole.openPage('Settings');
    await fillFields({'Server name': 'Studio B', 'Duck depth': '-70'});
    await clickButton('Save settings');
    await expect(getField('Duck depth')).toHaveAccessibleDescription(
      /from -60 to 0 dB/,
    );
    await fillFields({'Duck depth': '-20'});
    await clickButton('Save settings');
    await expect(page.getByRole('banner')).toContainText('Studio B');
    expect(await server.adminApi.get('/admin/settings')).toEqual({
      name: 'Studio B',
      duckDb: -20,
    });
  });
});

test('a panel edit survives navigation and a conflict, and both edits are saved', async ({
  server,
  createShow,
  adminConsole,
}) => {
  const {page, clickButton} = adminConsole;
  const {users} = await createShow(SHOW);
  const panelPath = `/admin/users/${users.director.id}/panel`;
  const keyRows = page.getByRole('list', {name: 'Keys'}).getByRole('listitem');

  await adminConsole.openPanel('director');
  await adminConsole.addKey({type: 'Partyline', targets: {Partyline: 'SOUND'}});
  await adminConsole.selectRowAction('SOUND', 'Move up');
  await adminConsole.selectChoice('Dial');
  await adminConsole.openPage('Users');
  await adminConsole.submitDialog('Keep editing');

  // The other edit is committed while this one is in flight, so that the server refuses it.
  await page.route(`**${panelPath}`, async route => {
    if (route.request().method() === 'PUT') {
      const {layout, keys} = users.director.panel;
      await server.adminApi.put(panelPath, {
        layout,
        keys: [{...keys[0], label: 'SHOW'}, keys[1]],
      });
    }
    await route.continue();
  });
  await clickButton('Save panel');
  await expect(page.getByRole('alert')).toContainText(/They changed .SHOW/);
  await expect(keyRows).toContainText(['PROD', 'SOUND', 'CAMS']);
  await page.unrouteAll({behavior: 'wait'});

  await clickButton('Keep both');
  await adminConsole.savePanel();
  const panel = await server.adminApi.get(panelPath);
  expect(listKeyLabels(panel)).toEqual(['SHOW', 'SOUND', 'CAMS']);
  expect(panel.layout).toBe('dial');
  expect(panel.keys[2].id).toBe(users.director.keys.CAMS.id);

  await adminConsole.openPage('Channels');
  await adminConsole.selectRowAction('CAMS', 'Delete');
  await expect(adminConsole.dialog).toContainText('its 1 key');
  await adminConsole.submitDialog('Delete partyline');
  await adminConsole.openPanel('director');
  await expect(keyRows).toHaveCount(2);
  await adminConsole.selectRowAction('SHOW', 'Remove key');
  await adminConsole.savePanel();
  expect(listKeyLabels(await server.adminApi.get(panelPath))).toEqual([
    'SOUND',
  ]);
});
