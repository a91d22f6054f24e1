import {publishFeed} from '../src/publisher/publishFeed.js';
import {startToneSource} from './opusTone.js';
import {waitUntil} from './waitUntil.js';

/** Waits until the admin API reports `hasSignal` for a program channel. */
export const waitForFeedSignal = (server, channelId, hasSignal) =>
  waitUntil(
    async () => {
      const channels = await server.adminApi.get('/admin/channels');
      return channels.find(({id}) => id === channelId).hasSignal === hasSignal;
    },
    {description: `hasSignal of feed ${channelId} to be ${hasSignal}`},
  );

/**
 * Publishes a -20 dBFS tone to a program channel over WHIP with a new ingest token, and resolves
 * to `{token, close()}` once the feed has signal. It reconnects by itself.
 */
export async function startToneFeed({
  server,
  channelId,
  frequencyHz,
  onStateChange,
}) {
  const {token} = await server.adminApi.post(
    `/admin/channels/${channelId}/ingest-token`,
  );
  const publisher = publishFeed({
    whipUrl: `${server.url}/whip/${channelId}`,
    token,
    bindAddress: '127.0.0.1',
    onStateChange,
  });
  const source = startToneSource({frequencyHz, onPacket: publisher.sendRtp});

  async function close() {
    source.close();
    await publisher.close();
  }

  try {
    await waitForFeedSignal(server, channelId, true);
  } catch (error) {
    await close();
    throw error;
  }
  return {token, close};
}
