import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';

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

  if (error instanceof ProtocolError) {
    return sendError(STATUS_BY_CODE[error.code] ?? 400, error.toJSON());
  }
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
  request.log.error({err: error, req: request}, 'Request failed');
  return sendError(500, {
    code: ErrorCode.INTERNAL,
    message: 'The server could not complete the request',
  });
}

export function handleNotFound() {
  throw new ProtocolError(
    ErrorCode.NOT_FOUND,
    'Nothing exists at this address',
  );
}
