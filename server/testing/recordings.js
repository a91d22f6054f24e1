import {decodeOggOpus} from './recordedAudio.js';
import {waitUntil} from './waitUntil.js';

export const setRecording = (server, channel, recording) =>
  server.adminApi.patch(`/admin/channels/${channel.id}`, {recording});

/** Resolves to the newest listed recording of `channel` that satisfies `predicate`. */
export const waitForRecording = (server, channel, predicate = () => true) =>
  waitUntil(
    async () => {
      const {recordings} = await server.adminApi.get('/admin/recordings');
      return recordings.find(
        recording =>
          recording.channelName === channel.name && predicate(recording),
      );
    },
    {description: `a recording of ${channel.name} matching ${predicate}`},
  );

/** Switches recording off and resolves to the finished version of `recording`. */
export async function finishRecording(server, channel, recording) {
  await setRecording(server, channel, false);
  return waitForRecording(
    server,
    channel,
    ({id, endedAt}) => id === recording.id && endedAt,
  );
}

export const fetchAudio = (server, recording, {query = '', headers} = {}) =>
  fetch(`${server.url}/admin/recordings/${recording.id}/audio${query}`, {
    headers: {Authorization: `Bearer ${server.adminApi.token}`, ...headers},
  });

/** Downloads and decodes `recording` to an audio probe whose times are epoch milliseconds. */
export async function decodeRecording(server, recording) {
  const response = await fetchAudio(server, recording);
  return decodeOggOpus(
    await response.arrayBuffer(),
    Date.parse(recording.startedAt),
  );
}
