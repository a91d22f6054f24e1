import {getResponseBody, httpClient} from './httpClient';

export const fetchServerInfo = () =>
  httpClient.get('/server/info', {withoutSession: true}).then(getResponseBody);

export const fetchSettings = () =>
  httpClient.get('/admin/settings').then(getResponseBody);

export const updateSettings = changes =>
  httpClient.patch('/admin/settings', changes).then(getResponseBody);
