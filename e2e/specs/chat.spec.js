import {ServerEvent} from '@cuedial/protocol';
import {
  addChatRequests,
  getChannelThread,
  getDirectThread,
} from '@cuedial/server/testing/chatClient.js';
import {queryDatabase} from '@cuedial/server/testing/testDatabase.js';
import {expect, test as baseTest} from '../support/fixtures.js';
import {
  getButton,
  getControl,
  getVisibleText,
  openTab,
  submitCredentials,
} from '../support/screenControls.js';

const test = baseTest.extend({
  show: async ({createShow}, provide) =>
    provide(
      await createShow({
        channels: [{name: 'PROD'}],
        users: ['Director', 'Camera', 'Audio'].map(displayName => ({
          username: displayName.toLowerCase(),
          displayName,
          keys: ['PROD'],
        })),
      }),
    ),
  thread: ({show}, provide) => provide(getChannelThread(show.channels.PROD)),
  camera: async ({show, connectPeer}, provide) =>
    provide(
      addChatRequests(await connectPeer(show.users.camera, {withMedia: false})),
    ),
});

const openChannelThread = async page => {
  await openTab(page, 'Chat');
  await getButton(page, /^PROD/).click();
};

const submitMessage = async (page, body) => {
  await getControl(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
};

const sendMessage = async (page, body) => {
  await submitMessage(page, body);
  await expect(getControl(page, 'Message')).toBeEmpty();
};

const getUnreadBadge = page => page.getByRole('tablist').getByText(/\d/);

test('acceptance check 11: an offline message is pending, then sent and visible to the recipient', async ({
  show,
  openDevice,
}) => {
  const [director, camera] = await Promise.all([
    openDevice(show.users.director),
    openDevice(show.users.camera),
  ]);
  await openChannelThread(director.page);
  await expect(
    getVisibleText(director.page, 'No messages').last(),
  ).toBeVisible();

  const body = '  Stand by 🎬 <b>cam&amp;2</b>\n\nשלום مرحبا 你好';
  await director.standIns.setNetwork(false);
  await sendMessage(director.page, body);
  await expect(director.page.getByTestId('message')).toContainText('pending');
  await expect(getUnreadBadge(camera.page)).toBeHidden();

  await director.standIns.setNetwork(true);
  await expect(director.page.getByTestId('message')).toHaveText(
    /\d\d:\d\d.*sent$/,
  );
  await expect(getUnreadBadge(camera.page)).toHaveText('1');
  await openChannelThread(camera.page);
  expect(await camera.page.getByTestId('message-body').textContent()).toBe(
    body,
  );
  await expect(getUnreadBadge(camera.page)).toBeHidden();
});

test('queued messages keep their order across a restart and are not sent under another account', async ({
  show,
  thread,
  camera,
  openDevice,
}) => {
  const {page, standIns, restartApp, waitUntilOnline} = await openDevice(
    show.users.director,
  );
  const switchAccount = async user => {
    await openTab(page, 'Settings');
    await getButton(page, 'Sign out').click();
    await expect(getControl(page, 'Username')).toBeVisible();
    await standIns.setNetwork(true);
    await submitCredentials(page, user);
    await waitUntilOnline();
  };
  await openChannelThread(page);
  await standIns.setNetwork(false);
  for (const body of ['One', 'Two', 'Three']) {
    await sendMessage(page, body);
  }

  await restartApp();
  await openChannelThread(page);
  // The list is inverted, so the newest message is first in the document.
  await expect(page.getByTestId('message')).toHaveText([
    /Three.*pending/,
    /Two.*pending/,
    /One.*pending/,
  ]);

  await switchAccount(show.users.audio);
  await openChannelThread(page);
  await sendMessage(page, 'Mine');
  await expect(page.getByTestId('message')).toHaveText([/Mine.*sent/]);

  await switchAccount(show.users.director);
  await camera.waitForEvent(
    ServerEvent.CHAT_MESSAGE,
    message => message.body === 'Three',
  );
  const messages = await camera.listMessages(thread);
  expect(
    messages.map(({senderName, body}) => `${senderName}: ${body}`),
  ).toEqual([
    'Audio: Mine',
    'Director: One',
    'Director: Two',
    'Director: Three',
  ]);
});

test('a recipient who was offline gets the messages, the unread counts and paged history', async ({
  show,
  thread,
  camera,
  openDevice,
}) => {
  for (let number = 1; number <= 60; number++) {
    await camera.sendMessage(thread, `Cue ${number}`);
  }
  const {page, standIns, restartApp} = await openDevice(show.users.director);
  await openTab(page, 'Chat');
  await expect(getButton(page, 'PROD, 60 unread')).toBeVisible();

  await standIns.setNetwork(false);
  await camera.sendMessage(thread, 'Cue 61');
  await camera.sendMessage(getDirectThread(show.users.director), 'Battery low');
  await standIns.setNetwork(true);
  await expect(getUnreadBadge(page)).toHaveText('62');
  await getButton(page, 'PROD, 61 unread').click();
  const list = page.getByTestId('message-list');
  await expect(getVisibleText(list, 'Cue 61')).toBeInViewport();

  await standIns.setNetwork(false);
  await camera.sendMessage(thread, 'Cue 62');
  const markerResponse = page.waitForResponse(
    response => response.request().postDataJSON()?.sequence === 62,
  );
  await standIns.setNetwork(true);
  await expect(getVisibleText(list, 'Cue 62')).toBeInViewport();
  const [older, newer] = await Promise.all(
    ['Cue 61', 'Cue 62'].map(body => getVisibleText(list, body).boundingBox()),
  );
  expect(newer.y).toBeGreaterThan(older.y);

  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getVisibleText(list, 'Cue 1')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [100]});

  await markerResponse;
  await restartApp();
  await openTab(page, 'Chat');
  await expect(getButton(page, 'Camera, 1 unread')).toBeVisible();
  await expect(getUnreadBadge(page)).toHaveText('1');
});

