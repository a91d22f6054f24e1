import {ErrorCode, SessionRevokedReason} from '@cuedial/protocol';

const DEMOTED_MESSAGE = 'Your account is no longer an administrator.';

const MESSAGE_BY_CAUSE = {
  [SessionRevokedReason.DISABLED]: 'Account disabled',
  [SessionRevokedReason.DELETED]: 'Your account was deleted.',
  [SessionRevokedReason.PASSWORD_RESET]:
    'Your password was reset. Sign in with the new one.',
  [SessionRevokedReason.ROLE_CHANGED]: DEMOTED_MESSAGE,
  [ErrorCode.FORBIDDEN]: DEMOTED_MESSAGE,
};

/** @param {string} cause A `SessionRevokedReason` or an `ErrorCode`. */
export const getSignOutMessage = cause =>
  cause === SessionRevokedReason.SIGNED_OUT
    ? null
    : (MESSAGE_BY_CAUSE[cause] ?? 'Your session has ended. Sign in again.');
