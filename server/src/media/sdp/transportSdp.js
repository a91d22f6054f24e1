import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {parse, write} from 'sdp-transform';
import {OPUS_PAYLOAD_TYPE, SAMPLE_RATE_HZ} from '../rtp/rtpPacket.js';

/** The mid of the uplink, and of the only m-line that the native library sees. */
export const FIRST_MID = '0';

// Some of the parser's regular expressions take more than linear time in the length of a line.
const MAX_LINE_LENGTH = 512;
const HOST_CANDIDATE_PRIORITY = 2122317823;
const ICE_UFRAG_PATTERN = /^[\w+/=-]{4,256}$/;
const ICE_PASSWORD_PATTERN = /^[\w+/=-]{22,256}$/;
const FINGERPRINT_PATTERN =
  /^sha-(1|224|256|384|512) [\da-f]{2}(:[\da-f]{2}){19,63}$/i;

export const createSdpError = message =>
  new ProtocolError(ErrorCode.INVALID_SDP, message);

/** Parses untrusted SDP. Throws `invalid_sdp` unless it has a version line and an m-line. */
export function parseSdp(sdp) {
  const lines = sdp
    .split(/[\r\n]+/)
    .filter(line => line.length <= MAX_LINE_LENGTH);
  const session = parse(lines.join('\n'));
  if (session.version !== 0 || session.media.length === 0) {
    throw createSdpError('The SDP is malformed: it needs v=0 and an m-line');
  }
  return session;
}

function selectTransport(session, media) {
  const {
    iceUfrag = '',
    icePwd = '',
    fingerprint,
    setup,
  } = {...session, ...session.media[0], ...media};
  return {iceUfrag, icePwd, fingerprint, setup};
}

/**
 * Returns the validated ICE credentials and DTLS parameters of `media`. Candidates and addresses
 * are never read: the relay only answers checks, so a client cannot direct it at another host.
 */
export function readRemoteTransport(session, media, allowedSetupRoles) {
  const transport = selectTransport(session, media);
  const {iceUfrag, icePwd, fingerprint, setup} = transport;
  if (!ICE_UFRAG_PATTERN.test(iceUfrag) || !ICE_PASSWORD_PATTERN.test(icePwd)) {
    throw createSdpError('The SDP has no valid a=ice-ufrag and a=ice-pwd');
  }
  if (!FINGERPRINT_PATTERN.test(`${fingerprint?.type} ${fingerprint?.hash}`)) {
    throw createSdpError('The SDP has no valid a=fingerprint');
  }
  if (!allowedSetupRoles.includes(setup)) {
    throw createSdpError(
      `a=setup must be one of ${allowedSetupRoles.join(', ')}`,
    );
  }
  return transport;
}

/** Returns the transport of SDP that the relay wrote, at `announcedAddresses` if there are any. */
export function readLocalTransport(sdp, announcedAddresses = []) {
  const session = parse(sdp);
  const {candidates} = session.media[0];
  if (!candidates) {
    throw new ProtocolError(
      ErrorCode.UNAVAILABLE,
      'MEDIA_BIND_ADDRESS matches no active network interface',
    );
  }
  const announcedCandidates = announcedAddresses.map((ip, index) => ({
    ...candidates[0],
    foundation: index + 1,
    priority: HOST_CANDIDATE_PRIORITY - 256 * index,
    ip,
  }));
  return {
    ...selectTransport(session),
    candidates:
      announcedAddresses.length > 0 ? announcedCandidates : candidates,
    endOfCandidates: 'end-of-candidates',
  };
}

/** Returns an Opus m-line for `writeSdp`. `attributes` are in sdp-transform's format. */
export const describeOpusMedia = ({
  payloadType = OPUS_PAYLOAD_TYPE,
  formatParameters = [],
  ...attributes
}) => ({
  type: 'audio',
  port: 9,
  protocol: 'UDP/TLS/RTP/SAVPF',
  payloads: payloadType,
  rtcpMux: 'rtcp-mux',
  rtp: [
    {payload: payloadType, codec: 'opus', rate: SAMPLE_RATE_HZ, encoding: 2},
  ],
  fmtp: [
    {
      payload: payloadType,
      config: ['minptime=10', 'useinbandfec=1', ...formatParameters].join(';'),
    },
  ],
  ...attributes,
});

/** Writes a session that bundles every m-line of `mediaList` whose port is not 0. */
export function writeSdp(mediaList) {
  const mids = mediaList.filter(({port}) => port !== 0).map(({mid}) => mid);
  return write({
    origin: {
      username: '-',
      sessionId: 1,
      sessionVersion: 1,
      netType: 'IN',
      ipVer: 4,
      address: '0.0.0.0',
    },
    name: '-',
    timing: {start: 0, stop: 0},
    groups: [{type: 'BUNDLE', mids: mids.join(' ')}],
    media: mediaList.map(media => ({
      connection: {version: 4, ip: '0.0.0.0'},
      ...media,
    })),
  });
}

/** Writes the remote description for `createNativeConnection`: `transport` and nothing else. */
export const writeNativeSdp = transport =>
  writeSdp([
    describeOpusMedia({...transport, mid: FIRST_MID, direction: 'sendrecv'}),
  ]);
