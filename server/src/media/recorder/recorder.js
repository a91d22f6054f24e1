import path from 'node:path';
import pLimit from 'p-limit';
import {createChannelRecorder} from './channelRecorder.js';
import {measureOggFile} from './oggFile.js';

/** The methods of the recorder process. It has no clock: the server's batches advance time. */
export function createRecorder({directory}) {
  const recordersByJobId = new Map();
  const runExclusively = pLimit(1);

  async function recordBatch({jobId, channel, ...batch}) {
    if (!recordersByJobId.has(jobId)) {
      recordersByJobId.set(jobId, createChannelRecorder({directory, channel}));
    }
    const result = await recordersByJobId.get(jobId).recordBatch(batch);
    if (batch.isLast) {
      recordersByJobId.delete(jobId);
    }
    return result;
  }

  return {
    recordBatches: batches =>
      runExclusively(() => Promise.all(batches.map(recordBatch))),

    /** Returns null for a file that this process is still writing. */
    measureFile: fileName =>
      [...recordersByJobId.values()].some(recorder =>
        recorder.isWritingFile(fileName),
      )
        ? null
        : measureOggFile(path.join(directory, fileName)),

    close: () =>
      runExclusively(() =>
        Promise.allSettled(
          [...recordersByJobId.values()].map(recorder => recorder.close()),
        ),
      ),
  };
}
