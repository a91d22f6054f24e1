import {connectIntercomClient} from '@cuedial/server/testing/intercomClient.js';
import {createShow} from '@cuedial/server/testing/show.js';
import {spawnTestServer} from '@cuedial/server/testing/testServer.js';
import {startToneFeed} from '@cuedial/server/testing/toneFeed.js';
import {test as baseTest, expect} from '@playwright/test';
import {launchDevice} from './device.js';

/** Provides `createResource` to the test, then closes and returns everything it created. */
const provideFactory = async (provide, createResource) => {
  const resources = [];
  await provide(async (...parameters) => {
    const resource = await createResource(...parameters);
    resources.push(resource);
    return resource;
  });
  await Promise.all(resources.map(resource => resource.close()));
  return resources;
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

  /** Fails the test if any of its pages had an uncaught error. */
  launchDevice: async ({browser}, provide) => {
    const devices = await provideFactory(provide, options =>
      launchDevice({browser, previewUrl: process.env.PREVIEW_URL, ...options}),
    );
    expect(
      devices.flatMap(device => device.pageErrors),
      'uncaught page errors',
    ).toEqual([]);
  },

  /** A fresh install without `user`; otherwise signed in and online. */
  openDevice: ({server, launchDevice: launch}, provide) =>
    provideFactory(
      provide,
      async (user, {serverUrl = server.url, ...options} = {}) => {
        if (!user) {
          return launch(options);
        }
        const {username, password} = user;
        const account = {serverUrl, username, password};
        const device = await launch({...options, account});
        await device.waitUntilOnline();
        return device;
      },
    ),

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
