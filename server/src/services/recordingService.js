import {access, constants, mkdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {createRecorderClient, RecorderEvent} from '../media/recorderClient.js';
import {RelayEvent} from '../media/relayClient.js';
import * as recordingRepository from '../repositories/recordingRepository.js';
import {BusEvent} from './eventBus.js';
import {createRecordingCatalog} from './recordingCatalog.js';
import {createRecordingTickets} from './recordingTickets.js';
import {requireRecord} from './requireRecord.js';

async function prepareDirectory(directory) {
  try {
    await mkdir(directory, {recursive: true, mode: 0o700});
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new Error(
      `RECORDINGS_DIRECTORY must be a writable directory: ${error.message}`,
      {cause: error},
    );
  }
}

/** Returns `getStatus()`, which reports the recorder's most recent fault. */
function trackFaults({recorder, bus, logger}) {
  let fault = null;

  recorder.on(RecorderEvent.FAULT, ({message}) => {
    if (!fault || fault.resolved || fault.message !== message) {
      fault = {message, occurredAt: new Date().toISOString(), resolved: false};
      logger.error({cause: message}, 'Recording failed');
      bus.emit(BusEvent.RECORDINGS_CHANGED, {});
    }
  });
  recorder.on(RecorderEvent.HEALTHY, () => {
    if (fault && !fault.resolved) {
      fault = {...fault, resolved: true};
      logger.info('Recording fault ended');
      bus.emit(BusEvent.RECORDINGS_CHANGED, {});
    }
  });

  return () => ({fault});
}

/** Records each channel whose switch is on. Direct and IFB talk have no channel, and so no tap. */
export async function createRecordingService({
  config,
  pool,
  bus,
  relay,
  channels,
  sessions,
  logger,
}) {
  const directory = config.recordingsDirectory;
  await prepareDirectory(directory);
  const recorder = createRecorderClient({directory, logger});
  const catalog = createRecordingCatalog({
    directory,
    pool,
    bus,
    channels,
    recorder,
    logger,
  });

  function applyRecordingSwitch(channel) {
    if (channel.recording) {
      recorder.startRecording(channel);
    } else {
      recorder.stopRecording(channel.id);
    }
    relay.setEnabledTaps(recorder.listChannelIds());
  }

  const getRecording = async recordingId =>
    requireRecord(
      await recordingRepository.findRecording(pool, recordingId),
      'recording',
    );

  recorder.on(RecorderEvent.FILES_WRITTEN, catalog.updateFiles);
  recorder.on(RecorderEvent.EXITED, catalog.recoverFiles);
  relay.on(RelayEvent.TAP_PACKET, recorder.addPacket);
  bus.on(BusEvent.CHANNEL_CHANGED, ({channel}) =>
    applyRecordingSwitch(channel),
  );
  bus.on(BusEvent.CHANNEL_DELETED, ({channelId}) =>
    applyRecordingSwitch({id: channelId, recording: false}),
  );

  return {
    directory,
    ...createRecordingTickets({sessions}),
    getStatus: trackFaults({recorder, bus, logger}),
    getRecording,

    /** Call once the ports are bound, so that a second server that fails to start changes nothing. */
    async resumeRecording() {
      catalog.recoverFiles();
      (await channels.listChannels())
        .filter(channel => channel.recording)
        .forEach(applyRecordingSwitch);
    },

    async listRecordings(query) {
      const {recordings, totalCount} = await recordingRepository.listRecordings(
        pool,
        query,
      );
      return {recordings: recordings.map(catalog.addProgress), totalCount};
    },

    async deleteRecording(recordingId) {
      const {fileName, endedAt} = await getRecording(recordingId);
      if (endedAt === null) {
        throw new ProtocolError(
          ErrorCode.CONFLICT,
          "This recording is still running. Switch off the channel's recording first.",
        );
      }
      // The file goes first: one without a row would be listed again by the next recovery.
      await rm(path.join(directory, fileName), {force: true});
      await recordingRepository.deleteRecording(pool, fileName);
      bus.emit(BusEvent.RECORDINGS_CHANGED, {});
    },

    async close() {
      await recorder.close();
      await catalog.close();
    },
  };
}
