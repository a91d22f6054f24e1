import {open, stat} from 'node:fs/promises';
import {Encoder} from '@evan/opus';
import {
  EncodedAudioPacketSource,
  EncodedPacket,
  FilePathSource,
  Input,
  NullTarget,
  OGG,
  OggOutputFormat,
  Output,
} from 'mediabunny';
import {FRAME_DURATION_MS, SAMPLE_RATE_HZ} from '../rtp/rtpPacket.js';

/** A killed process loses the page that it has not written yet. */
const MAX_PAGE_DURATION_SECONDS = 0.5;

/** Returns the identification header of a mono stream (RFC 7845, section 5.1). */
function createOpusHead(preSkipSamples) {
  const header = Buffer.alloc(19);
  header.write('OpusHead');
  header.writeUInt8(1, 8); // Version
  header.writeUInt8(1, 9); // Channel count
  header.writeUInt16LE(preSkipSamples, 10);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 12);
  return header;
}

/** Creates a mono Ogg Opus file that is playable after every write. `bitrate` is in bit/s. */
export async function createOggFile(filePath, {bitrate}) {
  const encoder = new Encoder({channels: 1, sample_rate: SAMPLE_RATE_HZ});
  encoder.bitrate = bitrate;
  const preSkipSamples = encoder.lookahead;
  const decoderConfig = {
    codec: 'opus',
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE_HZ,
    description: createOpusHead(preSkipSamples),
  };

  const unwrittenPages = [];
  const packetSource = new EncodedAudioPacketSource('opus');
  const output = new Output({
    target: new NullTarget(),
    format: new OggOutputFormat({
      maximumPageDuration: MAX_PAGE_DURATION_SECONDS,
      onPage: page => unwrittenPages.push(page.slice()),
    }),
  });
  output.addAudioTrack(packetSource);
  await output.start();

  const handle = await open(filePath, 'ax');
  let durationMs = 0;

  async function writePages() {
    if (unwrittenPages.length > 0) {
      await handle.appendFile(Buffer.concat(unwrittenPages.splice(0)));
    }
  }

  return {
    /** Appends 20 ms of 16-bit samples. */
    async writeFrame(samples) {
      const timestampSeconds =
        durationMs / 1000 - preSkipSamples / SAMPLE_RATE_HZ;
      await packetSource.add(
        new EncodedPacket(
          encoder.encode(samples).slice(),
          'key',
          timestampSeconds,
          FRAME_DURATION_MS / 1000,
        ),
        {decoderConfig},
      );
      durationMs += FRAME_DURATION_MS;
      await writePages();
    },

    getDurationMs: () => durationMs,

    /** Writes the last page. The file descriptor is released even if that fails. */
    async close() {
      try {
        await output.finalize();
        await writePages();
        await handle.datasync();
      } finally {
        await handle.close();
      }
    },
  };
}

/** Returns `{durationMs, sizeBytes}` of a complete or truncated file; both are 0 if it is unreadable. */
export async function measureOggFile(filePath) {
  const input = new Input({
    formats: [OGG],
    source: new FilePathSource(filePath),
  });
  try {
    const {size} = await stat(filePath);
    return {
      durationMs: Math.round((await input.computeDuration()) * 1000),
      sizeBytes: size,
    };
  } catch {
    return {durationMs: 0, sizeBytes: 0};
  } finally {
    input.dispose();
  }
}
