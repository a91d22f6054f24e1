import {mkdir, stat, statfs} from 'node:fs/promises';
import path from 'node:path';
import {formatFileName} from './fileNames.js';
import {createMixer} from './mixer.js';
import {createOggFile, measureOggFile} from './oggFile.js';

const HOUR_MS = 60 * 60 * 1000;
const BITRATE_BY_CHANNEL_KIND = {partyline: 32_000, program: 64_000};
/** Mixing waits this long for reordered packets and for the relay's pre-roll. */
const MIX_DELAY_MS = 300;
const RETRY_DELAY_MS = 2000;
/** Left free for PostgreSQL and the logs, which often share the disk. */
const RESERVED_DISK_BYTES = 100 * 1024 * 1024;

const describeFailure = error =>
  ['ENOSPC', 'EDQUOT'].includes(error.code)
    ? 'The disk that holds the recordings is full'
    : `The recordings directory cannot be written to (${error.code ?? error.message})`;

async function assertFreeSpace(directory) {
  const {bavail, bsize} = await statfs(directory);
  if (bavail * bsize < RESERVED_DISK_BYTES) {
    throw Object.assign(
      new Error(`${directory} has under ${RESERVED_DISK_BYTES} bytes free`),
      {code: 'ENOSPC'},
    );
  }
}

/** Writes one channel to consecutive files, and starts a new file after a gap or a write failure. */
export function createChannelRecorder({
  directory,
  channel,
  maxFileDurationMs = HOUR_MS,
}) {
  const finishedFiles = [];
  let mixer = null;
  let fileName = null;
  let oggFile = null;
  let previousToMs;
  let failure = null;

  const getFilePath = () => path.join(directory, fileName);

  async function openFile() {
    await mkdir(directory, {recursive: true, mode: 0o700});
    await assertFreeSpace(directory);
    fileName = formatFileName({
      channelId: channel.id,
      startedAtMs: mixer.getTimeMs(),
    });
    oggFile = await createOggFile(getFilePath(), {
      bitrate: BITRATE_BY_CHANNEL_KIND[channel.kind],
    });
  }

  async function closeFile() {
    if (!oggFile) {
      return;
    }
    try {
      await oggFile.close();
    } finally {
      oggFile = null;
      finishedFiles.push({
        fileName,
        isFinished: true,
        ...(await measureOggFile(getFilePath())),
      });
    }
  }

  async function writeFrames(shouldContinue) {
    while (shouldContinue()) {
      if (!oggFile) {
        await openFile();
      }
      await oggFile.writeFrame(mixer.mixFrame());
      if (oggFile.getDurationMs() >= maxFileDurationMs) {
        await closeFile();
      }
    }
  }

  async function finishTimeline() {
    if (mixer) {
      await writeFrames(
        () => mixer.getTimeMs() < previousToMs || mixer.hasPendingAudio(),
      );
      await closeFile();
      mixer = null;
    }
  }

  /** Returns the files that are still open after the batch. */
  async function writeBatch({fromMs, toMs, packets, isLast}) {
    if (fromMs !== previousToMs) {
      await finishTimeline();
    }
    previousToMs = toMs;
    mixer ??= createMixer(fromMs);
    packets.forEach(packet => mixer.addPacket(packet));
    await (isLast
      ? finishTimeline()
      : writeFrames(() => mixer.getTimeMs() < toMs - MIX_DELAY_MS));
    if (!oggFile) {
      return [];
    }
    await assertFreeSpace(directory);
    // By path, because writes to the descriptor of a deleted file still succeed.
    const {size} = await stat(getFilePath());
    failure = null;
    return [
      {
        fileName,
        isFinished: false,
        durationMs: oggFile.getDurationMs(),
        sizeBytes: size,
      },
    ];
  }

  return {
    /**
     * Records `packets`, the tap packets of the clock interval from `fromMs` to `toMs`. `isLast`
     * finishes the recording. Returns the open and newly finished `files` as `{fileName,
     * isFinished, durationMs, sizeBytes}`, and a `faultMessage` while writing fails.
     */
    async recordBatch(batch) {
      let openFiles = [];
      if (
        !failure ||
        mixer ||
        Math.abs(batch.toMs - failure.timeMs) >= RETRY_DELAY_MS
      ) {
        try {
          openFiles = await writeBatch(batch);
        } catch (error) {
          failure = {message: describeFailure(error), timeMs: batch.toMs};
          mixer = null;
          // The last page usually fails with the same error; the pages before it remain playable.
          await closeFile().catch(() => {});
        }
      }
      return {
        files: [...finishedFiles.splice(0), ...openFiles],
        faultMessage: failure?.message,
      };
    },

    isWritingFile: otherFileName =>
      mixer !== null && otherFileName === fileName,
    close: finishTimeline,
  };
}
