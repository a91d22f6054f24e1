import {getResponseBody, httpClient} from './httpClient';

export const fetchPanel = userId =>
  httpClient.get(`/admin/users/${userId}/panel`).then(getResponseBody);

export const updatePanel = (userId, update) =>
  httpClient.put(`/admin/users/${userId}/panel`, update).then(getResponseBody);

export const copyPanel = (sourceUserId, userIds) =>
  httpClient.post(`/admin/users/${sourceUserId}/panel/copy`, {userIds});
