import {publishFeed} from '@cuedial/server/src/publisher/publishFeed.js';
import {startOpusSource} from '@cuedial/server/testing/opusTone.js';
import {readLoopFrame, renderProgramLoops} from './programMusic.js';
import {createDemoAdminApi} from './seedDemoShow.js';

/**
 * Publishes generated music over WHIP to the demo show's program channels. It needs the demo
 * administrator's login, so it cannot replace the ingest tokens of any other database.
 */
export const startDemoProgram = async ({
  serverUrl,
  bindAddress,
  addResource,
}) => {
  const adminApi = await createDemoAdminApi(serverUrl);
  const {fullMix, mixMinus} = renderProgramLoops();
  const loopsByChannelName = new Map([
    ['PGM', fullMix],
    ['MIX-MINUS', mixMinus],
  ]);

  for (const {id, name, kind} of await adminApi.get('/admin/channels')) {
    const loop = loopsByChannelName.get(name);
    if (kind === 'program' && loop) {
      const {token} = await adminApi.post(`/admin/channels/${id}/ingest-token`);
      const publisher = addResource(
        publishFeed({whipUrl: `${serverUrl}/whip/${id}`, token, bindAddress}),
      );
      addResource(
        startOpusSource({
          generateFrame: frameIndex => readLoopFrame(loop, frameIndex),
          onPacket: publisher.sendRtp,
        }),
      );
    }
  }
};
