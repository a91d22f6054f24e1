export const DEMO_PASSWORD = 'cuedial-demo';
export const DEMO_SERVER_NAME = 'Studio A';

export const DEMO_ADMINISTRATOR = {username: 'admin', password: DEMO_PASSWORD};

const PARTYLINES = ['PROD', 'CAMS', 'SOUND'];

const createDirectKey = (label, username) => ({
  label,
  type: 'direct',
  users: [username],
});

const DIRECTOR = createDirectKey('DIRECTOR', 'director');
const PRODUCER = createDirectKey('PRODUCER', 'producer');
const HOST = createDirectKey('HOST', 'host');
const REPORTER = createDirectKey('REPORTER', 'reporter');
const PGM = {label: 'PGM', type: 'program'};
const MIX_MINUS = {label: 'MIX-MINUS', type: 'program'};

const ALL_CREW = {
  label: 'ALL CREW',
  type: 'group',
  channels: PARTYLINES,
  canListen: false,
};

const ALL_TALENT = {
  label: 'ALL TALENT',
  type: 'group',
  users: ['host', 'reporter'],
  talkMode: 'momentary',
  canListen: false,
};

const createCameraOperator = number => ({
  username: `camera${number}`,
  displayName: `Camera ${number}`,
  layout: 'dial',
  keys: ['CAMS', {label: 'PROD', canTalk: false}, DIRECTOR, PGM],
});

/** A studio show, in the format of the server's `createShow`. */
export const DEMO_SHOW = {
  password: DEMO_PASSWORD,
  channels: [
    {name: 'PROD', recording: true},
    {name: 'CAMS'},
    {name: 'SOUND'},
    {name: PGM.label, kind: 'program'},
    {name: MIX_MINUS.label, kind: 'program'},
  ],
  users: [
    {
      username: 'director',
      displayName: 'Director',
      layout: 'dial',
      keys: [
        ...PARTYLINES,
        HOST,
        ALL_CREW,
        ALL_TALENT,
        PRODUCER,
        PGM,
        REPORTER,
        createDirectKey('CAM 1', 'camera1'),
        createDirectKey('CAM 2', 'camera2'),
      ],
    },
    {
      username: 'producer',
      displayName: 'Producer',
      layout: 'grid',
      keys: ['PROD', DIRECTOR, HOST, REPORTER, ALL_TALENT, PGM],
    },
    createCameraOperator(1),
    createCameraOperator(2),
    {
      username: 'audio',
      displayName: 'Audio',
      layout: 'grid',
      keys: ['SOUND', 'PROD', DIRECTOR, HOST, PGM, MIX_MINUS],
    },
    {username: 'host', displayName: 'Host', role: 'talent', keys: [PGM]},
    {
      username: 'reporter',
      displayName: 'Reporter',
      role: 'talent',
      keys: [MIX_MINUS, PRODUCER],
    },
  ],
};
