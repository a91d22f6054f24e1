import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, afterEach, before, beforeEach, test} from 'node:test';
import {ServerEvent} from '@cuedial/protocol';
import fc from 'fast-check';
import {createApiClient} from '../testing/apiClient.js';
import {
  addChatRequests,
  getChannelThread,
  getDirectThread,
  getThreadPath,
} from '../testing/chatClient.js';
import {connectIntercomClient} from '../testing/intercomClient.js';
import {createShow} from '../testing/show.js';
import {startTestServer} from '../testing/testServer.js';

let server;
let showCount = 0;
let director, camera, outsider, prod, cams;

const listBodies = messages => messages.map(message => message.body);
const listSequences = messages => messages.map(message => message.sequence);
const createRange = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

const findThread = async (client, {threadId}) =>
  (await client.listThreads()).find(thread => thread.threadId === threadId);

/** A round trip on the socket follows every event that the server has already sent. */
const listReceivedMessages = async client => {
  await client.setListenKeys();
  return client.listPayloads(ServerEvent.CHAT_MESSAGE);
};

before(async () => {
  server = await startTestServer();
});

after(() => server.close());

beforeEach(async () => {
  showCount += 1;
  const names = [`PROD ${showCount}`, `CAMS ${showCount}`];
  const show = await createShow(server.adminApi, {
    channels: names.map(name => ({name})),
    users: [
      {
        username: `director${showCount}`,
        displayName: 'Director',
        keys: [
          names[0],
          {label: 'ALL', type: 'group', channels: names, canListen: false},
        ],
      },
      {
        username: `camera${showCount}`,
        displayName: 'Camera',
        keys: [{label: names[0], canTalk: false}],
      },
      {username: `outsider${showCount}`, role: 'admin', keys: []},
    ],
  });
  [prod, cams] = names.map(name => getChannelThread(show.channels[name]));
  [director, camera, outsider] = await Promise.all(
    ['director', 'camera', 'outsider'].map(async name => {
      const user = show.users[name + showCount];
      const client = await connectIntercomClient(server, user, {
        withMedia: false,
      });
      return {...addChatRequests(client), thread: getDirectThread(user)};
    }),
  );
});

afterEach(() =>
  Promise.all([director, camera, outsider].map(client => client.close())),
);

test('a channel message reaches the key holders exactly as typed', async () => {
  const body = "  שלום مرحبا 你好 👩🏽‍🎤 e\u0301\r\n\n<b>x</b> &amp; '); --\t";
  const {message} = await director.sendMessage(prod, body);

  assert.equal(message.body, body);
  assert.equal(message.senderName, 'Director');
  assert.deepEqual(await listReceivedMessages(camera), [message]);
  assert.deepEqual(await camera.listMessages(prod), [message]);
  assert.deepEqual(await listReceivedMessages(outsider), []);
});

test("a direct thread has the other user's id and is private to both", async () => {
  const {message} = await director.sendMessage(camera.thread, 'Tighter');
  const expected = {...message, ...director.thread};

  assert.equal(message.threadId, camera.userId);
  assert.deepEqual(await listReceivedMessages(camera), [expected]);
  assert.deepEqual(await findThread(camera, director.thread), {
    ...director.thread,
    name: 'Director',
    unreadCount: 1,
    lastMessage: expected,
  });
  assert.deepEqual(await listReceivedMessages(outsider), []);
  assert.deepEqual(await outsider.listMessages(director.thread), []);
  assert.deepEqual(await outsider.listMessages(camera.thread), []);
  assert.deepEqual(await outsider.listThreads(), []);
});

test('every key that targets a channel grants its chat, listed once in panel order', async () => {
  const threads = await director.listThreads();

  assert.deepEqual(
    threads.map(({threadId, unreadCount, lastMessage}) => [
      threadId,
      unreadCount,
      lastMessage,
    ]),
    [
      [prod.threadId, 0, null],
      [cams.threadId, 0, null],
    ],
  );
  assert.equal((await director.sendMessage(cams, 'By group key')).ok, true);
  assert.equal((await camera.sendMessage(prod, 'By listen key')).ok, true);
});

