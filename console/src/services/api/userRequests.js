import {getResponseBody, httpClient} from './httpClient';

export const fetchUsers = () =>
  httpClient.get('/admin/users').then(getResponseBody);

export const createUser = user => httpClient.post('/admin/users', user);

export const updateUser = (userId, changes) =>
  httpClient.patch(`/admin/users/${userId}`, changes);

export const deleteUser = userId => httpClient.delete(`/admin/users/${userId}`);

export const closeMicrophone = userId =>
  httpClient.post(`/admin/users/${userId}/close-microphone`);