test('an empty or over-long message gets an error, and typed text stays', async ({
  show,
  openDevice,
}) => {
  const {page} = await openDevice(show.users.director);
  await openChannelThread(page);
  const refusals = [
    [' \n', 'Type a message first'],
    ['x'.repeat(1001), 'A message can have at most 1,000 characters'],
  ];
  for (const [body, expected] of refusals) {
    await submitMessage(page, body);
    await expect(page.getByRole('alert')).toHaveText(expected);
    await expect(getControl(page, 'Message')).toHaveValue(body);
  }

  await openTab(page, 'Panel');
  await openChannelThread(page);
  await expect(getControl(page, 'Message')).toHaveValue('x'.repeat(1001));

  await sendMessage(page, '🎬'.repeat(1000));
  await expect(page.getByTestId('message')).toHaveText([/sent$/]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a message fails after three errors and can be retried, until the key is removed', async ({
  server,
  show,
  thread,
  camera,
  openDevice,
}) => {
  const {director} = show.users;
  const {page} = await openDevice(director);
  await openChannelThread(page);

  await queryDatabase(
    server.databaseUrl,
    'ALTER TABLE messages ADD CONSTRAINT fault CHECK (false)',
  );
  await sendMessage(page, 'Roll VT');
  await expect(page.getByTestId('message')).toContainText('failed');
  await queryDatabase(
    server.databaseUrl,
    'ALTER TABLE messages DROP CONSTRAINT fault',
  );
  await getButton(page, 'Retry').click();
  await expect(page.getByTestId('message')).toHaveText(/Roll VT.*sent$/);
  expect(await camera.listMessages(thread)).toHaveLength(1);

  await server.adminApi.put(`/admin/users/${director.id}/panel`, {
    layout: 'grid',
    keys: [],
  });
  await expect(
    getVisibleText(page, 'You no longer have a key for this channel.'),
  ).toBeVisible();
  await expect(getControl(page, 'Message')).toBeHidden();
});