test('a thread without access is refused by socket and HTTP', async () => {
  await director.sendMessage(prod, 'Private');
  const refusals = [
    [prod, 'forbidden'],
    [getChannelThread({id: randomUUID()}), 'forbidden'],
    [{...prod, threadKind: 'direct'}, 'not_found'],
    [outsider.thread, 'invalid_target'],
    [{...prod, threadKind: 'group'}, 'invalid_request'],
    [{...prod, threadId: 'PROD'}, 'invalid_request'],
  ];

  for (const [thread, code] of refusals) {
    assert.equal((await outsider.sendMessage(thread, 'Hello')).code, code);
    await assert.rejects(outsider.listMessages(thread), {code});
    await assert.rejects(outsider.saveReadMarker(thread, 1), {code});
  }
  for (const path of ['/chat/threads', `${getThreadPath(prod)}/messages`]) {
    await assert.rejects(createApiClient(server.url).get(path), {status: 401});
  }
});

test('removing the key ends access at once', async () => {
  await server.adminApi.put(`/admin/users/${camera.userId}/panel`, {
    layout: 'grid',
    keys: [],
  });
  await director.sendMessage(prod, 'After the removal');

  assert.deepEqual(await listReceivedMessages(camera), []);
  assert.deepEqual(await camera.listThreads(), []);
  await assert.rejects(camera.listMessages(prod), {status: 403});
});

test('an empty, over-long or unstorable body is refused with a reason', async () => {
  const refusals = [
    ['', /Type a message/],
    [' \n ', /Type a message/],
    ['x'.repeat(1001), /at most 1,000 characters/],
    ['a\0b', /cannot be stored/],
  ];
  for (const [body, pattern] of refusals) {
    const {code, message} = await director.sendMessage(prod, body);
    assert.equal(code, 'invalid_request');
    assert.match(message, pattern);
  }
  const longestBody = '🎬'.repeat(1000);
  await director.sendMessage(prod, longestBody);

  assert.deepEqual(listBodies(await camera.listMessages(prod)), [longestBody]);
});

test('a resend after a lost acknowledgement stores and publishes one message', async () => {
  const id = randomUUID();
  const acknowledgements = await Promise.all(
    createRange(1, 4).map(() => director.sendMessage(prod, 'Once', id)),
  );
  const {message: nextMessage} = await director.sendMessage(prod, 'Next');
  const [storedMessage] = await camera.listMessages(prod);

  acknowledgements.forEach(({message}) =>
    assert.deepEqual(message, storedMessage),
  );
  assert.equal(nextMessage.sequence, 2);
  assert.deepEqual(listBodies(await listReceivedMessages(camera)), [
    'Once',
    'Next',
  ]);
  assert.equal((await findThread(camera, prod)).unreadCount, 2);
  assert.equal((await findThread(director, prod)).unreadCount, 0);
});

test('the id of another message neither reveals nor overwrites it', async () => {
  const {message} = await director.sendMessage(prod, 'Confidential');
  const refusals = [
    await outsider.sendMessage(director.thread, 'Changed', message.id),
    await camera.sendMessage(prod, 'Changed', message.id),
    await director.sendMessage(cams, 'Changed', message.id),
  ];
  await director.sendMessage(prod, 'Changed', message.id);

  refusals.forEach(({code}) => assert.equal(code, 'conflict'));
  assert.doesNotMatch(JSON.stringify(refusals), /Confidential/);
  assert.deepEqual(await camera.listMessages(prod), [message]);
  assert.deepEqual(await outsider.listThreads(), []);
});

