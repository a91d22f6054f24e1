import {createHttpClient} from './httpClient';

const SERVER_INFO_TIMEOUT_MS = 5000;

/** The requests that work without a current access token. */
export const createAccountRequests = () => {
  const http = createHttpClient();
  return {
    getServerInfo: async baseURL =>
      (
        await http.get('/server/info', {
          baseURL,
          timeout: SERVER_INFO_TIMEOUT_MS,
        })
      ).data,
    createSession: async ({username, password}) =>
      (await http.post('/auth/login', {username, password})).data,
    refreshSession: async refreshToken =>
      (await http.post('/auth/refresh', {refreshToken})).data,
    deleteSession: accessToken =>
      http.post(
        '/auth/logout',
        {},
        {headers: {Authorization: `Bearer ${accessToken}`}},
      ),
  };
};
