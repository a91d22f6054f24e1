import fc from 'fast-check';

const FINGERPRINT = Array(32).fill('AB').join(':');

/** Returns a client's SDP with one audio m-line and a loopback candidate on `candidatePort`. */
export const createClientSdp = ({
  setup = 'actpass',
  codec = 'opus/48000/2',
  candidatePort = 9,
} = {}) =>
  [
    'v=0',
    'o=- 1 1 IN IP4 127.0.0.1',
    's=-',
    't=0 0',
    'a=group:BUNDLE audio',
    `m=audio ${candidatePort} UDP/TLS/RTP/SAVPF 109`,
    'c=IN IP4 127.0.0.1',
    `a=candidate:1 1 UDP 2122317823 127.0.0.1 ${candidatePort} typ host`,
    'a=ice-ufrag:1234',
    'a=ice-pwd:abcdefghijklmnopqrstuvwx',
    `a=fingerprint:sha-256 ${FINGERPRINT}`,
    `a=setup:${setup}`,
    'a=mid:audio',
    'a=sendonly',
    'a=rtcp-mux',
    `a=rtpmap:109 ${codec}`,
    '',
  ].join('\r\n');

/** Returns an arbitrary of `sdp` with a few ranges deleted or overwritten. */
export const createCorruptedSdpArbitrary = sdp =>
  fc
    .array(
      fc.record({
        offset: fc.noBias(fc.nat(sdp.length)),
        length: fc.nat(30),
        text: fc.oneof(
          fc.string({unit: 'binary', maxLength: 4}),
          fc.constantFrom('', ' ', ':', '0', '\r\n', '\r\nm=', '\r\na='),
        ),
      }),
      {minLength: 1, maxLength: 3},
    )
    .map(edits =>
      edits.reduce(
        (result, {offset, length, text}) =>
          result.slice(0, offset) + text + result.slice(offset + length),
        sdp,
      ),
    );
