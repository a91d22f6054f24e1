import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DEFAULT_DUCK_DB} from '@cuedial/protocol';
import {
  describeDirectKey,
  editPanel,
  expectTones,
  startLiveShow,
  TONES_HZ,
} from '../testing/liveShow.js';
import {startTestServer} from '../testing/testServer.js';
import {startToneFeed} from '../testing/toneFeed.js';

const [DIRECTOR_HZ, PROGRAM_HZ] = TONES_HZ;

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const startShow = context =>
  startLiveShow(context, server, {
    channels: [{name: 'PGM', kind: 'program'}],
    users: [
      {
        username: 'director',
        frequencyHz: DIRECTOR_HZ,
        keys: [
          describeDirectKey('anchor'),
          {label: 'ALL TALENT', type: 'group', users: ['anchor', 'reporter']},
        ],
      },
      {
        username: 'producer',
        keys: [describeDirectKey('anchor')],
        withMedia: false,
      },
      {
        username: 'anchor',
        role: 'talent',
        keys: [{label: 'PGM', type: 'program'}, describeDirectKey('director')],
      },
      {username: 'reporter', role: 'talent', duckDb: -30},
    ],
  });

const updateUser = ({userId}, changes) =>
  server.adminApi.patch(`/admin/users/${userId}`, changes);

test('a group key ducks each talent by their own depth, whatever their listen set', async context => {
  const {director, anchor, reporter} = await startShow(context);
  await anchor.setListenKeys();
  await director.startTalk('ALL TALENT');
  assert.deepEqual(await anchor.waitForEvent('duck:start'), {
    duckDb: DEFAULT_DUCK_DB,
  });
  assert.deepEqual(await reporter.waitForEvent('duck:start'), {duckDb: -30});
  await Promise.all(
    [anchor, reporter].map(talent => expectTones(talent, [DIRECTOR_HZ])),
  );
});

test('other holders of an IFB key see that it is in use, but not by whom', async context => {
  const {director, producer} = await startShow(context);
  await director.startTalk('anchor');
  assert.deepEqual(
    await producer.waitForEvent('talk:state', state => !state.snapshot),
    {
      snapshot: false,
      keys: [
        {
          keyId: producer.getKeyId('anchor'),
          talkerIds: [],
          ifbInUse: true,
          hasSignal: false,
        },
      ],
      replyUserId: null,
    },
  );
});

test('a change of depth reaches a talent who is ducked', async context => {
  const {director, anchor} = await startShow(context);
  context.after(() =>
    server.adminApi.patch('/admin/settings', {duckDb: DEFAULT_DUCK_DB}),
  );
  await director.startTalk('anchor');
  await server.adminApi.patch('/admin/settings', {duckDb: -9});
  await updateUser(anchor, {duckDb: 0});
  await updateUser(anchor, {duckDb: null});
  await director.stopTalk('anchor');
  await anchor.waitForEvent('duck:stop');
  assert.deepEqual(
    anchor.listPayloads('duck:start').map(({duckDb}) => duckDb),
    [DEFAULT_DUCK_DB, -9, 0, -9],
  );
});

test('a change of role during direct talk ends or starts the duck', async context => {
  const {director, anchor} = await startShow(context);
  await director.startTalk('anchor');
  await anchor.waitForEvent('duck:start');
  for (const [role, eventName, kind] of [
    ['crew', 'duck:stop', 'direct'],
    ['talent', 'duck:start', 'ifb'],
  ]) {
    anchor.clearEvents();
    await updateUser(anchor, {role});
    await anchor.waitForEvent(eventName);
    await anchor.waitForEvent('media:slots', ({slots}) =>
      slots.some(
        slot => slot.sourceId === director.userId && slot.kind === kind,
      ),
    );
  }
  assert.deepEqual(director.listPayloads('talk:revoked'), []);
});

test('disabling the talker restores the program and clears the Reply key', async context => {
  const {director, anchor} = await startShow(context);
  await director.startTalk('anchor');
  await anchor.waitForEvent(
    'talk:state',
    state => state.replyUserId === director.userId,
  );
  await updateUser(director, {disabled: true});
  await anchor.waitForEvent('duck:stop');
  assert.equal(anchor.listPayloads('talk:state').at(-1).replyUserId, null);
});

test("a program key reports its feed's signal and refuses talk", async context => {
  const {anchor, show} = await startShow(context);
  const feed = await startToneFeed({
    server,
    channelId: show.channels.PGM.id,
    frequencyHz: PROGRAM_HZ,
  });
  context.after(feed.close);
  await anchor.waitForEvent(
    'talk:state',
    ({keys}) => keys[0]?.hasSignal === true,
  );
  await expectTones(anchor, [PROGRAM_HZ]);
  await assert.rejects(anchor.startTalk('PGM'), {code: 'forbidden'});
  await feed.close();
  await anchor.waitForEvent(
    'talk:state',
    ({keys}) => keys[0]?.hasSignal === false,
  );
});

test('a listen set with a fifth feed is refused', async context => {
  const names = ['A', 'B', 'C', 'D', 'E'];
  const {engineer, show} = await startLiveShow(context, server, {
    channels: names.map(name => ({name, kind: 'program'})),
    users: [{username: 'engineer', withMedia: false}],
  });
  engineer.panel = await editPanel(server, engineer, () =>
    names.map(label => ({
      label,
      type: 'program',
      targetChannelIds: [show.channels[label].id],
    })),
  );
  assert.deepEqual(await engineer.setListenKeys(...names.slice(1)), {ok: true});
  await assert.rejects(engineer.setListenKeys(...names), {
    code: 'limit_exceeded',
  });
});
