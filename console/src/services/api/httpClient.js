import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import axios from 'axios';
import {getSignOutMessage} from '../../domain/signOutMessages';
import {clearSession, getSession, saveSession} from '../../stores/sessionStore';

const REQUEST_TIMEOUT_MS = 15_000;
const SESSION_ENDING_CODES = new Set([
  ErrorCode.UNAUTHORIZED,
  ErrorCode.SESSION_REVOKED,
  ErrorCode.DISABLED,
  ErrorCode.FORBIDDEN,
]);

/**
 * Rejects with a `ProtocolError`. A request with `withoutSession: true` carries no session token,
 * and its refusal neither refreshes nor ends the session.
 */
export const httpClient = axios.create({timeout: REQUEST_TIMEOUT_MS});

export const getResponseBody = response => response.data;

const convertError = axiosError => {
  const {code, message, field, reason} = axiosError.response?.data ?? {};
  return code
    ? new ProtocolError(code, message, {field, reason})
    : new ProtocolError(
        ErrorCode.UNAVAILABLE,
        'Server not reachable. Check the connection.',
      );
};

const refreshSession = async () => {
  const {refreshToken} = getSession();
  const response = await httpClient.post(
    '/auth/refresh',
    {refreshToken},
    {skipRefresh: true},
  );
  // The user may have signed out while the request was in flight.
  if (getSession()?.refreshToken === refreshToken) {
    saveSession(response.data);
  }
};

let pendingRefresh = null;

const retryWithNewToken = async config => {
  if (getSession().accessToken === config.accessToken) {
    pendingRefresh ??= refreshSession().finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }
  return httpClient({...config, skipRefresh: true});
};

httpClient.interceptors.request.use(config => {
  const session = getSession();
  if (session && !config.withoutSession) {
    config.accessToken = session.accessToken;
    config.headers.Authorization = `Bearer ${session.accessToken}`;
  }
  return config;
});

httpClient.interceptors.response.use(undefined, axiosError => {
  const error = convertError(axiosError);
  const {config} = axiosError;
  if (config?.accessToken && getSession()) {
    if (error.code === ErrorCode.UNAUTHORIZED && !config.skipRefresh) {
      return retryWithNewToken(config);
    }
    if (SESSION_ENDING_CODES.has(error.code)) {
      clearSession(getSignOutMessage(error.details.reason ?? error.code));
    }
  }
  throw error;
});
