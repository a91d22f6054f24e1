const REPORT_BYTES = 32;
const VERSION_2_WITH_ONE_BLOCK = 0x81;
const RECEIVER_REPORT_TYPE = 201;
const REPORTER_SSRC = 1;

/** Builds an RTCP receiver report (RFC 3550, 6.4.2). `fractionLost` is in 256ths. */
export function buildReceiverReport({ssrc, highestIndex, fractionLost}) {
  const buffer = Buffer.allocUnsafe(REPORT_BYTES).fill(0);
  buffer[0] = VERSION_2_WITH_ONE_BLOCK;
  buffer[1] = RECEIVER_REPORT_TYPE;
  buffer.writeUInt16BE(REPORT_BYTES / 4 - 1, 2);
  buffer.writeUInt32BE(REPORTER_SSRC, 4);
  buffer.writeUInt32BE(ssrc, 8);
  buffer[12] = fractionLost;
  buffer.writeUInt32BE(highestIndex >>> 0, 16);
  return buffer;
}
