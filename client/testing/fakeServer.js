import {PRODUCT_ID, PROTOCOL_VERSION} from '@cuedial/protocol';
import {createKey, createPanel, createProgramKey} from './panelFixtures';

const USER = {
  id: 'owner',
  username: 'host',
  displayName: 'Host',
  role: 'talent',
};
const USERS = [USER, {id: 'director', displayName: 'Director', role: 'crew'}];
const THREAD = {threadKind: 'channel', threadId: 'channel-PROD'};
const MESSAGE = {
  ...THREAD,
  id: 'message',
  sequence: 1,
  senderId: 'director',
  senderName: 'Director',
  body: 'Stand by',
  sentAt: '2026-01-01T12:00:00Z',
  status: 'sent',
};

const BODY_BY_PATH = {
  '/server/info': {
    product: PRODUCT_ID,
    name: 'Studio A',
    protocolVersion: PROTOCOL_VERSION,
  },
  '/auth/login': {accessToken: 'access', refreshToken: 'refresh', user: USER},
  '/panel': createPanel(
    [
      createKey('PROD'),
      createKey('DIR', {
        type: 'direct',
        targetChannelIds: [],
        targetUserId: 'director',
      }),
      createProgramKey('PGM'),
    ],
    {
      users: USERS,
      channels: [
        {id: 'channel-PROD', name: 'Production', recording: true},
        {id: 'channel-PGM', name: 'Program', recording: false},
      ],
    },
  ),
  '/chat/threads': [
    {...THREAD, name: 'Production', unreadCount: 1, lastMessage: MESSAGE},
  ],
  '/chat/threads/channel/channel-PROD/messages': [MESSAGE],
};

export const PRESENCE_SNAPSHOT = {
  snapshot: true,
  removedUserIds: [],
  users: USERS.map(({id, displayName, role}) => ({
    userId: id,
    displayName,
    role,
    online: true,
    talkingChannelIds: [],
    locationLabel: '',
  })),
};

/** An axios adapter for a server whose signed-in user is talent, and so has all three layouts. */
export const answerHttpRequest = async config => ({
  config,
  status: 200,
  data: BODY_BY_PATH[config.url],
});

/** A peer connection that connects when its answer is applied, and keeps receiving. */
export const createFakePeerConnection = () => {
  let notifyStateChange = null;
  let bytesReceived = 0;
  return {
    addTrack: () => ({}),
    addEventListener: (_eventName, listener) => (notifyStateChange = listener),
    setRemoteDescription: async () => {},
    getTransceivers: () => [{}, {receiver: {}}],
    createAnswer: async () => ({sdp: 'answer'}),
    async setLocalDescription() {
      this.connectionState = 'connected';
      notifyStateChange();
    },
    getStats: async () =>
      new Map([
        ['transport', {type: 'transport', bytesReceived: ++bytesReceived}],
      ]),
    close() {},
  };
};
