import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {foldName} from '../names.js';

const MAX_FAILED_ATTEMPTS = 10;
const WINDOW_SECONDS = 60;

// A whole venue shares one address, and a limit per account alone would let anyone lock out
// the director, so the key combines both.
const createKey = ({username, address}) => `${address} ${foldName(username)}`;

export function createLoginLimiter() {
  const limiter = new RateLimiterMemory({
    points: MAX_FAILED_ATTEMPTS,
    duration: WINDOW_SECONDS,
  });

  return {
    /** Call before verifying the password, so that concurrent attempts count too. */
    countAttempt: attempt =>
      limiter.consume(createKey(attempt)).catch(() => {
        throw new ProtocolError(
          ErrorCode.RATE_LIMITED,
          'Too many failed sign-ins. Try again in a minute.',
        );
      }),
    clearAttempts: attempt => limiter.delete(createKey(attempt)),
  };
}
