import {ErrorCode, ProtocolError, errorSchema} from '@cuedial/protocol';
import axios from 'axios';
import {useSessionStore} from '../../stores/sessionStore';

const REQUEST_TIMEOUT_MS = 8000;

export const UNREACHABLE_MESSAGE = 'Server not reachable';

/** The result has `hasResponse` set if anything answered, be it a proxy or another product. */
const convertAxiosError = ({response}) => {
  const {code, message, ...details} = errorSchema.safeParse(response?.data)
    .data ?? {
    code: ErrorCode.UNAVAILABLE,
    message: UNREACHABLE_MESSAGE,
  };
  return Object.assign(new ProtocolError(code, message, details), {
    hasResponse: Boolean(response),
  });
};

/**
 * Returns an axios instance for the saved server whose requests reject with a `ProtocolError`.
 * With `credentials`, requests carry the access token, and a 401 triggers one refresh.
 */
export const createHttpClient = credentials => {
  const http = axios.create({timeout: REQUEST_TIMEOUT_MS});

  const prepareRequest = config => {
    config.baseURL ??= useSessionStore.getState().serverProfile.baseUrl;
    if (credentials) {
      config.grant = credentials.getGrant();
      config.headers.Authorization = `Bearer ${config.grant.accessToken}`;
    }
    return config;
  };

  const handleFailure = async axiosError => {
    const error = convertAxiosError(axiosError);
    const {config} = axiosError;
    if (
      await config?.grant?.recoverFromRefusal(error, {
        canRefresh: !config.isRetry,
      })
    ) {
      return http.request({...config, isRetry: true});
    }
    throw error;
  };

  http.interceptors.request.use(prepareRequest, null, {synchronous: true});
  http.interceptors.response.use(null, handleFailure);
  return http;
};
