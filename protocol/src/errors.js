export const ErrorCode = Object.freeze({
  INVALID_REQUEST: 'invalid_request',
  INVALID_CREDENTIALS: 'invalid_credentials',
  INVALID_SDP: 'invalid_sdp',
  INVALID_TARGET: 'invalid_target',
  UNAUTHORIZED: 'unauthorized',
  SESSION_REVOKED: 'session_revoked',
  DISABLED: 'disabled',
  FORBIDDEN: 'forbidden',
  NOT_FOUND: 'not_found',
  DUPLICATE_NAME: 'duplicate_name',
  LAST_ADMINISTRATOR: 'last_administrator',
  PANEL_CONFLICT: 'panel_conflict',
  CONFLICT: 'conflict',
  UNKNOWN_KEY: 'unknown_key',
  STALE_PANEL: 'stale_panel',
  LIMIT_EXCEEDED: 'limit_exceeded',
  RATE_LIMITED: 'rate_limited',
  UNAVAILABLE: 'unavailable',
  INTERNAL: 'internal',
});

/** A refusal that crosses the network as `{code, message, ...details}`. */
export class ProtocolError extends Error {
  /**
   * @param {string} code An `ErrorCode`.
   * @param {string} message
   * @param {{field?: string, reason?: string}} [details] `field` is the dotted path of the input
   *   at fault; `reason` is the `SessionRevokedReason` of a `session_revoked` error.
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ProtocolError';
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return {code: this.code, message: this.message, ...this.details};
  }
}
