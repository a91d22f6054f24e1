import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';
import {serializeError} from '../errorResponse.js';

const STATUS_BY_CODE = {
  [ErrorCode.INVALID_CREDENTIALS]: 401,
  [ErrorCode.UNAUTHORIZED]: 401,
  [ErrorCode.SESSION_REVOKED]: 401,
  [ErrorCode.DISABLED]: 403,
  [ErrorCode.FORBIDDEN]: 403,
  [ErrorCode.NOT_FOUND]: 404,
  [ErrorCode.DUPLICATE_NAME]: 409,
  [ErrorCode.LAST_ADMINISTRATOR]: 409,
  [ErrorCode.PANEL_CONFLICT]: 409,
  [ErrorCode.CONFLICT]: 409,
  [ErrorCode.RATE_LIMITED]: 429,
  [ErrorCode.INTERNAL]: 500,
  [ErrorCode.UNAVAILABLE]: 503,
};

/** Sends any error as `{code, message, ...details}`. */
export function handleError(error, request, reply) {
  // A route that failed while sending a file has already set another content type.
  const sendError = (status, body) =>
    reply.code(status).type('application/json').send(body);

  if (hasZodFastifySchemaValidationErrors(error)) {
    const [{message, instancePath}] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || undefined;
    return sendError(400, {code: ErrorCode.INVALID_REQUEST, message, field});
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    reply.headers(error.headers ?? {});
    return sendError(error.statusCode, {
      code: ErrorCode.INVALID_REQUEST,
      message: error.message,
    });
  }
  const body = serializeError(error, request.log, request);
  return sendError(STATUS_BY_CODE[body.code] ?? 400, body);
}

export function handleNotFound() {
  throw new ProtocolError(
    ErrorCode.NOT_FOUND,
    'Nothing exists at this address',
  );
}
