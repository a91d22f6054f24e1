import {randomUUID} from 'node:crypto';
import {panelUpdateSchema} from '@cuedial/protocol';
import {createShow} from '@cuedial/server/testing/show.js';
import {DEMO_SHOW} from '../seed/demoShow.js';

const createRecordByPath = {
  '/admin/channels': ({name, kind = 'partyline', recording = false}) => ({
    name,
    kind,
    recording,
  }),
  '/admin/users': ({username, displayName, role = 'crew'}) => ({
    username,
    displayName,
    role,
    disabled: false,
  }),
};

/** Answers the requests of `createShow` without storing anything. */
const adminApi = {
  post: (path, body) => ({id: randomUUID(), ...createRecordByPath[path](body)}),
  put: (_path, body) => {
    const id = randomUUID();
    const {layout, keys} = panelUpdateSchema.parse(body);
    return {
      id,
      layout,
      version: 1,
      keys: keys.map((key, position) => ({
        ...key,
        id: randomUUID(),
        panelId: id,
        position,
      })),
    };
  },
};

const show = await createShow(adminApi, DEMO_SHOW);
const channels = Object.values(show.channels);

export const users = Object.values(show.users).map(
  ({password, panel, keys, ...user}) => user,
);

export const partylines = channels.filter(({kind}) => kind === 'partyline');

/** The stub's tokens are usernames. */
export const findUser = username =>
  users.find(user => user.username === username);

export const getPanel = ({id, username}) => ({
  ...show.users[username].panel,
  userId: id,
  channels,
  users,
});

/** Camera 2 is always talking on CAMS, and the reporter is offline. */
const TALKER = show.users.camera2;
const TALK_CHANNEL = show.channels.CAMS;

export const getPresence = ({id, username, displayName, role}) => ({
  userId: id,
  displayName,
  role,
  online: username !== 'reporter',
  talking: id === TALKER.id,
  talkingChannelIds: id === TALKER.id ? [TALK_CHANNEL.id] : [],
  locationLabel: username.startsWith('camera') ? 'Studio floor' : '',
  lastSeenAt: null,
});

export const getTally = user =>
  getPanel(user).keys.map(({id, type, targetChannelIds, canListen}) => ({
    keyId: id,
    talkerIds:
      canListen &&
      user.id !== TALKER.id &&
      targetChannelIds.includes(TALK_CHANNEL.id)
        ? [TALKER.id]
        : [],
    ifbInUse: false,
    hasSignal: type === 'program',
  }));
