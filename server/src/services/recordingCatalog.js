import {readdir} from 'node:fs/promises';
import {parseFileName} from '../media/recorder/fileNames.js';
import * as recordingRepository from '../repositories/recordingRepository.js';
import {BusEvent} from './eventBus.js';

const RETRY_DELAY_MS = 1000;

/**
 * Keeps the `recordings` table in step with the recorder's files. Recording never waits for the
 * database: rows that cannot be saved are retried, and rebuilt from the files after a crash.
 */
export function createRecordingCatalog({
  directory,
  pool,
  bus,
  channels,
  recorder,
  logger,
}) {
  const openFilesByName = new Map();
  const unsavedFilesByName = new Map();
  let isRecoveryPending = false;
  let synchronization = null;
  let retryTimer;
  let isClosed = false;

  function saveFile({isFinished, ...file}) {
    if (file.durationMs <= 0) {
      return recordingRepository.deleteRecording(pool, file.fileName);
    }
    const {channelId, startedAtMs} = parseFileName(file.fileName);
    return recordingRepository.saveRecording(pool, {
      ...file,
      channelId,
      startedAt: new Date(startedAtMs),
      endedAt: isFinished ? new Date(startedAtMs + file.durationMs) : null,
    });
  }

  async function measureInterruptedFiles() {
    const channelIds = new Set(
      (await channels.listChannels()).map(channel => channel.id),
    );
    const fileNames = (await readdir(directory)).filter(fileName =>
      channelIds.has(parseFileName(fileName)?.channelId),
    );
    for (const fileName of await recordingRepository.listUnfinishedFileNames(
      pool,
      fileNames,
    )) {
      const measurement = await recorder.measureFile(fileName);
      if (measurement) {
        unsavedFilesByName.set(fileName, {
          fileName,
          isFinished: true,
          ...measurement,
        });
      }
    }
  }

  async function savePendingChanges() {
    for (const [fileName, file] of unsavedFilesByName) {
      await saveFile(file);
      if (unsavedFilesByName.get(fileName) === file) {
        unsavedFilesByName.delete(fileName);
      }
      bus.emit(BusEvent.RECORDINGS_CHANGED, {});
    }
    if (isRecoveryPending && !isClosed) {
      isRecoveryPending = false;
      await measureInterruptedFiles().catch(error => {
        isRecoveryPending = true;
        throw error;
      });
    }
  }

  async function runSynchronization() {
    clearTimeout(retryTimer);
    try {
      do {
        await savePendingChanges();
      } while (unsavedFilesByName.size > 0 || (isRecoveryPending && !isClosed));
    } catch (error) {
      logger.warn({cause: error.message}, 'Recording list is not up to date');
      if (!isClosed) {
        retryTimer = setTimeout(synchronizeRows, RETRY_DELAY_MS);
      }
    }
    synchronization = null;
  }

  const synchronizeRows = () => (synchronization ??= runSynchronization());

  return {
    /** Saves a row when a file starts and when it finishes; progress in between stays in memory. */
    updateFiles({channel, files}) {
      for (const file of files) {
        if (file.isFinished || !openFilesByName.has(file.fileName)) {
          unsavedFilesByName.set(file.fileName, {
            ...file,
            channelName: channel.name,
          });
          synchronizeRows();
        }
        if (file.isFinished) {
          openFilesByName.delete(file.fileName);
        } else {
          openFilesByName.set(file.fileName, file);
        }
      }
    },

    /** Lists the files that a killed recorder left behind with the duration that they really have. */
    recoverFiles() {
      openFilesByName.clear();
      isRecoveryPending = true;
      synchronizeRows();
    },

    /** Returns `recording` with its current duration and size. */
    addProgress(recording) {
      const {durationMs, sizeBytes} =
        openFilesByName.get(recording.fileName) ?? recording;
      return {...recording, durationMs, sizeBytes};
    },

    close() {
      isClosed = true;
      return synchronizeRows();
    },
  };
}
