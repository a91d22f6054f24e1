import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import {syncBuiltinESMExports} from 'node:module';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterEach, beforeEach, mock, test} from 'node:test';
import {decodeOggOpus} from '../../../testing/recordedAudio.js';
import {createTapPackets} from '../../../testing/tapPackets.js';
import {createChannelRecorder} from './channelRecorder.js';
import {parseFileName} from './fileNames.js';
import {measureOggFile} from './oggFile.js';

const TONE_HZ = 500;
const channel = {id: randomUUID(), kind: 'partyline'};
let directory;

beforeEach(async () => {
  directory = await fs.mkdtemp(path.join(tmpdir(), 'cuedial-recorder-'));
});
afterEach(() => fs.rm(directory, {recursive: true, force: true}));

const createBatch = (fromMs, toMs, {isLast = false} = {}) => ({
  fromMs,
  toMs,
  isLast,
  packets: createTapPackets({
    frequencyHz: TONE_HZ,
    fromMs,
    toMs,
    firstTimestamp: fromMs * 48,
  }),
});

/** Returns `[startMs, durationMs]`, with the duration rounded to whole frames. */
const getInterval = file => [
  parseFileName(file.fileName).startedAtMs,
  Math.round(file.durationMs / 20) * 20,
];

const decodeFile = async ({fileName}) =>
  decodeOggOpus(await fs.readFile(path.join(directory, fileName)));

test('a long recording continues in consecutive files of limited duration', async () => {
  const recorder = createChannelRecorder({
    directory,
    channel,
    maxFileDurationMs: 1000,
  });
  const {files} = await recorder.recordBatch(
    createBatch(0, 2500, {isLast: true}),
  );
  assert.deepEqual(files.map(getInterval), [
    [0, 1000],
    [1000, 1000],
    [2000, 500],
  ]);
  const audio = await decodeFile(files[1]);
  audio.assertTone(TONE_HZ, 20, 100);
  audio.assertTone(TONE_HZ, 900, 1000);
});

test('a gap in clock time starts a new file', async () => {
  const recorder = createChannelRecorder({directory, channel});
  await recorder.recordBatch(createBatch(0, 1000));
  const {files} = await recorder.recordBatch(
    createBatch(60_000, 60_500, {isLast: true}),
  );
  assert.deepEqual(files.map(getInterval), [
    [0, 1000],
    [60_000, 500],
  ]);
});

test('a full disk finishes the file and is reported until space returns', async () => {
  const recorder = createChannelRecorder({directory, channel});
  await recorder.recordBatch(createBatch(0, 1000));

  const statfs = mock.method(fs, 'statfs', async () => ({
    bavail: 10,
    bsize: 4096,
  }));
  syncBuiltinESMExports();
  const firstResult = await recorder.recordBatch(createBatch(1000, 2000));
  const retryResult = await recorder.recordBatch(createBatch(2000, 4000));
  statfs.mock.restore();
  syncBuiltinESMExports();

  assert.match(firstResult.faultMessage, /disk .* is full/);
  assert.equal(firstResult.files[0].isFinished, true);
  (await decodeFile(firstResult.files[0])).assertTone(TONE_HZ, 500, 1500);
  assert.deepEqual(retryResult, {
    files: [],
    faultMessage: firstResult.faultMessage,
  });
  assert.equal((await fs.readdir(directory)).length, 1);

  const resumedResult = await recorder.recordBatch(createBatch(4000, 6000));
  await recorder.close();
  assert.equal(resumedResult.faultMessage, undefined);
  assert.equal(getInterval(resumedResult.files[0])[0], 4000);
});

test('a file cut off at any byte is measured at the duration that still decodes', async () => {
  const recorder = createChannelRecorder({directory, channel});
  const {
    files: [file],
  } = await recorder.recordBatch(createBatch(0, 3000, {isLast: true}));
  const filePath = path.join(directory, file.fileName);
  for (const fraction of [0.99, 0.7, 0.4]) {
    await fs.truncate(filePath, Math.floor(file.sizeBytes * fraction));
    const {durationMs} = await measureOggFile(filePath);
    assert.ok(durationMs > 0 && durationMs < file.durationMs);
    assert.ok(Math.abs(durationMs - (await decodeFile(file)).durationMs) < 20);
  }
  await fs.truncate(filePath, 10);
  assert.equal((await measureOggFile(filePath)).durationMs, 0);
});
