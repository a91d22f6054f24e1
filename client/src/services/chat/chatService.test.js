import {ErrorCode, ProtocolError, ServerEvent} from '@cuedial/protocol';
import {createFakePlatform} from '../../../testing/fakePlatform';
import {createFakeRealtime} from '../../../testing/fakeRealtime';
import {getThreadKey} from '../../domain/chatThreads';
import {
  selectHistory,
  selectUnreadCount,
  useChatStore,
} from '../../stores/chatStore';
import {createChatService} from './chatService';

const PROD = {threadKind: 'channel', threadId: 'prod', name: 'PROD'};

let platform, realtime, http, chat, serverMessages, serverReadSequence;

const createAccount = (serverId, userId) => ({
  user: {id: userId, displayName: userId},
  storagePrefix: `${serverId}/${userId}/`,
});

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

const getQueue = () => useChatStore.getState().queuedMessages;
const listStatuses = () => getQueue().map(message => message.status);
const getUnreadCount = () => selectUnreadCount(useChatStore.getState());
const listSequences = () =>
  selectHistory(useChatStore.getState(), getThreadKey(PROD)).messages.map(
    message => message.sequence,
  );

const storeMessage = overrides => {
  const sequence = serverMessages.length + 1;
  serverMessages.push({
    ...PROD,
    id: `message-${sequence}`,
    sequence,
    senderId: 'camera',
    ...overrides,
  });
  return serverMessages.at(-1);
};

const buildResponse = (
  path,
  {params: {after, before = Infinity, limit = 50} = {}},
) => {
  if (path === '/chat/threads') {
    const unreadCount = serverMessages.length - serverReadSequence;
    return {
      data: [
        {...PROD, unreadCount, lastMessage: serverMessages.at(-1) ?? null},
      ],
    };
  }
  return {
    data:
      after === undefined
        ? serverMessages.slice(0, before - 1).slice(-limit)
        : serverMessages.slice(after, after + limit),
  };
};

const setConnected = async isConnected => {
  realtime.setConnected(isConnected);
  await advanceTime();
};

const restartChat = async (account = createAccount('studio', 'director')) => {
  chat?.stop();
  await setConnected(false);
  chat = createChatService({platform, http, realtime});
  await chat.start(account);
};

const acknowledgeSend = async () => {
  const {payload, resolve} = realtime.pendingRequests.shift();
  resolve({message: storeMessage({...payload, senderId: 'director'})});
  await advanceTime();
  return payload.body;
};

const refuseSends = async (code, sendCount) => {
  for (let index = 0; index < sendCount; index++) {
    realtime.pendingRequests.shift().reject(new ProtocolError(code, 'Refused'));
    await advanceTime(1000);
  }
};

beforeEach(async () => {
  jest.useFakeTimers();
  serverMessages = [];
  serverReadSequence = 0;
  platform = createFakePlatform();
  realtime = createFakeRealtime();
  http = {
    get: jest.fn(async (path, config) => buildResponse(path, config)),
    put: jest.fn(async (_path, {sequence}) => (serverReadSequence = sequence)),
  };
  await restartChat();
});

afterEach(() => chat.stop());

describe('message queue', () => {
  test('keeps its order across a restart and sends one message at a time', async () => {
    const bodies = ['one', 'two', 'three'];
    await Promise.all(bodies.map(body => chat.sendMessage(PROD, body)));
    await restartChat();
    expect(listStatuses()).toEqual(['pending', 'pending', 'pending']);

    await setConnected(true);
    for (const body of bodies) {
      expect(realtime.pendingRequests).toHaveLength(1);
      expect(await acknowledgeSend()).toBe(body);
    }
    await restartChat();
    expect(getQueue()).toEqual([]);
  });

  test.each([
    ['user', createAccount('studio', 'camera')],
    ['server', createAccount('truck', 'director')],
  ])('sends nothing under another %s', async (_name, otherAccount) => {
    await setConnected(true);
    await chat.sendMessage(PROD, 'in flight');
    await chat.sendMessage(PROD, 'waiting');
    chat.stop();
    await chat.start(otherAccount);
    await acknowledgeSend();
    await setConnected(true);
    await advanceTime(10000);
    expect([realtime.pendingRequests, getQueue(), listSequences()]).toEqual([
      [],
      [],
      [],
    ]);

    await restartChat();
    expect(getQueue().map(message => message.body)).toEqual([
      'in flight',
      'waiting',
    ]);
  });

  test('resends with the same id, and counts no lost connection as a failure', async () => {
    await chat.sendMessage(PROD, 'one');
    const [{id}] = getQueue();
    for (let attempt = 0; attempt < 5; attempt++) {
      await setConnected(true);
      await advanceTime(1000);
      expect(realtime.pendingRequests[0].payload.id).toBe(id);
      await setConnected(false);
    }
    expect(listStatuses()).toEqual(['pending']);
  });

  test('marks a message failed at the third failure, sends the next, and retries on request', async () => {
    await setConnected(true);
    await chat.sendMessage(PROD, 'one');
    await chat.sendMessage(PROD, 'two');
    await refuseSends(ErrorCode.UNAVAILABLE, 2);
    expect(listStatuses()).toEqual(['pending', 'pending']);
    await refuseSends(ErrorCode.UNAVAILABLE, 1);
    expect(await acknowledgeSend()).toBe('two');

    await restartChat();
    await setConnected(true);
    expect([listStatuses(), realtime.pendingRequests]).toEqual([
      ['failed'],
      [],
    ]);

    chat.retryMessage(getQueue()[0].id);
    await refuseSends(ErrorCode.UNAVAILABLE, 2);
    expect(await acknowledgeSend()).toBe('one');
    expect(getQueue()).toEqual([]);
  });

  test('counts no rate limit as a failure', async () => {
    await setConnected(true);
    await chat.sendMessage(PROD, 'one');
    await refuseSends(ErrorCode.RATE_LIMITED, 5);
    expect(await acknowledgeSend()).toBe('one');
  });

  test('removes a failed message that the server did store', async () => {
    await setConnected(true);
    await chat.sendMessage(PROD, 'one');
    await refuseSends(ErrorCode.UNAVAILABLE, 3);
    storeMessage({id: getQueue()[0].id, senderId: 'director'});
    chat.openThread(PROD);
    await advanceTime();
    expect([getQueue(), listSequences()]).toEqual([[], [1]]);
  });

  test('rejects a message that cannot be saved', async () => {
    platform.keyValueStorage.setItem.mockRejectedValueOnce(
      new Error('Disk full'),
    );
    await expect(chat.sendMessage(PROD, 'one')).rejects.toThrow('Disk full');
    expect(getQueue()).toEqual([]);
  });
});

