import assert from 'node:assert/strict';
import {readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {createProxiedDatabase} from '../testing/databaseProxy.js';
import {connectIntercomClient} from '../testing/intercomClient.js';
import {decodeOggOpus} from '../testing/recordedAudio.js';
import {
  decodeRecording,
  finishRecording,
  setRecording,
  waitForRecording,
} from '../testing/recordings.js';
import {createShow} from '../testing/show.js';
import {queryDatabase} from '../testing/testDatabase.js';
import {spawnTestServer} from '../testing/testServer.js';
import {waitUntil} from '../testing/waitUntil.js';

const TONE_HZ = 700;
const MAX_LOSS_MS = 2000;

/** Starts a server that has recorded `minDurationMs` of a talker whom a listener hears. */
async function startRecordedShow(context, {minDurationMs = 600, env} = {}) {
  const server = await spawnTestServer({env: {LOG_LEVEL: 'info', ...env}});
  context.after(server.close);
  const {channels, users} = await createShow(server.adminApi, {
    channels: [{name: 'PROD'}],
    users: [
      {username: 'talker', keys: ['PROD']},
      {username: 'listener', keys: ['PROD']},
    ],
  });
  const talker = await connectIntercomClient(server, users.talker, {
    frequencyHz: TONE_HZ,
  });
  context.after(talker.close);
  const listener = await connectIntercomClient(server, users.listener);
  context.after(listener.close);
  await talker.startTalk('PROD');
  await setRecording(server, channels.PROD, true);
  const recording = await waitForRecording(
    server,
    channels.PROD,
    ({durationMs}) => durationMs >= minDurationMs,
  );
  return {
    server,
    channel: channels.PROD,
    recording,
    recorderPid: server.findChildPid('recorder'),
    relayPid: server.findChildPid('audio relay'),
    waitForLiveAudio: () =>
      waitUntil(async () => (await listener.measureToneDb(TONE_HZ)) > -23),
  };
}

const waitForFault = (server, {resolved}) =>
  waitUntil(async () => {
    const {fault} = await server.adminApi.get('/admin/recordings/status');
    return fault?.resolved === resolved && fault;
  });

async function assertKilledFilePlays({server, channel, recording}, killedAtMs) {
  const killedRecording = await waitForRecording(
    server,
    channel,
    ({id, endedAt}) => id === recording.id && endedAt,
  );
  const audio = await decodeRecording(server, killedRecording);
  assert.ok(
    killedAtMs - audio.endMs <= MAX_LOSS_MS,
    `${killedAtMs - audio.endMs} ms were lost`,
  );
  assert.ok(Math.abs(killedRecording.durationMs - audio.durationMs) < 20);
  audio.assertTone(TONE_HZ);
}

const waitForNextRecording = ({server, channel, recording}) =>
  waitForRecording(
    server,
    channel,
    ({id, durationMs}) => id !== recording.id && durationMs >= 300,
  );

test('after kill -9 of server and recorder, at most 2 s are lost and recording resumes', async context => {
  const show = await startRecordedShow(context, {minDurationMs: 2300});
  const killedAtMs = Date.now();
  process.kill(show.recorderPid, 'SIGKILL');
  await show.server.kill('SIGKILL');
  await show.server.restart();

  await assertKilledFilePlays(show, killedAtMs);
  assert.equal((await waitForNextRecording(show)).endedAt, null);
});

test('a recorder crash is reported, spares live audio and continues in a new file', async context => {
  const show = await startRecordedShow(context, {minDurationMs: 1100});
  const {server, channel} = show;
  assert.deepEqual(await server.adminApi.get('/admin/recordings/status'), {
    fault: null,
  });
  const killedAtMs = Date.now();
  process.kill(show.recorderPid, 'SIGKILL');

  await show.waitForLiveAudio();
  assert.match(
    (await waitForFault(server, {resolved: true})).message,
    /stopped unexpectedly/,
  );
  await assertKilledFilePlays(show, killedAtMs);
  const nextRecording = await finishRecording(
    server,
    channel,
    await waitForNextRecording(show),
  );
  (await decodeRecording(server, nextRecording)).assertTone(TONE_HZ);
});

test('a write failure is reported and spares live audio, and recording resumes by itself', async context => {
  const show = await startRecordedShow(context, {minDurationMs: 0});
  const {server} = show;
  await rm(server.recordingsDirectory, {recursive: true});
  await writeFile(server.recordingsDirectory, '');
  assert.match(
    (await waitForFault(server, {resolved: false})).message,
    /cannot be written to/,
  );
  await show.waitForLiveAudio();

  await rm(server.recordingsDirectory);
  await waitForFault(server, {resolved: true});
  assert.equal((await waitForNextRecording(show)).endedAt, null);
});

test('a file that started during a database outage is listed after the server is killed', async context => {
  const database = await createProxiedDatabase();
  context.after(database.close);
  const show = await startRecordedShow(context, {
    env: {DATABASE_URL: database.url},
  });
  const {server} = show;
  database.setMode('refuse');
  process.kill(show.recorderPid, 'SIGKILL');
  await waitUntil(
    async () => (await readdir(server.recordingsDirectory)).length === 2,
  );
  await show.waitForLiveAudio();
  await server.kill('SIGKILL');
  database.setMode('forward');
  await server.restart();

  const recording = await waitForRecording(
    server,
    show.channel,
    ({id, endedAt}) => id !== show.recording.id && endedAt,
  );
  (await decodeRecording(server, recording)).assertTone(TONE_HZ);
});

test('Ctrl-C finishes the recording and leaves no child process', async context => {
  const {server, recorderPid, relayPid} = await startRecordedShow(context);
  const interruptedAtMs = Date.now();
  // A terminal signals every process of the group, and npm then signals the server again.
  [recorderPid, relayPid, server.pid].forEach(pid =>
    process.kill(pid, 'SIGINT'),
  );
  const {exitCode, stderr} = await server.kill('SIGINT');
  assert.deepEqual({exitCode, stderr}, {exitCode: 0, stderr: ''});
  for (const pid of [recorderPid, relayPid]) {
    assert.throws(() => process.kill(pid, 0), {code: 'ESRCH'});
  }

  const [row] = await queryDatabase(
    server.databaseUrl,
    'SELECT * FROM recordings',
  );
  const bytes = await readFile(
    path.join(server.recordingsDirectory, row.file_name),
  );
  const audio = await decodeOggOpus(bytes, row.started_at.getTime());
  assert.ok(Math.abs(row.ended_at - audio.endMs) < 20);
  audio.assertTone(TONE_HZ, interruptedAtMs - 600, interruptedAtMs);
});
