import {randomUUID} from 'node:crypto';
import {ClientEvent} from '@cuedial/protocol';

export const getChannelThread = channel => ({
  threadKind: 'channel',
  threadId: channel.id,
});

export const getDirectThread = user => ({
  threadKind: 'direct',
  threadId: user.id,
});

export const getThreadPath = ({threadKind, threadId}) =>
  `/chat/threads/${threadKind}/${threadId}`;

/** Adds chat requests to a client of `connectIntercomClient`. */
export const addChatRequests = client => ({
  ...client,

  /** Resolves to the acknowledgement, whether or not it is `ok`. */
  sendMessage: (thread, body, id = randomUUID()) =>
    client.sendRequest(ClientEvent.CHAT_SEND, {...thread, id, body}),

  listMessages: (thread, query) =>
    client.api.get(
      `${getThreadPath(thread)}/messages?${new URLSearchParams(query)}`,
    ),

  saveReadMarker: (thread, sequence) =>
    client.api.put(`${getThreadPath(thread)}/read-marker`, {sequence}),

  listThreads: () => client.api.get('/chat/threads'),
});
