import {ErrorCode, ProtocolError} from '@cuedial/protocol';

/** Returns `{code, message, ...details}`. An unexpected error is logged, and its text withheld. */
export const serializeError = (error, logger, request) => {
  if (error instanceof ProtocolError) {
    return error.toJSON();
  }
  logger.error({err: error, req: request}, 'Request failed');
  return {
    code: ErrorCode.INTERNAL,
    message: 'The server could not complete the request',
  };
};
