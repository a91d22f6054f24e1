import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ErrorCode, SLOT_COUNT} from '@cuedial/protocol';
import fc from 'fast-check';
import {parse} from 'sdp-transform';
import {
  createClientSdp,
  createCorruptedSdpArbitrary,
} from '../../../testing/sdpSamples.js';
import {readIngestOffer, writeIngestAnswer} from './ingestSdp.js';
import {readPeerAnswer, writePeerOffer} from './peerSdp.js';
import {readLocalTransport, writeNativeSdp} from './transportSdp.js';

const localSdp = createClientSdp({candidatePort: 40000});
const localTransport = readLocalTransport(localSdp);

test('an offer has an uplink with DTX and a downlink per slot with its own SSRC', () => {
  const [uplink, ...slots] = parse(writePeerOffer(localTransport)).media;
  assert.equal(uplink.direction, 'recvonly');
  assert.equal(uplink.fmtp[0].config, 'minptime=10;useinbandfec=1;usedtx=1');
  assert.ok(slots.every(slot => slot.direction === 'sendonly'));
  assert.equal(new Set(slots.map(slot => slot.ssrcs[0].id)).size, SLOT_COUNT);
});

test('announced addresses replace the local ones, in order of priority', () => {
  const offer = writePeerOffer(
    readLocalTransport(localSdp, ['127.0.0.2', '::1']),
  );
  const {candidates} = parse(offer).media[0];
  assert.deepEqual(
    candidates.map(({ip, port}) => `${ip} ${port}`),
    ['127.0.0.2 40000', '::1 40000'],
  );
  assert.ok(candidates[0].priority > candidates[1].priority);
});

test('an ingest answer keeps the Opus payload type and rejects video', () => {
  const offer = readIngestOffer(
    `${createClientSdp()}m=video 9 UDP/TLS/RTP/SAVPF 96\r\na=mid:video\r\n`,
  );
  const {groups, media} = parse(writeIngestAnswer(offer, localTransport));
  assert.equal(groups[0].mids, 'audio');
  assert.deepEqual(
    media.map(({mid, port, payloads}) => [mid, port, payloads]),
    [
      ['audio', 9, 109],
      ['video', 0, 96],
    ],
  );
});

test('an unusable ingest offer is refused with the reason', () => {
  const sdp = createClientSdp();
  for (const [offer, message] of [
    ['hello', /malformed/],
    [createClientSdp({codec: 'PCMU/8000'}), /Opus/],
    [sdp.replace('sendonly', 'recvonly'), /Opus/],
    [sdp.replace('a=mid', 'a=other'), /a=mid/],
    [sdp.replace('a=ice-pwd', 'a=other'), /a=ice-pwd/],
    [sdp.replace('AB:', 'XY:'), /a=fingerprint/],
    [createClientSdp({setup: 'holdconn'}), /a=setup/],
    [sdp + 'm=video 9 RTP 96\r\n'.repeat(16), /more than 16/],
  ]) {
    assert.throws(() => readIngestOffer(offer), {
      code: ErrorCode.INVALID_SDP,
      message,
    });
  }
});

const TRANSPORT_READERS = {
  answer: readPeerAnswer,
  offer(sdp) {
    const offer = readIngestOffer(sdp);
    assert.equal(
      parse(writeIngestAnswer(offer, localTransport)).media.length,
      offer.mediaList.length,
    );
    return offer.transport;
  },
};
for (const [type, readTransport] of Object.entries(TRANSPORT_READERS)) {
  test(`a corrupted ${type} is refused, or reduced to credentials without any address`, () => {
    fc.assert(
      fc.property(
        createCorruptedSdpArbitrary(createClientSdp({setup: 'active'})),
        sdp => {
          let transport;
          try {
            transport = readTransport(sdp);
          } catch (error) {
            assert.equal(error.code, ErrorCode.INVALID_SDP, error.stack);
            return;
          }
          assert.doesNotMatch(
            writeNativeSdp(transport),
            /candidate|127\.0\.0\.1|[^ -~\r\n]/,
          );
        },
      ),
      {seed: 8866, numRuns: 1500},
    );
  });
}
