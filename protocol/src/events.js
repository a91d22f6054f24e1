/** Events that the app sends. Each is acknowledged; see `clientEventSchemas` for the payloads. */
export const ClientEvent = Object.freeze({
  TALK_START: 'talk:start',
  TALK_STOP: 'talk:stop',
  LISTEN_SET: 'listen:set',
  CALL_SEND: 'call:send',
  PRESENCE_SET: 'presence:set',
  CHAT_SEND: 'chat:send',
  MEDIA_CONNECT: 'media:connect',
  MEDIA_ANSWER: 'media:answer',
});

/** Events that the server sends to the app. */
export const ServerEvent = Object.freeze({
  /**
   * `{snapshot, users, removedUserIds}`. A user is `{userId, displayName, role, online, talking,
   * talkingChannelIds, locationLabel, lastSeenAt}`. A snapshot, and any update after a channel was
   * added or renamed, also has `channels`: `{id, name}` of every partyline.
   */
  PRESENCE_UPDATE: 'presence:update',
  /**
   * `{snapshot, keys, replyUserId}`: the tally of the receiver's own keys. A key is `{keyId,
   * talkerIds, ifbInUse, hasSignal}`; one that a snapshot omits is idle. The Reply key lists
   * everyone who is talking directly to the receiver.
   */
  TALK_STATE: 'talk:state',
  /** `{keyIds, reason}`, with a `TalkRevokedReason`. */
  TALK_REVOKED: 'talk:revoked',
  /** `{id, fromUserId, toKeyTarget, sentAt, keyIds}`; `keyIds` are the receiver's matching keys. */
  CALL: 'call',
  /** A message as in `messageSchema`. */
  CHAT_MESSAGE: 'chat:message',
  /** `{version}` */
  PANEL_VERSION: 'panel:version',
  /** `{reason}`, with a `SessionRevokedReason`. */
  SESSION_REVOKED: 'session:revoked',
  /** `{duckDb}` */
  DUCK_START: 'duck:start',
  /** `{}` */
  DUCK_STOP: 'duck:stop',
  /**
   * `{slots}`: all `SLOT_COUNT` slots as `{index, sourceId, kind, keyIds}`. `sourceId` is a user id
   * or a program channel id, and null while the slot is idle. An idle slot keeps the `kind` and
   * `keyIds` it is expected to carry next, so that its gain is right before the next update.
   */
  MEDIA_SLOTS: 'media:slots',
  /** `{}`: the relay lost this client's media connection, and the client must make a new one. */
  MEDIA_CLOSED: 'media:closed',
});

export const CONSOLE_NAMESPACE = '/console';

/** Events that the server sends on `CONSOLE_NAMESPACE`. */
export const ConsoleEvent = Object.freeze({
  /** As for the app; each user also has `talkingUserIds`, the targets of their direct talk. */
  PRESENCE_UPDATE: ServerEvent.PRESENCE_UPDATE,
  SESSION_REVOKED: ServerEvent.SESSION_REVOKED,
  /** `{resource}`: `users`, `channels`, `panels`, `recordings` or `settings` must be refetched. */
  RESOURCE_CHANGED: 'resource:changed',
});

/** What a slot carries, in order of priority when slots run out. */
export const SlotKind = Object.freeze({
  IFB: 'ifb',
  PROGRAM: 'program',
  DIRECT: 'direct',
  PARTYLINE: 'partyline',
});

export const SessionRevokedReason = Object.freeze({
  DISABLED: 'disabled',
  DELETED: 'deleted',
  PASSWORD_RESET: 'password_reset',
  REPLACED: 'replaced',
  ROLE_CHANGED: 'role_changed',
  SIGNED_OUT: 'signed_out',
});

export const TalkRevokedReason = Object.freeze({
  ADMINISTRATOR: 'administrator',
  PANEL_CHANGED: 'panel_changed',
  MEDIA_LOST: 'media_lost',
});
