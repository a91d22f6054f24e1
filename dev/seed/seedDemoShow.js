import {createSignedInClient} from '@cuedial/server/testing/apiClient.js';
import {createShow} from '@cuedial/server/testing/show.js';
import {DEMO_ADMINISTRATOR, DEMO_SERVER_NAME, DEMO_SHOW} from './demoShow.js';

export const createDemoAdminApi = serverUrl =>
  createSignedInClient(serverUrl, {...DEMO_ADMINISTRATOR, client: 'console'});

/** Creates the demo show in an empty database. `users` is the server's user service. */
export const seedDemoShow = async ({serverUrl, users}) => {
  await users.saveAdministrator(DEMO_ADMINISTRATOR);
  const adminApi = await createDemoAdminApi(serverUrl);
  await adminApi.patch('/admin/settings', {name: DEMO_SERVER_NAME});
  await createShow(adminApi, DEMO_SHOW);
};
