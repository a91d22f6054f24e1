import {getResponseBody, httpClient} from './httpClient';

const LOGOUT_TIMEOUT_MS = 2000;

export const requestLogin = credentials =>
  httpClient
    .post(
      '/auth/login',
      {...credentials, client: 'console'},
      {withoutSession: true},
    )
    .then(getResponseBody);

export const requestLogout = () =>
  httpClient.post('/auth/logout', undefined, {timeout: LOGOUT_TIMEOUT_MS});
