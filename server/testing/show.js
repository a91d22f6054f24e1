import {randomUUID} from 'node:crypto';
import pLimit from 'p-limit';

const MAX_CONCURRENT_REQUESTS = 4;

const indexRecords = (records, field) =>
  Object.fromEntries(records.map(record => [record[field], record]));

function resolveIds(names, recordsByName) {
  return names.map(name => {
    if (!recordsByName[name]) {
      throw new Error(
        `A key targets "${name}", which the show does not define`,
      );
    }
    return recordsByName[name].id;
  });
}

function createKeyInput(description, show) {
  const {
    label,
    type = 'channel',
    channels = ['channel', 'program'].includes(type) ? [label] : [],
    users = [],
    ...options
  } = typeof description === 'string' ? {label: description} : description;
  const userIds = resolveIds(users, show.users);
  return {
    ...options,
    label,
    type,
    targetChannelIds: resolveIds(channels, show.channels),
    ...(type === 'direct'
      ? {targetUserId: userIds[0]}
      : {targetUserIds: userIds}),
  };
}

/**
 * Creates channels, users and panels through the admin API.
 *
 * A channel is `{name, kind?, recording?}`. A user is `{username, displayName?, role?, duckDb?,
 * layout?, keys?}`. A key is `{label, type?, channels?, users?, talkMode?, canTalk?, canListen?}`
 * with targets by name, or just its label; a channel or program key targets the channel named
 * like its label by default.
 *
 * Returns `{channels, users}` by name. Each user also has `password`, `panel`, and `keys` by label.
 */
export async function createShow(
  adminApi,
  {password = randomUUID(), channels = [], users = []},
) {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  const createdChannels = await limit.map(channels, channel =>
    adminApi.post('/admin/channels', channel),
  );
  const createdUsers = await limit.map(
    users,
    ({username, displayName = username, role, duckDb}) =>
      adminApi.post('/admin/users', {
        username,
        displayName,
        role,
        duckDb,
        password,
      }),
  );
  const show = {
    channels: indexRecords(createdChannels, 'name'),
    users: Object.fromEntries(
      users.map(({username}, index) => [username, createdUsers[index]]),
    ),
  };
  await limit.map(users, async ({username, layout = 'grid', keys = []}) => {
    const user = show.users[username];
    const panel = await adminApi.put(`/admin/users/${user.id}/panel`, {
      layout,
      keys: keys.map(key => createKeyInput(key, show)),
    });
    Object.assign(user, {
      password,
      panel,
      keys: indexRecords(panel.keys, 'label'),
    });
  });
  return show;
}

/** Creates one user with a random username and password, and returns it with its `password`. */
export async function createTestUser(adminApi, fields) {
  const password = randomUUID();
  const user = await adminApi.post('/admin/users', {
    username: `user-${randomUUID()}`,
    displayName: 'Test user',
    password,
    ...fields,
  });
  return {...user, password};
}
