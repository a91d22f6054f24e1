import {getResponseBody, httpClient} from './httpClient';

export const fetchChannels = () =>
  httpClient.get('/admin/channels').then(getResponseBody);

export const createChannel = channel =>
  httpClient.post('/admin/channels', channel);

export const updateChannel = (channelId, changes) =>
  httpClient.patch(`/admin/channels/${channelId}`, changes);

export const deleteChannel = channelId =>
  httpClient.delete(`/admin/channels/${channelId}`);

/** Replaces the feed's token, which disconnects its current publisher. */
export const createIngestToken = channelId =>
  httpClient
    .post(`/admin/channels/${channelId}/ingest-token`)
    .then(response => response.data.token);

export const revokeIngestToken = channelId =>
  httpClient.delete(`/admin/channels/${channelId}/ingest-token`);
