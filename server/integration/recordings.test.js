import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {after, before, test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {parse as parseContentDisposition} from 'content-disposition';
import {createSignedInClient} from '../testing/apiClient.js';
import {connectIntercomClient} from '../testing/intercomClient.js';
import {
  decodeRecording,
  fetchAudio,
  finishRecording,
  setRecording,
  waitForRecording,
} from '../testing/recordings.js';
import {createShow} from '../testing/show.js';
import {startTestServer} from '../testing/testServer.js';
import {waitUntil} from '../testing/waitUntil.js';

const PHASE_DURATION_MS = 900;
/** Covers the pre-roll before a key press, and the release tail and jitter after a release. */
const PHASE_MARGIN_MS = 300;

let server;
let adminApi;

before(async () => {
  server = await startTestServer();
  adminApi = server.adminApi;
});
after(() => server.close());

/** Lets the current talk state be recorded, and returns a clock interval inside that time. */
async function recordPhase() {
  const startMs = Date.now();
  await delay(PHASE_DURATION_MS);
  return [startMs + PHASE_MARGIN_MS, Date.now() - PHASE_MARGIN_MS];
}

async function recordSilence(name) {
  const channel = await adminApi.post('/admin/channels', {
    name,
    recording: true,
  });
  return finishRecording(
    server,
    channel,
    await waitForRecording(server, channel),
  );
}

test('two overlapping talkers decode at their clock times, without direct, IFB or other talk', async context => {
  const [directorHz, cameraHz, producerHz] = [500, 1200, 2100];
  const {channels, users} = await createShow(adminApi, {
    channels: [{name: 'PROD'}, {name: 'CAMS'}],
    users: [
      {username: 'director', keys: ['PROD']},
      {
        username: 'camera',
        keys: [{label: 'ALL', type: 'group', channels: ['PROD', 'CAMS']}],
      },
      {username: 'host', role: 'talent', keys: ['PROD']},
      {
        username: 'producer',
        keys: [
          'PROD',
          'CAMS',
          {label: 'DIRECT', type: 'direct', users: ['director']},
          {label: 'IFB', type: 'direct', users: ['host']},
        ],
      },
    ],
  });
  const connectUser = async (user, frequencyHz) => {
    const client = await connectIntercomClient(server, user, {frequencyHz});
    context.after(client.close);
    return client;
  };
  const [director, camera, producer, host] = await Promise.all([
    connectUser(users.director, directorHz),
    connectUser(users.camera, cameraHz),
    connectUser(users.producer, producerHz),
    connectUser(users.host),
  ]);
  await producer.startTalk('CAMS', 'DIRECT', 'IFB');
  await setRecording(server, channels.PROD, true);
  const openRecording = await waitForRecording(server, channels.PROD);
  assert.equal(openRecording.endedAt, null);
  await waitUntil(async () => (await host.measureToneDb(producerHz)) > -30);

  const phases = [[await recordPhase(), []]];
  await director.startTalk('PROD');
  phases.push([await recordPhase(), [directorHz]]);
  await camera.startTalk('ALL');
  phases.push([await recordPhase(), [directorHz, cameraHz]]);
  await director.stopTalk('PROD');
  phases.push([await recordPhase(), [cameraHz]]);
  await camera.stopTalk('ALL');
  phases.push([await recordPhase(), []]);

  const recording = await finishRecording(server, channels.PROD, openRecording);
  const audio = await decodeRecording(server, recording);
  for (const [interval, expectedFrequencies] of phases) {
    for (const frequencyHz of [directorHz, cameraHz, producerHz]) {
      const assertLevel = expectedFrequencies.includes(frequencyHz)
        ? audio.assertTone
        : audio.assertNoTone;
      assertLevel(frequencyHz, ...interval);
    }
  }
  assert.ok(Math.abs(audio.endMs - Date.parse(recording.endedAt)) < 20);
  assert.equal(
    (await adminApi.get(`/admin/recordings?channelId=${channels.CAMS.id}`))
      .totalCount,
    0,
  );
});

test('the list is paged, newest first, and filters by channel and by overlap with a period', async () => {
  const first = await recordSilence('First');
  const second = await recordSilence('Second');
  const listRecordings = query =>
    adminApi.get(`/admin/recordings?${new URLSearchParams(query)}`);
  const duringFirst = new Date(
    Date.parse(first.startedAt) + first.durationMs / 2,
  ).toISOString();

  assert.deepEqual(await listRecordings({channelId: first.channelId}), {
    recordings: [first],
    totalCount: 1,
  });
  assert.deepEqual(await listRecordings({from: duringFirst, to: duringFirst}), {
    recordings: [first],
    totalCount: 1,
  });
  assert.deepEqual(await listRecordings({from: duringFirst, limit: 1}), {
    recordings: [second],
    totalCount: 2,
  });
  assert.deepEqual(await listRecordings({from: duringFirst, offset: 1}), {
    recordings: [first],
    totalCount: 2,
  });
  await assert.rejects(listRecordings({from: 'yesterday'}), {
    status: 400,
    field: 'from',
  });
});

test('audio is served in ranges, for seeking', async () => {
  const recording = await recordSilence('Ranges');
  const response = await fetchAudio(server, recording, {
    headers: {Range: 'bytes=0-3'},
  });
  assert.equal(response.status, 206);
  assert.equal(response.headers.get('Content-Type'), 'audio/ogg');
  assert.equal(response.headers.get('Cache-Control'), 'no-store');
  assert.equal(
    response.headers.get('Content-Range'),
    `bytes 0-3/${recording.sizeBytes}`,
  );
  assert.equal(await response.text(), 'OggS');
  assert.equal(
    (await fetchAudio(server, recording, {headers: {Range: 'bytes=9999999-'}}))
      .status,
    416,
  );
});

test('a download is named after the channel, with only reserved characters replaced', async () => {
  const recording = await recordSilence('../Régie "1";\r\n演出 🎬 100%');
  const {headers} = await fetchAudio(server, recording, {
    query: '?download=true',
  });
  const {type, parameters} = parseContentDisposition(
    headers.get('Content-Disposition'),
  );
  assert.equal(type, 'attachment');
  assert.match(
    parameters.filename,
    /^-\.-Régie -1-;--演出 🎬 100% \d{4}-\d\d-\d\dT\d\d-\d\d-\d\dZ\.ogg$/u,
  );
});

test('a link opens only its own recording, and ends with its session', async () => {
  const [recording, otherRecording] = await Promise.all(
    ['Linked', 'Unlinked'].map(recordSilence),
  );
  const api = await createSignedInClient(server.url, server.administrator);
  const {url} = await api.post(`/admin/recordings/${recording.id}/link`);
  const getStatus = async path => (await fetch(server.url + path)).status;

  assert.equal(await getStatus(url), 200);
  assert.equal(
    await getStatus(url.replace(recording.id, otherRecording.id)),
    401,
  );
  assert.equal(await getStatus(`/admin/recordings?${url.split('?')[1]}`), 401);
  assert.equal(await getStatus(`${url}0`), 401);
  await api.post('/auth/logout');
  assert.equal(await getStatus(url), 401);
});

test('deleting a channel finishes and keeps its recording, which can then be deleted', async () => {
  const channel = await adminApi.post('/admin/channels', {
    name: 'Deleted',
    recording: true,
  });
  const hasFile = async () =>
    (await readdir(server.recordingsDirectory)).some(name =>
      name.includes(channel.id),
    );
  const {id} = await waitForRecording(server, channel);
  await assert.rejects(adminApi.delete(`/admin/recordings/${id}`), {
    status: 409,
    code: 'conflict',
  });

  await adminApi.delete(`/admin/channels/${channel.id}`);
  const recording = await waitForRecording(
    server,
    channel,
    ({endedAt}) => endedAt,
  );
  assert.deepEqual(
    [recording.id, recording.channelId, await hasFile()],
    [id, null, true],
  );

  await adminApi.delete(`/admin/recordings/${id}`);
  assert.equal(await hasFile(), false);
  assert.equal((await fetchAudio(server, recording)).status, 404);
});
