import {SLOT_COUNT} from '@cuedial/protocol';
import {AUDIO_LEVEL_EXTENSION_ID} from '../rtp/rtpPacket.js';
import {FIRST_SLOT_SSRC} from '../rtp/slotSsrc.js';
import {
  FIRST_MID,
  describeOpusMedia,
  parseSdp,
  readRemoteTransport,
  writeSdp,
} from './transportSdp.js';

const AUDIO_LEVEL_URI = 'urn:ietf:params:rtp-hdrext:ssrc-audio-level';

/** Writes the offer to an app: m-line 0 is the uplink, and m-line n + 1 is slot n. */
export function writePeerOffer(localTransport) {
  const {candidates, endOfCandidates, ...credentials} = localTransport;
  const uplink = describeOpusMedia({
    ...localTransport,
    mid: FIRST_MID,
    direction: 'recvonly',
    // With DTX a disabled microphone track sends 5 packets a second instead of 50.
    formatParameters: ['usedtx=1'],
    ext: [{value: AUDIO_LEVEL_EXTENSION_ID, uri: AUDIO_LEVEL_URI}],
  });
  const slots = Array.from({length: SLOT_COUNT}, (_, index) =>
    describeOpusMedia({
      ...credentials,
      mid: String(index + 1),
      direction: 'sendonly',
      msid: [{id: `slot${index}`, appdata: `slot${index}`}],
      ssrcs: [
        {
          id: FIRST_SLOT_SSRC + index,
          attribute: 'cname',
          value: `slot${index}`,
        },
      ],
    }),
  );
  return writeSdp([uplink, ...slots]);
}

/** Returns the transport of an app's answer, or throws `invalid_sdp`. */
export function readPeerAnswer(sdp) {
  const session = parseSdp(sdp);
  return readRemoteTransport(session, session.media[0], ['active', 'passive']);
}
