import {connectIntercomClient} from '@cuedial/server/testing/intercomClient.js';
import {createShow} from '@cuedial/server/testing/show.js';
import {spawnTestServer} from '@cuedial/server/testing/testServer.js';
import {startToneFeed} from '@cuedial/server/testing/toneFeed.js';
import {test as baseTest, expect} from '@playwright/test';
import {launchDevice} from './device.js';

const closeResources = resources =>
  Promise.all(resources.map(resource => resource.close()));

/** Provides `createResource` to the test, then closes everything it created. */
const provideFactory = async (provide, createResource) => {
  const resources = [];
  await provide(async (...parameters) => {
    const resource = await createResource(...parameters);
    resources.push(resource);
    return resource;
  });
  await closeResources(resources);
};

export const test = baseTest.extend({
  /** Settings of the test's server: `test.use({serverEnv: {...}})`. */
  serverEnv: [{}, {option: true}],

  server: async ({serverEnv}, provide) => {
    const server = await spawnTestServer({env: serverEnv});
    await provide(server);
    await server.close();
  },

  createShow: ({server}, provide) =>
    provide(description => createShow(server.adminApi, description)),

  /** A fresh install without `user`; otherwise online. An uncaught page error fails the test. */
  openDevice: async ({browser, server}, provide) => {
    const devices = [];
    await provide(async (user, options) => {
      const device = await launchDevice({
        browser,
        previewUrl: process.env.PREVIEW_URL,
        serverUrl: server.url,
        user,
        ...options,
      });
      devices.push(device);
      if (user) {
        await device.waitUntilOnline();
      }
      return device;
    });
    await closeResources(devices);
    expect(
      devices.flatMap(device => device.pageErrors),
      'uncaught page errors',
    ).toEqual([]);
  },

  connectPeer: ({server}, provide) =>
    provideFactory(provide, (user, options) =>
      connectIntercomClient(server, user, options),
    ),

  startFeed: ({server}, provide) =>
    provideFactory(provide, (channel, frequencyHz) =>
      startToneFeed({server, channelId: channel.id, frequencyHz}),
    ),
});

export {expect};
