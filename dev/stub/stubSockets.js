import {randomUUID} from 'node:crypto';
import {
  ClientEvent,
  clientEventSchemas,
  ErrorCode,
  ServerEvent,
} from '@cuedial/protocol';
import {Server} from 'socket.io';
import {
  findUser,
  getPresence,
  getTally,
  partylines,
  users,
} from './cannedShow.js';

let lastMessageSequence = 0;

const authenticateSocket = (socket, next) => {
  socket.data.user = findUser(socket.handshake.auth.token);
  if (socket.data.user) {
    next();
  } else {
    const data = {code: ErrorCode.UNAUTHORIZED, message: 'Unknown token'};
    next(Object.assign(new Error(data.message), {data}));
  }
};

const serveSocket = (socket, relay) => {
  const {user} = socket.data;
  let peerId = null;
  const closePeer = () => peerId && relay.closePeer(peerId);
  const sendPresence = update =>
    socket.emit(ServerEvent.PRESENCE_UPDATE, {removedUserIds: [], ...update});

  /** Each returns the fields of its acknowledgement. Other events are only acknowledged. */
  const handlersByEvent = {
    [ClientEvent.PRESENCE_SET]: ({locationLabel}) => {
      sendPresence({
        snapshot: false,
        users: [{...getPresence(user), locationLabel: locationLabel ?? ''}],
      });
    },
    [ClientEvent.CHAT_SEND]: input => ({
      message: {
        ...input,
        sequence: ++lastMessageSequence,
        senderId: user.id,
        senderName: user.displayName,
        sentAt: new Date(),
        status: 'sent',
      },
    }),
    [ClientEvent.MEDIA_CONNECT]: async () => {
      closePeer();
      peerId = randomUUID();
      return {sdp: await relay.createPeer(peerId)};
    },
    [ClientEvent.MEDIA_ANSWER]: ({sdp}) => relay.acceptAnswer(peerId, sdp),
  };

  for (const [event, schema] of Object.entries(clientEventSchemas)) {
    socket.on(event, async (payload, acknowledge) => {
      try {
        const input = schema.parse(payload);
        acknowledge?.({ok: true, ...(await handlersByEvent[event]?.(input))});
      } catch ({code = ErrorCode.INVALID_REQUEST, message}) {
        acknowledge?.({ok: false, code, message});
      }
    });
  }
  socket.on('disconnect', closePeer);

  sendPresence({
    snapshot: true,
    users: users.map(getPresence),
    channels: partylines,
  });
  socket.emit(ServerEvent.TALK_STATE, {
    snapshot: true,
    keys: getTally(user),
    replyUserId: null,
  });
};

/** Answers the app's events with canned presence and tally. Returns `{close()}`. */
export const attachStubSockets = (httpServer, relay) => {
  const io = new Server(httpServer, {transports: ['websocket']});
  io.use(authenticateSocket);
  io.on('connection', socket => serveSocket(socket, relay));
  return io;
};
