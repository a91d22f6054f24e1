import {EventEmitter} from 'node:events';

/** Changes that services announce to each other. Stored changes are announced after their commit. */
export const BusEvent = Object.freeze({
  /** `{sessionIds, reason}` */
  SESSIONS_REVOKED: 'sessionsRevoked',
  /** `{panel}` */
  PANEL_CHANGED: 'panelChanged',
  /** `{user}`, also on creation. */
  USER_CHANGED: 'userChanged',
  /** `{userId}` */
  USER_DELETED: 'userDeleted',
  /** `{channel}`, also on creation. */
  CHANNEL_CHANGED: 'channelChanged',
  /** `{channelId}` */
  CHANNEL_DELETED: 'channelDeleted',
  /** `{channelId}`, also when the token is replaced. */
  INGEST_TOKEN_REVOKED: 'ingestTokenRevoked',
  /** `{channelId, hasSignal}` */
  FEED_SIGNAL_CHANGED: 'feedSignalChanged',
  /** `{settings}` */
  SETTINGS_CHANGED: 'settingsChanged',
  /** `{}`: the list of recordings or the recorder's status changed. */
  RECORDINGS_CHANGED: 'recordingsChanged',
});

export const createEventBus = ({logger}) =>
  new EventEmitter({captureRejections: true}).on('error', error =>
    logger.error({err: error}, 'Event bus listener failed'),
  );
