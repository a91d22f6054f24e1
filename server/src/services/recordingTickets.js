import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {generateToken} from './credentials.js';

/** Long enough to play and seek in a file of an hour. */
const TICKET_LIFETIME_MS = 2 * 60 * 60 * 1000;

/**
 * A ticket replaces the bearer token in the URL of one recording, because an audio element cannot
 * send a header. It ends with the session that requested it.
 */
export function createRecordingTickets({sessions}) {
  const grantsByTicket = new Map();

  return {
    issueTicket({recordingId, sessionId}) {
      const ticket = generateToken();
      grantsByTicket.set(ticket, {recordingId, sessionId});
      setTimeout(
        () => grantsByTicket.delete(ticket),
        TICKET_LIFETIME_MS,
      ).unref();
      return ticket;
    },

    /** Resolves to the session that requested `ticket` for `recordingId`. */
    async authenticateTicket(recordingId, ticket) {
      const grant = grantsByTicket.get(ticket);
      if (grant?.recordingId !== recordingId) {
        throw new ProtocolError(
          ErrorCode.UNAUTHORIZED,
          'This link has expired. Open the recording again.',
        );
      }
      return sessions.getActiveSession(grant.sessionId);
    },
  };
}
