import {EventEmitter} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {ChildEvent, superviseChild} from './childSupervisor.js';

const BATCH_INTERVAL_MS = 100;
/** The most audio that is buffered for a recorder that is starting, stalled or too slow. */
const MAX_BACKLOG_MS = 15_000;
const MAX_BACKWARD_CLOCK_STEP_MS = 500;
const CHILD_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 1000;

const CRASH_MESSAGE = 'The recorder stopped unexpectedly';
const STALL_MESSAGE =
  'The recorder cannot keep up: the server or its disk is too slow';
const GAP_MESSAGE =
  "Recording was interrupted by an overload or a change of the server's clock";

export const RecorderEvent = Object.freeze({
  EXITED: ChildEvent.EXITED,
  /** `{channel, files}`, with files as in `recordBatch` of recorder/channelRecorder.js. */
  FILES_WRITTEN: 'filesWritten',
  /** `{message}`; repeats while the fault lasts. */
  FAULT: 'fault',
  /** Every channel that should be recorded is being written; repeats. */
  HEALTHY: 'healthy',
});

/**
 * Sends tap packets to the recorder process in batches, and starts that process on first use.
 * A job is one channel from the moment its recording is switched on until it is switched off.
 */
export function createRecorderClient({directory, logger}) {
  const emitter = new EventEmitter();
  const jobs = new Set();
  const activeJobsByChannelId = new Map();
  let nextJobId = 1;
  let childPromise = null;
  let batchLoop = null;
  let isClosed = false;

  const reportFault = message => emitter.emit(RecorderEvent.FAULT, {message});

  async function startChild() {
    try {
      const child = await superviseChild({
        name: 'recorder',
        moduleUrl: new URL('./recorder/main.js', import.meta.url),
        options: {directory},
        logger,
        heartbeatTimeoutMs: CHILD_TIMEOUT_MS,
        closeTimeoutMs: CHILD_TIMEOUT_MS,
      });
      return child.on(ChildEvent.EXITED, () => {
        reportFault(CRASH_MESSAGE);
        emitter.emit(RecorderEvent.EXITED);
      });
    } catch (error) {
      childPromise = null;
      throw error;
    }
  }

  const getChild = () => (childPromise ??= startChild());

  function takeBatch(job, nowMs) {
    const isLast = job.endMs !== null;
    const toMs = job.endMs ?? nowMs;
    const intervalMs = toMs - job.fromMs;
    const batch = {
      jobId: job.id,
      channel: job.channel,
      fromMs: job.fromMs,
      toMs,
      packets: job.packets,
      isLast,
    };
    Object.assign(job, {fromMs: toMs, packets: []});
    if (isLast) {
      jobs.delete(job);
    }
    if (
      intervalMs > MAX_BACKLOG_MS ||
      intervalMs < -MAX_BACKWARD_CLOCK_STEP_MS
    ) {
      // Skipping the interval starts a new file, in which position matches clock time again.
      reportFault(GAP_MESSAGE);
      return {...batch, fromMs: toMs, packets: []};
    }
    return batch;
  }

  async function sendBatches(child, nowMs) {
    const batches = [...jobs].map(job => takeBatch(job, nowMs));
    const stallTimer = setTimeout(reportFault, MAX_BACKLOG_MS, STALL_MESSAGE);
    const results = await child
      .callMethod('recordBatches', batches)
      .finally(() => clearTimeout(stallTimer));
    results.forEach(({files}, index) =>
      emitter.emit(RecorderEvent.FILES_WRITTEN, {
        channel: batches[index].channel,
        files,
      }),
    );
    const failedResult = results.find(result => result.faultMessage);
    if (failedResult) {
      reportFault(failedResult.faultMessage);
    }
    if (!failedResult || jobs.size === 0) {
      emitter.emit(RecorderEvent.HEALTHY);
    }
  }

  async function runBatchLoop() {
    let isFinalAttempt = false;
    while (jobs.size > 0 && !isFinalAttempt) {
      // Read before the delay, so that the packets of this interval have arrived from the relay
      // even if this process stalled.
      const nowMs = Date.now();
      await delay(BATCH_INTERVAL_MS);
      isFinalAttempt = isClosed;
      try {
        const child = await getChild();
        if (child.isHealthy()) {
          await sendBatches(child, nowMs);
        }
      } catch (error) {
        logger.warn({err: error}, 'Recorder did not accept a batch');
        reportFault(CRASH_MESSAGE);
        await delay(RETRY_DELAY_MS);
      }
    }
    batchLoop = null;
  }

  function stopRecording(channelId) {
    const job = activeJobsByChannelId.get(channelId);
    if (job) {
      job.endMs = Date.now();
      activeJobsByChannelId.delete(channelId);
    }
  }

  return Object.assign(emitter, {
    /** Does nothing if `channel` is being recorded already. */
    startRecording(channel) {
      if (!activeJobsByChannelId.has(channel.id)) {
        const job = {
          id: nextJobId++,
          channel,
          fromMs: Date.now(),
          endMs: null,
          packets: [],
        };
        jobs.add(job);
        activeJobsByChannelId.set(channel.id, job);
        batchLoop ??= runBatchLoop();
      }
    },

    stopRecording,
    listChannelIds: () => [...activeJobsByChannelId.keys()],

    addPacket(packet) {
      const job = activeJobsByChannelId.get(packet.tapId);
      if (job && packet.receivedAt - job.fromMs <= MAX_BACKLOG_MS) {
        job.packets.push(packet);
      }
    },

    measureFile: async fileName =>
      (await getChild()).callMethod('measureFile', fileName),

    /** Finishes every recording and ends the process. */
    async close() {
      isClosed = true;
      [...activeJobsByChannelId.keys()].forEach(stopRecording);
      await batchLoop;
      // A process that failed to start has been reported already, and needs no closing.
      await childPromise?.then(
        child => child.close(),
        () => {},
      );
    },
  });
}