test('history is paged in both directions by sequence', async () => {
  for (const number of createRange(1, 7)) {
    await director.sendMessage(prod, String(number));
  }
  const pages = [
    [{limit: 3}, [5, 6, 7]],
    [{before: 5, limit: 3}, [2, 3, 4]],
    [{before: 2, limit: 3}, [1]],
    [{after: 0, limit: 2}, [1, 2]],
    [{after: 5}, [6, 7]],
    [{after: 2, before: 5}, [3, 4]],
    [{after: Number.MAX_SAFE_INTEGER}, []],
    [{before: Number.MAX_SAFE_INTEGER, limit: 1}, [7]],
  ];

  for (const [query, expected] of pages) {
    assert.deepEqual(
      listSequences(await camera.listMessages(prod, query)),
      expected,
    );
  }
  for (const query of [{limit: 201}, {before: -1}, {after: 'last'}]) {
    await assert.rejects(camera.listMessages(prod, query), {status: 400});
  }
});

test('messages that are sent without waiting are stored in the order sent', async () => {
  const bodies = createRange(1, 20).map(String);
  await Promise.all(bodies.map(body => director.sendMessage(prod, body)));
  assert.deepEqual(listBodies(await camera.listMessages(prod)), bodies);
});

test('a cursor skips no message while senders commit concurrently', async () => {
  let isSending = true;
  const sends = Promise.all(
    createRange(1, 40).flatMap(number =>
      [director, camera].map(client =>
        client.sendMessage(prod, String(number)),
      ),
    ),
  ).finally(() => (isSending = false));

  const sequences = [];
  const fetchNextPage = async () =>
    sequences.push(
      ...listSequences(
        await camera.listMessages(prod, {
          after: sequences.at(-1) ?? 0,
          limit: 200,
        }),
      ),
    );
  while (isSending) {
    await fetchNextPage();
    await camera.saveReadMarker(prod, sequences.at(-1) ?? 0);
  }
  await sends;
  const unreadMessages = (
    await camera.listMessages(prod, {after: sequences.length, limit: 200})
  ).filter(message => message.senderId === director.userId);
  await fetchNextPage();

  assert.deepEqual(sequences, createRange(1, 80));
  assert.equal(
    (await findThread(camera, prod)).unreadCount,
    unreadMessages.length,
  );
});

test("the unread count equals the others' messages after the highest marker", async () => {
  const steps = fc.sample(
    fc.oneof(fc.constantFrom('own', 'other'), fc.integer({min: -6, max: 2})),
    {
      seed: 7,
      numRuns: 60,
    },
  );
  const senders = [];
  let readSequence = 0;

  for (const step of steps) {
    if (typeof step === 'number') {
      const sequence = Math.max(0, senders.length + step);
      await camera.saveReadMarker(prod, sequence);
      readSequence = Math.max(readSequence, Math.min(sequence, senders.length));
    } else {
      await (step === 'own' ? camera : director).sendMessage(prod, step);
      senders.push(step);
    }
    const expected = senders
      .slice(readSequence)
      .filter(sender => sender === 'other').length;
    assert.equal((await findThread(camera, prod)).unreadCount, expected);
  }
});

test("a deleted user's channel messages stay, and their direct threads go", async () => {
  await camera.sendMessage(prod, 'Battery low');
  await camera.sendMessage(director.thread, 'Back in five');
  await server.adminApi.delete(`/admin/users/${camera.userId}`);
  const {unreadCount, lastMessage} = await findThread(director, prod);

  assert.deepEqual(
    [unreadCount, lastMessage.senderId, lastMessage.senderName],
    [1, null, 'Camera'],
  );
  assert.equal(await findThread(director, camera.thread), undefined);
  assert.equal(
    (await director.sendMessage(camera.thread, 'Hello')).code,
    'not_found',
  );
});

test('deleting a channel deletes its messages', async () => {
  const {message} = await director.sendMessage(prod, 'Wrap');
  await camera.saveReadMarker(prod, 1);
  await server.adminApi.delete(`/admin/channels/${prod.threadId}`);

  assert.deepEqual(await camera.listThreads(), []);
  assert.equal(
    (await director.sendMessage(cams, 'Same id', message.id)).ok,
    true,
  );
});
