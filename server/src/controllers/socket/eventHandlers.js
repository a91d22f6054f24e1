import {
  ClientEvent,
  clientEventSchemas,
  ErrorCode,
  ProtocolError,
} from '@cuedial/protocol';
import pLimit from 'p-limit';
import {createTokenBucket} from '../../tokenBucket.js';
import {serializeError} from '../errorResponse.js';
import {EVENT_RATES, RATE_LIMITED_ERROR} from './rateLimits.js';

const UNKNOWN_EVENT_ERROR = new ProtocolError(
  ErrorCode.INVALID_REQUEST,
  'Unknown event',
);

const createHandlers = ({live, chat}) => {
  // Pooled queries can overtake each other, so one socket's database writes run one at a time.
  const enqueueWrite = pLimit(1);
  const sendMessage = async (connection, input) => ({
    message: await chat.sendMessage(live.getUser(connection), input),
  });
  const serializeWrites = handler => (connection, request) =>
    enqueueWrite(handler, connection, request);
  return new Map([
    [ClientEvent.TALK_START, live.startTalk],
    [ClientEvent.TALK_STOP, live.stopTalk],
    [ClientEvent.LISTEN_SET, live.setListenKeys],
    [ClientEvent.CALL_SEND, live.sendCall],
    [ClientEvent.MEDIA_CONNECT, live.connectMedia],
    [ClientEvent.MEDIA_ANSWER, live.acceptAnswer],
    [ClientEvent.PRESENCE_SET, serializeWrites(live.saveLocationLabel)],
    [ClientEvent.CHAT_SEND, serializeWrites(sendMessage)],
  ]);
};

const parsePayload = (event, payload) => {
  const {data, error} = clientEventSchemas[event].safeParse(payload);
  if (error) {
    const [{message, path}] = error.issues;
    throw new ProtocolError(
      ErrorCode.INVALID_REQUEST,
      message,
      path.length > 0 ? {field: path.join('.')} : {},
    );
  }
  return data;
};

/** Limits, validates, handles and acknowledges every event of an app's socket, in order. */
export const registerEventHandlers = (
  socket,
  connection,
  {services, logger},
) => {
  const handlers = createHandlers(services);
  const buckets = new Map(
    Object.entries(EVENT_RATES).map(([event, rate]) => [
      event,
      createTokenBucket(rate),
    ]),
  );

  const handleEvent = async (event, payload) => {
    try {
      if (!handlers.has(event)) {
        throw UNKNOWN_EVENT_ERROR;
      }
      if (buckets.get(event)?.takeTokens() === false) {
        throw RATE_LIMITED_ERROR;
      }
      const request = parsePayload(event, payload);
      return {ok: true, ...(await handlers.get(event)(connection, request))};
    } catch (error) {
      return {ok: false, ...serializeError(error, logger)};
    }
  };

  socket.onAny(async (event, ...args) => {
    // Socket.IO also passes on packets that were decoded just before a disconnect.
    if (socket.connected) {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
      const response = await handleEvent(event, args[0]);
      acknowledge?.(response);
    }
  });
};
