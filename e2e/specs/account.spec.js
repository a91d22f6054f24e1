import {queryDatabase} from '@cuedial/server/testing/testDatabase.js';
import {startTcpProxy} from '@cuedial/server/testing/tcpProxy.js';
import {expect, test} from '../support/fixtures.js';
import {
  getButton,
  getControl,
  getVisibleText,
  openTab,
  submitCredentials,
  submitServerAddress,
} from '../support/screenControls.js';

const SHOW = {
  channels: [{name: 'PROD'}],
  users: [{username: 'director', keys: ['PROD']}],
};

test('acceptance check 1: an invalid address is reported, and a valid one shows the server name', async ({
  server,
  openDevice,
}) => {
  await server.adminApi.patch('/admin/settings', {name: 'Studio <B> 🎬'});
  const {port} = new URL(server.url);
  const {page} = await openDevice();
  const proxy = await startTcpProxy({targetPort: port});
  proxy.setMode('refuse');

  const refusals = [
    [`127.0.0.1:${proxy.port}`, 'Server not reachable'],
    [process.env.PREVIEW_URL, 'Not an intercom server'],
    ['not an address', 'Server not reachable'],
    [' ', 'Server address is required'],
  ];
  try {
    for (const [address, expected] of refusals) {
      await submitServerAddress(page, address);
      await expect(page.getByRole('alert')).toHaveText(expected);
      await expect(getControl(page, 'Server address')).toHaveValue(address);
    }
  } finally {
    await proxy.close();
  }

  const typedAddresses = [
    server.url,
    `  127.0.0.1:${port} `,
    `HTTP://127.0.0.1:${port}/Console/?tab=users`,
    `ws://127.0.0.1:${port}/`,
  ];
  for (const address of typedAddresses) {
    await submitServerAddress(page, address);
    await expect(page.getByRole('heading')).toHaveText('Studio <B> 🎬');
    await expect(getVisibleText(page, server.url)).toBeVisible();
    await getButton(page, 'Change server').click();
  }
});

test('acceptance check 2: a wrong password shows an inline error and stays on sign-in', async ({
  server,
  createShow,
  openDevice,
}) => {
  const {director} = (await createShow(SHOW)).users;
  const {page, standIns, waitUntilOnline} = await openDevice();
  await submitServerAddress(page, server.url);
  await expect(
    getVisibleText(page, 'Ask your administrator for an account'),
  ).toBeVisible();

  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Username is required',
    'Password is required',
  ]);

  await submitCredentials(page, {
    ...director,
    password: `${director.password}!`,
  });
  await expect(page.getByRole('alert')).toHaveText([
    'Wrong username or password',
  ]);
  await expect(getControl(page, 'Username')).toHaveValue('director');
  await expect(page.getByRole('tab')).toHaveCount(0);

  await server.adminApi.patch(`/admin/users/${director.id}`, {disabled: true});
  await submitCredentials(page, director);
  await expect(page.getByRole('alert')).toHaveText('Account disabled');
  await server.adminApi.patch(`/admin/users/${director.id}`, {disabled: false});

  await standIns.setNetwork(false);
  await submitCredentials(page, director);
  await expect(page.getByRole('alert')).toHaveText('Server not reachable');
  await standIns.setNetwork(true);

  await getControl(page, 'Username').fill(' DiRector ');
  await getControl(page, 'Password').press('Enter');
  await waitUntilOnline();
  await expect(page.getByTestId('key-PROD')).toBeVisible();
});

test('the session survives a restart, and a 401 refreshes once', async ({
  server,
  createShow,
  openDevice,
}) => {
  const {director} = (await createShow(SHOW)).users;
  const {page, restartApp, waitUntilOnline} = await openDevice(director);
  await restartApp();
  await waitUntilOnline();
  await openTab(page, 'Chat');
  await expect(getButton(page, 'PROD')).toBeVisible();

  const refreshStatuses = [];
  page.on('response', response => {
    if (response.url().endsWith('/auth/refresh')) {
      refreshStatuses.push(response.status());
    }
  });
  await queryDatabase(
    server.databaseUrl,
    "UPDATE session_tokens SET access_expires_at = 'epoch'",
  );
  const historyResponse = page.waitForResponse(
    response => response.url().endsWith('/messages') && response.ok(),
  );
  await getButton(page, 'PROD').click();
  await historyResponse;
  expect(refreshStatuses).toEqual([200]);

  await getButton(page, 'Back').click();
  await queryDatabase(server.databaseUrl, 'DELETE FROM session_tokens');
  await getButton(page, 'PROD').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Your session has ended. Sign in again.',
  );
  expect(refreshStatuses).toEqual([200, 401]);
});