describe('synchronisation', () => {
  const receiveMessage = () =>
    realtime.emitEvent(ServerEvent.CHAT_MESSAGE, storeMessage());

  test('counts a message that overtakes the thread list', async () => {
    storeMessage();
    await setConnected(true);
    http.get.mockImplementationOnce(async (path, config) => {
      const staleResponse = buildResponse(path, config);
      receiveMessage();
      return staleResponse;
    });
    await chat.syncThreads();
    expect(getUnreadCount()).toBe(2);
  });

  test('counts messages that arrive out of order', async () => {
    await setConnected(true);
    [storeMessage(), storeMessage()]
      .reverse()
      .forEach(message =>
        realtime.emitEvent(ServerEvent.CHAT_MESSAGE, message),
      );
    await advanceTime();
    expect([getUnreadCount(), listSequences()]).toEqual([2, [1, 2]]);
  });

  test('fills a gap that precedes a live message', async () => {
    storeMessage();
    await setConnected(true);
    const closeThread = chat.openThread(PROD);
    await advanceTime();
    closeThread();
    storeMessage();
    receiveMessage();
    await advanceTime();
    expect(getUnreadCount()).toBe(2);

    chat.openThread(PROD);
    await advanceTime();
    expect([listSequences(), getUnreadCount(), serverReadSequence]).toEqual([
      [1, 2, 3],
      0,
      3,
    ]);
  });

  test('fetches a message of the open thread that was stored but never announced', async () => {
    await setConnected(true);
    chat.openThread(PROD);
    await advanceTime();
    storeMessage();
    receiveMessage();
    expect(serverReadSequence).toBe(0);

    await advanceTime();
    expect([listSequences(), getUnreadCount(), serverReadSequence]).toEqual([
      [1, 2],
      0,
      2,
    ]);
  });

  test('restarts at the newest page after a long absence, and pages back', async () => {
    storeMessage();
    chat.openThread(PROD);
    await advanceTime();
    Array.from({length: 499}, storeMessage);
    await setConnected(true);
    expect([listSequences()[0], listSequences().length]).toEqual([451, 50]);

    await chat.loadOlderMessages(PROD);
    expect([listSequences()[0], listSequences().length]).toEqual([401, 100]);
  });

  test('marks nothing as read while the app is in the background', async () => {
    await setConnected(true);
    chat.openThread(PROD);
    await advanceTime();
    platform.appState.emitEvent({isActive: false});
    receiveMessage();
    expect([getUnreadCount(), serverReadSequence]).toEqual([1, 0]);

    platform.appState.emitEvent({isActive: true});
    expect([getUnreadCount(), serverReadSequence]).toEqual([0, 1]);
  });

  test('repeats a read marker whose request failed', async () => {
    storeMessage();
    await setConnected(true);
    http.put.mockRejectedValueOnce(
      new ProtocolError(ErrorCode.UNAVAILABLE, 'Refused'),
    );
    chat.openThread(PROD);
    await advanceTime();
    expect(serverReadSequence).toBe(0);

    await advanceTime(5000);
    expect([getUnreadCount(), serverReadSequence]).toEqual([0, 1]);
  });
});
