export const OPUS_PAYLOAD_TYPE = 111;
export const SAMPLE_RATE_HZ = 48000;
export const FRAME_DURATION_MS = 20;
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
export const SAMPLES_PER_FRAME = FRAME_DURATION_MS * SAMPLES_PER_MS;
export const OPUS_SILENCE_FRAME = Buffer.from([0xf8, 0xff, 0xfe]);

export const AUDIO_LEVEL_EXTENSION_ID = 1;
/** The RFC 6464 level of digital silence, which a disabled microphone track sends. */
export const MUTED_AUDIO_LEVEL = 127;

const RTP_HEADER_BYTES = 12;
const MAX_OPUS_PAYLOAD_BYTES = 1276;
const VERSION_2 = 0x80;
const PADDING_BIT = 0x20;
const EXTENSION_BIT = 0x10;
const MARKER_BIT = 0x80;
const ONE_BYTE_EXTENSION_PROFILE = 0xbede;

/** Searches RFC 8285 one-byte header extensions for the audio level. */
function findAudioLevel(buffer, startOffset, endOffset) {
  let offset = startOffset;
  while (offset + 1 < endOffset) {
    const extensionId = buffer[offset] >> 4;
    if (extensionId === AUDIO_LEVEL_EXTENSION_ID) {
      return buffer[offset + 1] & 0x7f;
    }
    offset += extensionId === 0 ? 1 : 2 + (buffer[offset] & 0x0f);
  }
  return null;
}

/**
 * Parses an RTP packet. Returns null if `buffer` is RTCP, is malformed, or has a payload whose size
 * no Opus frame has. `payload` shares memory with `buffer`; `audioLevel` is null when absent.
 */
export function parseRtpPacket(buffer) {
  if (buffer.length <= RTP_HEADER_BYTES || (buffer[0] & 0xc0) !== VERSION_2) {
    return null;
  }
  const payloadType = buffer[1] & 0x7f;
  // RFC 5761 reserves this range, which the RTCP packet types occupy.
  if (payloadType >= 64 && payloadType <= 95) {
    return null;
  }
  let payloadOffset = RTP_HEADER_BYTES + 4 * (buffer[0] & 0x0f);
  let audioLevel = null;
  if (buffer[0] & EXTENSION_BIT) {
    const elementsOffset = payloadOffset + 4;
    if (elementsOffset > buffer.length) {
      return null;
    }
    const profile = buffer.readUInt16BE(payloadOffset);
    payloadOffset = elementsOffset + 4 * buffer.readUInt16BE(payloadOffset + 2);
    if (
      profile === ONE_BYTE_EXTENSION_PROFILE &&
      payloadOffset < buffer.length
    ) {
      audioLevel = findAudioLevel(buffer, elementsOffset, payloadOffset);
    }
  }
  const paddingBytes = buffer[0] & PADDING_BIT ? buffer[buffer.length - 1] : 0;
  const payloadBytes = buffer.length - payloadOffset - paddingBytes;
  if (payloadBytes < 1 || payloadBytes > MAX_OPUS_PAYLOAD_BYTES) {
    return null;
  }
  return {
    payloadType,
    hasMarker: (buffer[1] & MARKER_BIT) !== 0,
    sequenceNumber: buffer.readUInt16BE(2),
    timestamp: buffer.readUInt32BE(4),
    ssrc: buffer.readUInt32BE(8),
    audioLevel,
    payload: buffer.subarray(payloadOffset, payloadOffset + payloadBytes),
  };
}

/** Returns a copy of `payload` behind an uninitialised header, for `writeRtpHeader` to fill. */
export function allocateRtpPacket(payload) {
  const buffer = Buffer.allocUnsafe(RTP_HEADER_BYTES + payload.length);
  buffer.set(payload, RTP_HEADER_BYTES);
  return buffer;
}

/** Writes an Opus RTP header. `sequenceNumber` and `timestamp` wrap to their field widths. */
export function writeRtpHeader(
  buffer,
  ssrc,
  sequenceNumber,
  timestamp,
  hasMarker,
) {
  buffer[0] = VERSION_2;
  buffer[1] = hasMarker ? MARKER_BIT | OPUS_PAYLOAD_TYPE : OPUS_PAYLOAD_TYPE;
  buffer.writeUInt16BE(sequenceNumber & 0xffff, 2);
  buffer.writeInt32BE(timestamp | 0, 4);
  buffer.writeUInt32BE(ssrc, 8);
}
