import {mdiAccount, mdiAccountMultiple, mdiForum, mdiPodcast} from '@mdi/js';
import {formatCount} from './text';

export const ROLES = {
  crew: {
    label: 'Crew',
    description: 'Talks and listens on the keys of their panel.',
  },
  talent: {
    label: 'Talent',
    description:
      'Hears program on an IFB, lowered while someone talks to them.',
  },
  admin: {
    label: 'Administrator',
    description: 'Uses this console, and the app as crew.',
  },
};

export const CHANNEL_KINDS = {
  partyline: {
    icon: mdiForum,
    noun: 'partyline',
    title: 'Partylines',
    description:
      'Everyone with a key on a partyline hears everyone else on it.',
    examples: 'PROD, CAMS or SOUND',
  },
  program: {
    icon: mdiPodcast,
    noun: 'program feed',
    title: 'Program feeds',
    description:
      'Listen-only audio from the desk. A mix-minus is its own feed.',
    examples: 'PGM or HOST MIX-MINUS',
  },
};

export const KEY_TYPES = {
  channel: {
    icon: mdiForum,
    label: 'Partyline',
    description: 'Talks and listens on one partyline.',
  },
  group: {
    icon: mdiAccountMultiple,
    label: 'Group',
    description: 'Talks to several partylines and people with one press.',
  },
  direct: {
    icon: mdiAccount,
    label: 'Direct',
    description: 'Talks to one person. A direct key to talent is their IFB.',
  },
  program: {
    icon: mdiPodcast,
    label: 'Program',
    description: 'Listens to a program feed.',
  },
};

export const TALK_MODES = {
  both: {
    label: 'Both',
    summary: 'Hold or latch',
    description: 'Hold to talk, or tap to latch.',
  },
  momentary: {
    label: 'Momentary',
    summary: 'Hold',
    description: 'Talks only while held.',
  },
  latching: {
    label: 'Latching',
    summary: 'Latch',
    description: 'Tap to talk, tap again to stop.',
  },
};

export const LAYOUTS = {
  dial: {
    label: 'Dial',
    description: 'Like a beltpack. The user can switch in the app.',
  },
  grid: {
    label: 'Grid',
    description: 'One tile for each key. The user can switch in the app.',
  },
};

/** Converts one of the tables above to the `data` of a Mantine control. */
export const listOptions = definitions =>
  Object.entries(definitions).map(([value, {label}]) => ({value, label}));

export const describePanelOwner = (role, keyCount) =>
  `${ROLES[role].label} · ${formatCount(keyCount, 'key')}`;
