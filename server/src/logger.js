import pino from 'pino';

// Errors are reduced to these fields because others can hold user data: the `detail` of a
// PostgreSQL error, for example, quotes the failing row.
const serializeError = error => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
});

// Headers, bodies and query strings carry tokens, tickets and passwords.
const serializeRequest = request => ({
  method: request.method,
  path: request.url.split('?')[0],
  address: request.ip,
});

/** Creates a logger that writes one JSON object per line to standard output. */
export const createLogger = level =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: {level: label => ({level: label})},
      serializers: {err: serializeError, req: serializeRequest},
    },
    // Pino's default destination blocks the process once the disk that holds the log is full.
    process.stdout,
  );
